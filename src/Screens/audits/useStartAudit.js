import { useNavigation } from "@react-navigation/native";
import { useCreateAuditDraft } from "../../Queries/auditDrafts";

/** Returns `startAudit(visit, { replace })`, which creates or resumes the visit's draft and opens it. */
export const useStartAudit = () => {
    const navigation = useNavigation();
    const createAuditDraft = useCreateAuditDraft();
    return async (visit, { replace = false } = {}) => {
        const openScreen = replace ? navigation.replace : navigation.navigate;
        openScreen("AuditRun", { auditId: await createAuditDraft(visit) });
    };
};
