import { isConflicted } from "../../Domain/outboxOrder";
import {
    getItemAction,
    getItemTicketId,
} from "../../Domain/tickets/outboxEntities";

/** Returns the note, reason, comment or new description that the user typed for `item`, if any. */
export const getItemText = ({ payload }) =>
    payload.text ?? payload.changes?.description;

/** Returns the route that replaces `item` with `action`, keeping its text and photos. */
export const getNoteRoute = (item, action) => ({
    name: "TicketNote",
    params: {
        ticketId: getItemTicketId(item),
        action,
        text: getItemText(item),
        photoIds: item.photoIds,
        replacedItemId: item.id,
    },
});

/** Returns the form of a `ticket` item, prefilled from it. */
export const getFormRoute = ({ id, op, entityId, payload }) => {
    const params = { ticketId: entityId, replacedItemId: id };
    return op === "create"
        ? { name: "TicketForm", params: { ...payload, ...params } }
        : { name: "TicketEdit", params: { ...payload.changes, ...params } };
};

/** A conflict opens the ticket, which explains it and offers what its new state allows. */
export const getTicketCorrectionRoute = item => {
    if (isConflicted(item)) {
        return {
            name: "TicketDetail",
            params: { ticketId: getItemTicketId(item) },
        };
    }
    if (item.entity === "ticket") {
        return getFormRoute(item);
    }
    return "text" in item.payload
        ? getNoteRoute(item, getItemAction(item))
        : undefined;
};

export const TICKET_CORRECTION_ROUTE_GETTERS = {
    ticket: getTicketCorrectionRoute,
    ticketArchive: getTicketCorrectionRoute,
    ticketAssignment: getTicketCorrectionRoute,
    ticketComment: getTicketCorrectionRoute,
    ticketStatus: getTicketCorrectionRoute,
};
