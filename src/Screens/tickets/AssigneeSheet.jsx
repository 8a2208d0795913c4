import SelectSheet from "../../Components/overlays/SelectSheet";
import { useShowError } from "../../Components/overlays/SnackbarProvider";
import { ROLE_LABELS } from "../../Domain/access";
import { formatCount, joinDetails } from "../../Domain/text";
import {
    useAssignableUsers,
    useAssignTicket,
    useLocalTickets,
} from "../../Queries/tickets";

/** Lets a manager choose the assignee of `ticket`, and shows each user's workload. */
const AssigneeSheet = ({ ticket, onClose }) => {
    const { data: users } = useAssignableUsers();
    const { data: openTickets } = useLocalTickets({ status: "unresolved" });
    const assignTicket = useAssignTicket();
    const showError = useShowError();
    if (!users || !openTickets) {
        return null;
    }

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
        if (assigneeId !== ticket.assigneeId) {
            assignTicket(ticket, assigneeId).catch(showError);
        }
    };

    return (
        <SelectSheet
            title="Assign to"
            options={options}
            value={ticket.assigneeId}
            onSelect={selectAssignee}
            onClose={onClose}
        />
    );
};

export default AssigneeSheet;
