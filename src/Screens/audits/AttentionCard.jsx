import { useNavigation } from "@react-navigation/native";
import Card from "../../Components/Card";
import ListRow from "../../Components/ListRow";
import RowGroup from "../../Components/RowGroup";
import { sortBy } from "../../Domain/arrays";
import { isRejectedAnswer } from "../../Domain/audits/draft";
import { isPendingEntry } from "../../Domain/audits/listEntries";
import { formatCount, formatNumber, joinDetails } from "../../Domain/text";
import { useOwnAuditEntries } from "../../Queries/audits";

const MAX_ROW_COUNT = 5;

const describeEntry = ({ audit, syncState, progress }) => {
    if (!audit) {
        return {
            icon: "pencil-outline",
            tone: "indigo",
            subtitle: joinDetails("Draft", progress),
        };
    }
    if (syncState === "failed") {
        return {
            icon: "cloud-alert-outline",
            tone: "error",
            subtitle: "Audit couldn't be sent",
        };
    }
    const rejectedCount = audit.answers.filter(isRejectedAnswer).length;
    return {
        icon: "alert-circle-outline",
        tone: "error",
        subtitle: `${formatCount(rejectedCount, "answer")} rejected by QC`,
    };
};

/** Home's list of the audits that wait for their auditor. */
const AttentionCard = () => {
    const navigation = useNavigation();
    const { data: ownEntries = [] } = useOwnAuditEntries();
    // Drafts sort last, so that `MAX_ROW_COUNT` hides them before a rejected or unsent audit.
    const entries = sortBy(ownEntries.filter(isPendingEntry), entry =>
        entry.audit ? 0 : 1,
    );
    if (entries.length === 0) {
        return null;
    }
    const seeAllAction = {
        label: `See all ${formatNumber(entries.length)}`,
        onPress: () => navigation.navigate("Audits", { filter: "pending" }),
    };
    return (
        <Card
            title="Needs your attention"
            action={entries.length > MAX_ROW_COUNT && seeAllAction}
        >
            <RowGroup>
                {entries.slice(0, MAX_ROW_COUNT).map(entry => (
                    <ListRow
                        key={entry.id}
                        title={entry.store?.name}
                        {...describeEntry(entry)}
                        onPress={() =>
                            navigation.navigate(
                                entry.audit ? "AuditSummary" : "AuditRun",
                                { auditId: entry.auditId },
                            )
                        }
                    />
                ))}
            </RowGroup>
        </Card>
    );
};

export default AttentionCard;
