import { Text } from "react-native";
import Card from "../../Components/Card";
import Notice from "../../Components/Notice";
import RowGroup from "../../Components/RowGroup";
import Skeleton from "../../Components/states/Skeleton";
import { useCollapsedRows } from "../../Components/useCollapsedRows";
import { textStyles } from "../../Config/theme";
import { formatDateTime } from "../../Domain/dates";
import { getErrorMessage } from "../../Domain/errorMessages";
import { useStoreHistory } from "../../Queries/storeHistory";
import AuditRow from "../audits/AuditRow";

const COLLAPSED_ROW_COUNT = 3;

const HistoryStatus = ({ history: { data, fetchedAt, error, refetch } }) => {
    if (error && !fetchedAt) {
        return (
            <Notice
                tone="warning"
                title="Earlier audits aren't on this phone"
                message={getErrorMessage(error)}
                action={{ label: "Retry", onPress: refetch }}
            />
        );
    }
    if (!data || !fetchedAt) {
        return <Skeleton rowCount={1} isInsideCard />;
    }
    return (
        <>
            {data.audits.length === 0 && (
                <Text style={textStyles.secondary}>
                    This store hasn't been audited yet.
                </Text>
            )}
            {error && (
                <Text style={textStyles.caption}>
                    Last updated: {formatDateTime(fetchedAt)}
                </Text>
            )}
        </>
    );
};

const RecentAuditsCard = ({ storeId }) => {
    const history = useStoreHistory(storeId);
    const audits = history.data?.audits ?? [];
    const { visibleItems, action } = useCollapsedRows(
        audits,
        COLLAPSED_ROW_COUNT,
    );

    return (
        <Card title="Recent audits" action={action}>
            <RowGroup>
                {visibleItems.map(audit => (
                    <AuditRow key={audit.id} audit={audit} />
                ))}
            </RowGroup>
            <HistoryStatus history={history} />
        </Card>
    );
};

export default RecentAuditsCard;
