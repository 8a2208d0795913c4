import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import Card from "../../../Components/Card";
import ListRow from "../../../Components/ListRow";
import SelectSheet from "../../../Components/overlays/SelectSheet";
import {
    useShowError,
    useSnackbar,
} from "../../../Components/overlays/SnackbarProvider";
import RowGroup from "../../../Components/RowGroup";
import { hasModule, ROLE_LABELS } from "../../../Domain/access";
import { formatCount } from "../../../Domain/text";
import { useOpenVisitCount } from "../../../Queries/plans";
import {
    useAssignableUsers,
    useAssignTicket,
    useLocalTickets,
} from "../../../Queries/tickets";

const UNASSIGNED_OPTION = {
    value: null,
    label: "Nobody",
    description: "Any resolver can take them",
};

const TicketReassignmentRow = ({ userId, tickets }) => {
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const { data: assignableUsers = [] } = useAssignableUsers();
    const assignTicket = useAssignTicket();
    const showSnackbar = useSnackbar();
    const showError = useShowError();

    const reassignTickets = async assigneeId => {
        await Promise.all(
            tickets.map(ticket => assignTicket(ticket, assigneeId)),
        );
        showSnackbar(
            `${formatCount(tickets.length, "ticket")} ${assigneeId ? "reassigned" : "unassigned"}`,
        );
    };

    const userOptions = assignableUsers
        .filter(user => user.id !== userId)
        .map(user => ({
            value: user.id,
            label: user.name,
            description: ROLE_LABELS[user.role],
        }));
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
                <SelectSheet
                    title={`Give ${formatCount(tickets.length, "ticket")} to`}
                    options={[...userOptions, UNASSIGNED_OPTION]}
                    onSelect={assigneeId =>
                        reassignTickets(assigneeId).catch(showError)
                    }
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
    const offersVisits = visitCount > 0 && lacksAccess("visits");
    const offersTickets = tickets.length > 0 && lacksAccess("tickets");
    if (!offersVisits && !offersTickets) {
        return null;
    }
    return (
        <Card title="Hand over their work">
            <RowGroup>
                {offersVisits && (
                    <ListRow
                        icon="calendar-account-outline"
                        tone="warning"
                        title={formatCount(visitCount, "planned visit")}
                        subtitle="Reassign or cancel"
                        onPress={() =>
                            navigation.navigate(
                                "VisitSelection",
                                assigneeFilter,
                            )
                        }
                    />
                )}
                {offersTickets && (
                    <TicketReassignmentRow
                        userId={account.id}
                        tickets={tickets}
                    />
                )}
            </RowGroup>
        </Card>
    );
};

export default OpenWorkCard;
