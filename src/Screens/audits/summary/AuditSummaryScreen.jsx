import Screen from "../../../Components/Screen";
import ScreenFooter from "../../../Components/ScreenFooter";
import EmptyState from "../../../Components/states/EmptyState";
import QueryView from "../../../Components/states/QueryView";
import { hasModule, isManager } from "../../../Domain/access";
import { formatDraftProgress, needsFix } from "../../../Domain/audits/draft";
import { formatShortDate } from "../../../Domain/dates";
import { canReviewAudit } from "../../../Domain/review/rules";
import { joinDetails } from "../../../Domain/text";
import { useAuditDraft, useCreateFixDraft } from "../../../Queries/auditDrafts";
import { useAudit } from "../../../Queries/audits";
import { useCurrentUser } from "../../../Queries/session";
import { useStoreRecord } from "../../../Queries/stores";
import { useTemplateRecord } from "../../../Queries/templates";
import FirstSyncGate from "../../common/FirstSyncGate";
import ArchiveAuditButton from "./ArchiveAuditButton";
import ShareReportButton from "./ShareReportButton";
import SummaryBody from "./SummaryBody";

const TITLE = "Audit summary";

const AuditSummaryScreen = ({ navigation, route }) => {
    const { auditId, refusedItemId, isAfterSubmission } = route.params;
    const user = useCurrentUser();
    const auditQuery = useAudit(auditId);
    const audit = auditQuery.data;
    const templateQuery = useTemplateRecord(audit?.templateId);
    const { data: store } = useStoreRecord(audit?.storeId);
    const { data: draft } = useAuditDraft(auditId);
    const createFixDraft = useCreateFixDraft();
    const openDraft = () => navigation.navigate("AuditRun", { auditId });

    if (!audit) {
        // A ticket raised during the run links to its audit before the submission.
        const isUnsubmitted =
            draft?.kind === "audit" && Boolean(auditQuery.error);
        return (
            <Screen title={TITLE}>
                {isUnsubmitted ? (
                    <EmptyState
                        icon="clipboard-edit-outline"
                        title="This audit is still a draft"
                        message={formatDraftProgress(draft)}
                        action={{ label: "Continue audit", onPress: openDraft }}
                    />
                ) : (
                    <QueryView query={auditQuery} />
                )}
            </Screen>
        );
    }

    const startFix = async () => {
        await createFixDraft(audit);
        openDraft();
    };
    const canFix = needsFix(audit) && audit.auditorId === user.id;
    const openReview = () => navigation.navigate("QcReview", { auditId });
    const primaryAction = [
        canFix && { label: "Fix and resubmit", onPress: startFix },
        canReviewAudit(user, audit) && {
            label: "Review audit",
            onPress: openReview,
        },
        isAfterSubmission && {
            label: "Done",
            onPress: () => navigation.popToTop(),
        },
    ].find(Boolean);
    const canArchive = isManager(user) && hasModule(user, "audits");
    return (
        <Screen
            title={TITLE}
            subtitle={joinDetails(
                store?.name,
                formatShortDate(audit.submittedAt),
            )}
            actions={
                <>
                    {Boolean(store && templateQuery.data) && (
                        <ShareReportButton
                            audit={audit}
                            store={store}
                            template={templateQuery.data}
                        />
                    )}
                    {canArchive && (
                        <ArchiveAuditButton
                            audit={audit}
                            refusedItemId={refusedItemId}
                        />
                    )}
                </>
            }
            footer={primaryAction && <ScreenFooter primary={primaryAction} />}
        >
            <FirstSyncGate>
                <QueryView query={templateQuery}>
                    {template => (
                        <SummaryBody
                            audit={audit}
                            store={store}
                            template={template}
                        />
                    )}
                </QueryView>
            </FirstSyncGate>
        </Screen>
    );
};

export default AuditSummaryScreen;
