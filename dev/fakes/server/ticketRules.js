import { MAX_NOTE_LENGTH } from "../../../src/Config/limits";
import { hasModule, isManager } from "../../../src/Domain/access";
import {
    getItemAction,
    getItemTicketId,
} from "../../../src/Domain/tickets/outboxEntities";
import {
    canPerformAction,
    isActionApplicable,
} from "../../../src/Domain/tickets/rules";
import { validateDescription } from "../../../src/Domain/tickets/validation";
import { countCharacters } from "../../../src/Domain/text";
import { assertAccepted, createApiError, requireRecord } from "./apiErrors";
import { createNotifications } from "./createNotifications";

const CHANGE_VERBS = {
    edit: "edited",
    start: "started work on",
    resolve: "resolved",
    close: "closed",
    reopen: "reopened",
    archive: "archived",
    comment: "commented on",
};
const ACTIONS_REQUIRING_TEXT = ["resolve", "archive", "comment"];

const checkCreate = ({ item, database }) => {
    if (validateDescription(item.payload.description)) {
        throw createApiError(422, "validation_failed");
    }
    requireRecord(database, "stores", item.payload.storeId);
    if (database.getRecord("tickets", item.entityId)) {
        throw createApiError(409, "already_exists");
    }
};

const hasConflict = (ticket, { userId, payload }) => {
    const lastChange = ticket.events.findLast(
        event => event.type === "assignment" || event.fromStatus,
    );
    return (
        Boolean(lastChange) &&
        lastChange.userId !== userId &&
        lastChange.receivedAt > (payload.baseUpdatedAt ?? "")
    );
};

const checkUpdate = (ticket, { item, user, database }) => {
    const action =
        item.payload.assigneeId && isManager(user)
            ? "assign"
            : getItemAction(item);
    if (hasConflict(ticket, item)) {
        throw createApiError(409, "edit_conflict");
    }
    assertAccepted(
        isActionApplicable(ticket, action),
        409,
        "invalid_transition",
    );
    assertAccepted(canPerformAction(user, ticket, action), 403, "forbidden");
    const assignee = database.getRecord(
        "userAccounts",
        item.payload.assigneeId,
    );
    if (assignee && !(assignee.active && hasModule(assignee, "tickets"))) {
        throw createApiError(409, "ticket_assignee_unavailable");
    }
};

const checkChange = ({ item, user, database }) => {
    const textLength = countCharacters(item.payload.text ?? "");
    const requiresText = ACTIONS_REQUIRING_TEXT.includes(getItemAction(item));
    if (textLength > MAX_NOTE_LENGTH || (requiresText && textLength === 0)) {
        throw createApiError(422, "validation_failed");
    }
    const ticket = requireRecord(database, "tickets", getItemTicketId(item));
    if (item.op === "update") {
        checkUpdate(ticket, { item, user, database });
    }
};

/** Stores the ticket of `item` with `values` and its event's receipt time, and returns it. */
const completeTicket = ({ item, database }, values) => {
    const ticket = {
        ...database.getRecord("tickets", getItemTicketId(item)),
        ...values,
    };
    const events = ticket.events.map(event => ({
        receivedAt: ticket.updatedAt,
        ...event,
    }));
    database.writeChanges({ records: { tickets: [{ ...ticket, events }] } });
    return ticket;
};

const notifyUsers = (
    { item, user, database },
    ticket,
    { isRecipient, kind = "ticket", title },
) =>
    createNotifications(database, {
        actorId: user.id,
        recipientIds: database
            .getRecords("userAccounts")
            .filter(
                account =>
                    hasModule(account, "tickets") && isRecipient(account),
            )
            .map(account => account.id),
        kind,
        refType: "ticket",
        refId: ticket.id,
        title,
        body: `${database.getRecord("stores", ticket.storeId).name}: ${item.payload.text ?? ticket.description}`,
    });

const completeCreate = context => {
    const numbers = context.database
        .getRecords("tickets")
        .map(({ number }) => number ?? 0);
    const ticket = completeTicket(context, {
        number: Math.max(...numbers) + 1,
    });
    notifyUsers(context, ticket, {
        isRecipient: account =>
            isManager(account) || account.role === "resolver",
        title: `New ${ticket.priority}-priority ticket #${ticket.number}`,
    });
};

const completeChange = context => {
    const ticket = completeTicket(context);
    notifyUsers(context, ticket, {
        isRecipient: ({ id }) =>
            [ticket.raisedBy, ticket.assigneeId].includes(id),
        title: `${context.user.name} ${CHANGE_VERBS[getItemAction(context.item)]} ticket #${ticket.number}`,
    });
};

const completeAssignment = context => {
    const ticket = completeTicket(context);
    const assignee = context.database.getRecord("users", ticket.assigneeId);
    const previousAssigneeId = ticket.events
        .filter(event => event.type === "assignment")
        .at(-2)?.assigneeId;
    notifyUsers(context, ticket, {
        isRecipient: ({ id }) =>
            id !== ticket.assigneeId &&
            [ticket.raisedBy, previousAssigneeId].includes(id),
        title: `Ticket #${ticket.number} is now ${assignee ? `assigned to ${assignee.name}` : "unassigned"}`,
    });
    notifyUsers(context, ticket, {
        isRecipient: ({ id }) => id === ticket.assigneeId,
        kind: "assignment",
        title: `Ticket #${ticket.number} is assigned to you`,
    });
};

const CHANGE_RULE = {
    modules: ["tickets"],
    checkItem: checkChange,
    completeItem: completeChange,
};

export const TICKET_RULES = {
    "ticket/create": {
        ...CHANGE_RULE,
        checkItem: checkCreate,
        completeItem: completeCreate,
    },
    "ticket/update": CHANGE_RULE,
    "ticketArchive/update": CHANGE_RULE,
    "ticketAssignment/update": {
        ...CHANGE_RULE,
        completeItem: completeAssignment,
    },
    "ticketComment/create": CHANGE_RULE,
    "ticketStatus/update": CHANGE_RULE,
};
