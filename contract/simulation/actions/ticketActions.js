import { v4 as createUuid } from "uuid";
import { hasModule } from "../../../src/Domain/access";
import {
    canPerformAction,
    TARGET_STATUSES,
} from "../../../src/Domain/tickets/rules";

const STATUS_ACTIONS = Object.keys(TARGET_STATUSES);

const enqueueTicketItem = (context, { payload, ...input }) =>
    context.enqueueItem({
        ...input,
        payload: { ...payload, deviceAt: context.createUniqueTime() },
        photoIds: payload.photoIds,
    });

const updateTicket = (context, ticket, entity, payload) =>
    enqueueTicketItem(context, {
        entity,
        op: "update",
        entityId: ticket.id,
        payload: { ...payload, baseUpdatedAt: ticket.updatedAt ?? null },
    });

const listAllowedActions = ({ user }, ticket, actions) =>
    actions.filter(action => canPerformAction(user, ticket, action));

const listTickets = (context, actions) =>
    context
        .listRecords("tickets")
        .filter(
            ticket => listAllowedActions(context, ticket, actions).length > 0,
        );

const createNote = async (context, ticket) => ({
    text: context.createUniqueText(),
    photoIds: await context.addPhotos({ collection: "tickets", id: ticket.id }),
});

export const TICKET_ACTIONS = [
    {
        name: "raiseTicket",
        weight: 2,
        listTargets: ({ listRecords, user }) =>
            hasModule(user, "tickets") ? listRecords("stores") : [],
        runAction: async (context, store) => {
            const id = createUuid();
            const { text, photoIds } = await createNote(context, { id });
            await enqueueTicketItem(context, {
                entity: "ticket",
                op: "create",
                entityId: id,
                payload: {
                    storeId: store.id,
                    category: "Other",
                    priority: "low",
                    description: text,
                    photoIds,
                },
                dependsOn: [store.id],
            });
        },
    },
    {
        name: "commentOnTicket",
        weight: 2,
        listTargets: ({ listRecords }) => listRecords("tickets"),
        runAction: async (context, ticket) =>
            enqueueTicketItem(context, {
                entity: "ticketComment",
                op: "create",
                entityId: createUuid(),
                payload: {
                    ticketId: ticket.id,
                    ...(await createNote(context, ticket)),
                },
                dependsOn: [ticket.id],
                references: [{ collection: "tickets", id: ticket.id }],
            }),
    },
    {
        name: "editTicket",
        weight: 1,
        listTargets: context => listTickets(context, ["edit"]),
        runAction: (context, ticket) =>
            updateTicket(context, ticket, "ticket", {
                changes: { description: context.createUniqueText() },
            }),
    },
    {
        name: "assignTicket",
        weight: 3,
        listTargets: context => listTickets(context, ["assign", "take"]),
        runAction: (context, ticket) => {
            const assignee = canPerformAction(context.user, ticket, "assign")
                ? context.pickVariant(context.listRecords("users"))
                : context.user;
            return updateTicket(context, ticket, "ticketAssignment", {
                assigneeId: assignee.id,
            });
        },
    },
    {
        name: "changeTicketStatus",
        weight: 4,
        listTargets: context => listTickets(context, STATUS_ACTIONS),
        runAction: async (context, ticket) =>
            updateTicket(context, ticket, "ticketStatus", {
                action: context.pickVariant(
                    listAllowedActions(context, ticket, STATUS_ACTIONS),
                ),
                ...(await createNote(context, ticket)),
            }),
    },
];
