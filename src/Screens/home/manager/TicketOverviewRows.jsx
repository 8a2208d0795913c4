import { useNavigation } from "@react-navigation/native";
import RowGroup from "../../../Components/RowGroup";
import { formatNumber } from "../../../Domain/text";
import { useLocalTickets } from "../../../Queries/tickets";
import OverviewRow from "./OverviewRow";

const TicketOverviewRow = ({ title, filters, emptyText, ...rowProps }) => {
    const navigation = useNavigation();
    const { data: tickets } = useLocalTickets(filters);
    const highPriorityCount = tickets?.filter(
        ticket => ticket.priority === "high",
    ).length;
    const priorityText =
        highPriorityCount > 0
            ? `${formatNumber(highPriorityCount)} at high priority`
            : "None at high priority";
    return (
        <OverviewRow
            {...rowProps}
            title={title}
            subtitle={tickets?.length > 0 ? priorityText : emptyText}
            count={tickets?.length}
            onPress={() =>
                navigation.navigate("TicketList", { title, filters })
            }
        />
    );
};

const TicketOverviewRows = () => (
    <RowGroup>
        <TicketOverviewRow
            icon="account-question-outline"
            tone="warning"
            title="Unassigned tickets"
            emptyText="None waiting for someone"
            filters={{ unassigned: true }}
        />
        <TicketOverviewRow
            icon="clock-alert-outline"
            tone="error"
            title="Overdue tickets"
            emptyText="None past their due time"
            filters={{ overdue: true }}
        />
    </RowGroup>
);

export default TicketOverviewRows;
