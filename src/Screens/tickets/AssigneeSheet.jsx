import SelectSheet from "../../Components/overlays/SelectSheet";
import { useShowError } from "../../Components/overlays/SnackbarProvider";
import { ROLE_LABELS } from "../../Domain/access";
import { formatCount, joinDetails } from "../../Domain/text";
import {
    useAssignableUsers,
    useAssignTicket,
    useLocalTickets,
} from "../../Queries/tickets";

/** Lets a manager replace the common assignee of `tickets`, and shows each user's workload. */
const AssigneeSheet = ({ tickets, onClose }) => {
    const { data: users } = useAssignableUsers();
    const { data: openTickets } = useLocalTickets({ status: "unresolved" });
    const assignTicket = useAssignTicket();
    const showError = useShowError();
    if (!users || !openTickets) {
        return null;
    }

    const currentAssigneeId = tickets[0].assigneeId;
    const countOpenTickets = user =>
        openTickets.filter(({ assigneeId }) => assigneeId === user.id).length;
    const options = users.map(user => ({
        value: user.id,
        label: user.name,
        description: joinDetails(
            ROLE_LABELS[user.role],
            formatCount(countOpenTickets(user), "open ticket"),
        ),
    }));
    const selectAssignee = assigneeId => {
        if (assigneeId !== currentAssigneeId) {
            Promise.all(
                tickets.map(ticket => assignTicket(ticket, assigneeId)),
            ).catch(showError);
        }
    };

    return (
        <SelectSheet
            title="Assign to"
            options={options}
            value={currentAssigneeId}
            onSelect={selectAssignee}
            onClose={onClose}
        />
    );
};

export default AssigneeSheet;
