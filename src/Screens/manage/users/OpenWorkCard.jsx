import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import Card from "../../../Components/Card";
import ListRow from "../../../Components/ListRow";
import RowGroup from "../../../Components/RowGroup";
import { hasModule } from "../../../Domain/access";
import { formatCount } from "../../../Domain/text";
import { useOpenVisitCount } from "../../../Queries/plans";
import { useLocalTickets } from "../../../Queries/tickets";
import AssigneeSheet from "../../tickets/AssigneeSheet";

const TicketReassignmentRow = ({ tickets }) => {
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    return (
        <>
            <ListRow
                icon="wrench-outline"
                tone="warning"
                title={formatCount(tickets.length, "open ticket")}
                subtitle="Reassign in one step"
                onPress={() => setIsSheetOpen(true)}
            />
            {isSheetOpen && (
                <AssigneeSheet
                    tickets={tickets}
                    onClose={() => setIsSheetOpen(false)}
                />
            )}
        </>
    );
};

/** Offers the work that `account` can no longer do, being deactivated or without its module. */
const OpenWorkCard = ({ account }) => {
    const navigation = useNavigation();
    const assigneeFilter = { assigneeId: account.id };
    const { data: visitCount } = useOpenVisitCount(assigneeFilter);
    const { data: tickets = [] } = useLocalTickets({
        ...assigneeFilter,
        status: "unresolved",
    });
    const lacksAccess = name => !account.active || !hasModule(account, name);
    const showsVisits = visitCount > 0 && lacksAccess("visits");
    const showsTickets = tickets.length > 0 && lacksAccess("tickets");
    if (!showsVisits && !showsTickets) {
        return null;
    }
    return (
        <Card title="Hand over their work">
            <RowGroup>
                {showsVisits && (
                    <ListRow
                        icon="calendar-account-outline"
                        tone="warning"
                        title={formatCount(visitCount, "open visit")}
                        subtitle="Reassign or cancel"
                        onPress={() =>
                            navigation.navigate(
                                "VisitSelection",
                                assigneeFilter,
                            )
                        }
                    />
                )}
                {showsTickets && <TicketReassignmentRow tickets={tickets} />}
            </RowGroup>
        </Card>
    );
};

export default OpenWorkCard;
