import { useNavigation } from "@react-navigation/native";
import { getErrorMessage } from "../../Domain/errorMessages";
import { getNextStep } from "../../Domain/visits/visitDetails";
import { useHasModule } from "../../Queries/session";
import { useStartAudit } from "../audits/useStartAudit";

const CHECK_IN_BUTTON = { label: "Check in", icon: "map-marker-check-outline" };

/**
 * Returns `{ step, button, hint }`: the visit's next step, its `Button` props, and why that button
 * is disabled. With `replace`, the audit replaces the current screen.
 */
export const useVisitAction = (visit, now, { replace = false } = {}) => {
    const navigation = useNavigation();
    const startAudit = useStartAudit();
    const canAudit = useHasModule("audits");
    const openDraft = () => startAudit(visit, { replace });

    const step = getNextStep(visit, now);
    const button = {
        checkIn: {
            ...CHECK_IN_BUTTON,
            onPress: () =>
                navigation.navigate("CheckIn", { visitId: visit.id }),
        },
        startAudit: {
            label: "Start audit",
            icon: "clipboard-edit-outline",
            onPress: openDraft,
        },
        continueAudit: {
            label: "Continue audit",
            icon: "pencil-outline",
            onPress: openDraft,
        },
        viewAudit: {
            label: "View audit",
            icon: "clipboard-check-outline",
            onPress: () =>
                navigation.navigate("AuditSummary", { auditId: visit.auditId }),
        },
    }[step];

    if (!button) {
        return {
            step,
            button: { ...CHECK_IN_BUTTON, disabled: true },
            hint: getErrorMessage({ code: "visit_not_today" }),
        };
    }
    if (step !== "checkIn" && !canAudit) {
        return {
            step,
            button: { ...button, disabled: true },
            hint: "Audits aren't available for your role. Ask your admin.",
        };
    }
    return { step, button };
};
