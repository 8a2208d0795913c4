import { useNavigation } from "@react-navigation/native";
import { useConfirm } from "../../Components/overlays/ConfirmProvider";
import { ACTION_BUTTONS } from "../../Domain/tickets/display";
import { canPerformAction } from "../../Domain/tickets/rules";
import { useCurrentUser } from "../../Queries/session";
import { useAssignTicket, useChangeTicketStatus } from "../../Queries/tickets";

/** Returns the `{ label, icon, onPress }` of each action that the user may perform, by action name. */
export const useTicketActions = (ticket, onChooseAssignee) => {
    const navigation = useNavigation();
    const user = useCurrentUser();
    const requestConfirmation = useConfirm();
    const assignTicket = useAssignTicket();
    const changeStatus = useChangeTicketStatus();

    const openNoteForm = action =>
        navigation.navigate("TicketNote", { ticketId: ticket.id, action });

    const closeTicket = async () => {
        const isConfirmed = await requestConfirmation({
            title: "Is the problem fixed?",
            message: "A closed ticket can't be reopened.",
            confirmLabel: "Yes, close it",
        });
        if (isConfirmed) {
            await changeStatus(ticket, { action: "close" });
        }
    };

    const handlers = {
        assign: onChooseAssignee,
        take: () => assignTicket(ticket, user.id),
        ...(ticket.assigneeId && {
            unassign: () => assignTicket(ticket, null),
        }),
        edit: () => navigation.navigate("TicketEdit", { ticketId: ticket.id }),
        start: () => changeStatus(ticket, { action: "start" }),
        resolve: () => openNoteForm("resolve"),
        close: closeTicket,
        reopen: () => openNoteForm("reopen"),
        archive: () => openNoteForm("archive"),
        comment: () => openNoteForm("comment"),
    };
    return Object.fromEntries(
        Object.entries(handlers)
            .filter(
                ([action]) =>
                    action === "comment" ||
                    canPerformAction(user, ticket, action),
            )
            .map(([action, onPress]) => [
                action,
                { ...ACTION_BUTTONS[action], onPress },
            ]),
    );
};
