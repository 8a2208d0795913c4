import { useNavigation } from "@react-navigation/native";
import Badge from "../../Components/Badge";
import ListRow from "../../Components/ListRow";
import { canReadAudit } from "../../Domain/audits/access";
import {
    AUDIT_STATUS_BADGES,
    formatFailCounts,
} from "../../Domain/audits/display";
import { formatRelativeDate } from "../../Domain/dates";
import { formatScore, getScoreTone } from "../../Domain/scoreDisplay";
import { joinDetails } from "../../Domain/text";
import { useCurrentUser } from "../../Queries/session";

/** An audit summary as a row of its store's card. It opens for a user who may read the audit. */
const AuditRow = ({ audit }) => {
    const navigation = useNavigation();
    const user = useCurrentUser();
    const { label, tone } = AUDIT_STATUS_BADGES[audit.status];
    const openSummary = () =>
        navigation.navigate("AuditSummary", { auditId: audit.id });
    return (
        <ListRow
            icon="clipboard-check-outline"
            tone={getScoreTone(audit.scorePct)}
            title={joinDetails(
                formatScore(audit.scorePct),
                formatRelativeDate(audit.submittedAt),
            )}
            subtitle={formatFailCounts(audit)}
            trailing={<Badge label={label} tone={tone} />}
            onPress={canReadAudit(user, audit) ? openSummary : undefined}
        />
    );
};

export default AuditRow;
