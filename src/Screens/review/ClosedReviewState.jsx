import { useNavigation } from "@react-navigation/native";
import ScreenScroll from "../../Components/ScreenScroll";
import EmptyState from "../../Components/states/EmptyState";
import QueryView from "../../Components/states/QueryView";
import { isAwaitingReview } from "../../Domain/review/rules";
import { useAudit } from "../../Queries/audits";
import { useCurrentUser } from "../../Queries/session";
import { useRequestSync } from "../../Queries/sync";
import { useUserRecord } from "../../Queries/users";
import AuditNotices from "../audits/summary/AuditNotices";

const describeClosedReview = ({ audit, user, reviewer, requestSync }) => {
    if (audit.archivedAt) {
        return {
            icon: "archive-outline",
            tone: "neutral",
            title: "This audit is archived",
            message: "It no longer needs a review.",
        };
    }
    if (!isAwaitingReview(audit)) {
        const reviewerName =
            audit.reviewerId === user.id
                ? "You"
                : (reviewer?.name ?? "A reviewer");
        return {
            icon: "clipboard-check-outline",
            title: "This review is finished",
            message: `${reviewerName} ${audit.status} the audit.`,
        };
    }
    if (audit.auditorId === user.id) {
        return {
            icon: "account-lock-outline",
            tone: "neutral",
            title: "This is your own audit",
            message: "Another reviewer needs to review it.",
        };
    }
    return {
        icon: "cloud-download-outline",
        title: "This phone isn't up to date",
        message: "Sync to get the latest version of this audit.",
        action: { label: "Sync now", onPress: requestSync },
    };
};

/** Explains why the audit cannot be reviewed. */
const ClosedReviewState = ({ auditId }) => {
    const navigation = useNavigation();
    const user = useCurrentUser();
    const requestSync = useRequestSync();
    const query = useAudit(auditId);
    const { data: reviewer } = useUserRecord(query.data?.reviewerId);
    const summaryAction = {
        label: "View summary",
        onPress: () => navigation.popTo("AuditSummary", { auditId }),
    };
    return (
        <QueryView query={query}>
            {audit => (
                <ScreenScroll>
                    <AuditNotices audit={audit} />
                    <EmptyState
                        action={summaryAction}
                        {...describeClosedReview({
                            audit,
                            user,
                            reviewer,
                            requestSync,
                        })}
                    />
                </ScreenScroll>
            )}
        </QueryView>
    );
};

export default ClosedReviewState;
