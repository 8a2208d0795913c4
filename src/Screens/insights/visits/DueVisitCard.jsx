import { useNavigation } from "@react-navigation/native";
import Card from "../../../Components/Card";
import ListRow from "../../../Components/ListRow";
import { formatRelativeDate } from "../../../Domain/dates";
import { joinDetails } from "../../../Domain/text";
import { useStoreRecord } from "../../../Queries/stores";
import { useUserRecord } from "../../../Queries/users";
import VisitStatusBadge from "../../visits/VisitStatusBadge";

/** Opens the visit's audit, or its store if it has none. */
const DueVisitCard = ({ visit }) => {
    const { auditId, storeId, isDone } = visit;
    const navigation = useNavigation();
    const { data: store } = useStoreRecord(storeId);
    const { data: assignee } = useUserRecord(visit.assigneeId);
    const openRecord = () =>
        auditId
            ? navigation.navigate("AuditSummary", { auditId })
            : navigation.navigate("StoreDetail", { storeId });

    return (
        <Card onPress={openRecord}>
            <ListRow
                title={store?.name}
                subtitle={joinDetails(
                    formatRelativeDate(visit.date),
                    assignee?.name,
                    auditId && !isDone && "Audited late",
                )}
                trailing={
                    <VisitStatusBadge status={isDone ? "audited" : "missed"} />
                }
            />
        </Card>
    );
};

export default DueVisitCard;
