import { useNavigation } from "@react-navigation/native";
import RowGroup from "../../../Components/RowGroup";
import { formatDuration } from "../../../Domain/dates";
import { formatCount } from "../../../Domain/text";
import { useOverview } from "../../../Queries/overview";
import OverviewRow from "./OverviewRow";

// `filters` equal those by which `GET /overview` counts.
const MAJOR_FINDING_LIST = {
    title: "New major findings",
    subtitle: "Last 7 days",
    filters: {
        period: "last_7_days",
        inclusion: "counted",
        hasMajorFails: true,
    },
};

const describeFindings = ({ majorFindingAuditCount }) =>
    majorFindingAuditCount > 0
        ? `In ${formatCount(majorFindingAuditCount, "audit")}, last 7 days`
        : "None in the last 7 days";

const describeRejections = ({ oldestRejectedAudits: [audit] }, now) =>
    audit
        ? `Oldest unfixed for ${formatDuration(now - Date.parse(audit.reviewedAt))}`
        : "None waiting for a fix";

const AuditOverviewRows = ({ now }) => {
    const navigation = useNavigation();
    const { data: overview, error } = useOverview();
    const pendingText = error
        ? "Couldn't load. Pull down to retry."
        : "Loading…";
    return (
        <RowGroup>
            <OverviewRow
                icon="alert-octagon-outline"
                tone="error"
                title={MAJOR_FINDING_LIST.title}
                subtitle={overview ? describeFindings(overview) : pendingText}
                count={overview?.majorFindingCount}
                onPress={() =>
                    navigation.navigate("AuditHistory", MAJOR_FINDING_LIST)
                }
            />
            <OverviewRow
                icon="clipboard-remove-outline"
                tone="warning"
                title="Rejected audits"
                subtitle={
                    overview ? describeRejections(overview, now) : pendingText
                }
                count={overview?.rejectedAuditCount}
                onPress={() => navigation.navigate("RejectedAudits")}
            />
        </RowGroup>
    );
};

export default AuditOverviewRows;
