import { HOUR_MS } from "../../Config/durations";
import { joinDetails } from "../text";
import { ACTION_BUTTONS, formatTicketName } from "./display";
import { isActionApplicable, TARGET_STATUSES } from "./rules";

const COLLECTIONS = ["tickets", "stores", "organisationSettings"];

/** A comment is a record of its own, so that no conflict on its ticket can fail it. */
export const getItemTicketId = item => item.payload.ticketId ?? item.entityId;

/** Returns the key of `ACTION_BUTTONS` for an item that changes an existing ticket. */
export const getItemAction = ({ entity, payload, userId }) => {
    if (entity === "ticketAssignment" && payload.assigneeId) {
        return payload.assigneeId === userId ? "take" : "assign";
    }
    return {
        ticket: "edit",
        ticketAssignment: "unassign",
        ticketStatus: payload.action,
        ticketArchive: "archive",
        ticketComment: "comment",
    }[entity];
};

const calculateDueTime = (createdAt, priority, view) => {
    const [settings] = view.getRecords("organisationSettings");
    const dueHours = settings?.ticketDueHours[priority] ?? 0;
    return new Date(Date.parse(createdAt) + dueHours * HOUR_MS).toISOString();
};

// The event has the item's ID here and on the server, which shows whether a pull has delivered it.
const createEvent = ({ id, userId, payload }, values) => {
    const { deviceAt, assigneeId, changes, text, photoIds } = payload;
    return {
        id,
        userId,
        at: deviceAt,
        deviceAt,
        assigneeId,
        changes,
        text,
        photoIds,
        ...values,
    };
};

const applyCreate = (item, view) => {
    if (view.getRecord("tickets", item.entityId)) {
        return {};
    }
    const { deviceAt, ...values } = item.payload;
    const ticket = {
        id: item.entityId,
        number: null,
        status: "open",
        raisedBy: item.userId,
        assigneeId: null,
        photoIds: [],
        auditId: null,
        questionId: null,
        questionText: null,
        ...values,
        events: [createEvent(item, { type: "status", toStatus: "open" })],
        createdAt: deviceAt,
        dueAt: calculateDueTime(deviceAt, values.priority, view),
        resolvedAt: null,
        resolutionNote: null,
        closedAt: null,
        archivedAt: null,
        archiveReason: null,
    };
    return { records: { tickets: [ticket] } };
};

const getEditChange = (ticket, { changes }, view) => ({
    values: {
        ...changes,
        dueAt: changes.priority
            ? calculateDueTime(ticket.createdAt, changes.priority, view)
            : ticket.dueAt,
    },
    event: { type: "edit" },
});

const getStatusChange = (ticket, { action, text, deviceAt }) => {
    const valuesByAction = {
        resolve: { resolvedAt: deviceAt, resolutionNote: text },
        reopen: { resolvedAt: null, resolutionNote: null },
        close: { closedAt: deviceAt },
    };
    const status = TARGET_STATUSES[action];
    return {
        values: { status, ...valuesByAction[action] },
        event: {
            type: "status",
            fromStatus: ticket.status,
            toStatus: action === "reopen" ? "reopened" : status,
        },
    };
};

const canApplyItem = (item, ticket) => {
    const action = getItemAction(item);
    return (
        !ticket.events.some(event => event.id === item.id) &&
        (action === "comment" || isActionApplicable(ticket, action))
    );
};

/** `getChange(ticket, payload, view)` returns the ticket's new `values` and its `event`. */
const createChangeEntity = (entity, op, getChange) => ({
    entity,
    op,
    collections: COLLECTIONS,
    applyItem: (item, view) => {
        const ticket = view.getRecord("tickets", getItemTicketId(item));
        if (!ticket || !canApplyItem(item, ticket)) {
            return {};
        }
        const { values, event } = getChange(ticket, item.payload, view);
        const events = [...ticket.events, createEvent(item, event)];
        return { records: { tickets: [{ ...ticket, ...values, events }] } };
    },
    describeItem: (item, view) => {
        const ticket = view.getRecord("tickets", getItemTicketId(item));
        const { icon, label } = ACTION_BUTTONS[getItemAction(item)];
        return {
            icon,
            title: joinDetails(
                ticket ? formatTicketName(ticket) : "Ticket",
                label,
            ),
            subtitle: view.getRecord("stores", ticket?.storeId)?.name,
        };
    },
});

export const TICKET_OUTBOX_ENTITIES = [
    {
        entity: "ticket",
        op: "create",
        collections: COLLECTIONS,
        applyItem: applyCreate,
        describeItem: ({ payload }, view) => ({
            icon: "wrench-outline",
            title: "New ticket",
            subtitle: joinDetails(
                view.getRecord("stores", payload.storeId)?.name,
                payload.category,
            ),
        }),
    },
    createChangeEntity("ticket", "update", getEditChange),
    createChangeEntity("ticketStatus", "update", getStatusChange),
    createChangeEntity("ticketAssignment", "update", (_, { assigneeId }) => ({
        values: { assigneeId },
        event: { type: "assignment" },
    })),
    createChangeEntity("ticketArchive", "update", (_, { text, deviceAt }) => ({
        values: { archivedAt: deviceAt, archiveReason: text },
        event: { type: "archive" },
    })),
    createChangeEntity("ticketComment", "create", () => ({
        event: { type: "comment" },
    })),
];
