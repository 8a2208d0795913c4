import { selectFindingTickets } from "../Domain/tickets/findings";
import { useStoreHistory } from "./storeHistory";
import { keepPreviousData } from "@tanstack/react-query";
import { fetchTicket, fetchTicketPage } from "../Api/tickets";
import { isActiveWithModule } from "../Domain/access";
import { sortBy, sortByName } from "../Domain/arrays";
import { sortItems } from "../Domain/outboxOrder";
import { findTickets } from "../Domain/tickets/filters";
import { getItemTicketId } from "../Domain/tickets/outboxEntities";
import { useHasModule, useSession } from "./session";
import { useLocalQuery } from "./useLocalQuery";
import {
    usePagedQuery,
    useRecordQuery,
    useServerQuery,
} from "./useServerQuery";

/** The phone's tickets that match `filters` (those of GET /tickets, without dates), newest first. */
export const useLocalTickets = filters =>
    useLocalQuery({
        queryKey: ["tickets", "list", filters],
        collections: ["tickets", "stores"],
        read: view => findTickets(view, filters, Date.now()),
        placeholderData: keepPreviousData,
    });

/** The organisation's tickets that match `filters`, from the server. */
export const useTicketHistory = filters =>
    usePagedQuery({
        queryKey: ["tickets", "list", filters],
        fetchPage: (client, cursor) =>
            fetchTicketPage(client, { ...filters, cursor }),
    });

/** The tickets that the audit raised for the question, and the store's other unresolved ones for it. */
export const useFindingTickets = ({ auditId, storeId, questionId }) => {
    const { data: serverTickets = [] } = useTicketHistory({ auditId });
    const { data: storeHistory } = useStoreHistory(storeId);
    const { data: localTickets = [] } = useLocalTickets({ auditId });
    return selectFindingTickets(
        [...serverTickets, ...(storeHistory?.tickets ?? []), ...localTickets],
        { auditId, questionId },
    );
};

export const useTicket = ticketId =>
    useRecordQuery({
        collection: "tickets",
        id: ticketId,
        fetchRecord: fetchTicket,
    });

/** Returns `{ templateId, startedAt, isDraft? }` of the ticket's audit, if the user can open it. */
export const useTicketAudit = ({ id, auditId }) => {
    const canOpenDrafts = useHasModule("audits");
    const { data: localAudit } = useLocalQuery({
        queryKey: ["tickets", "audit", auditId, canOpenDrafts],
        collections: ["audits", "drafts"],
        read: view => {
            const draft = canOpenDrafts
                ? view.getRecord("drafts", auditId)
                : null;
            return (
                view.getRecord("audits", auditId) ??
                (draft && { ...draft, isDraft: true })
            );
        },
    });
    const { data: serverTicket } = useServerQuery({
        queryKey: ["tickets", "record", id],
        fetchData: client => fetchTicket(client, id),
        enabled: localAudit === null,
        gcTime: 0,
    });
    return localAudit ?? serverTicket?.readableAudit;
};

/** The ticket's outbox items that the server refused, in order. */
export const useRefusedTicketItems = ticketId =>
    useLocalQuery({
        queryKey: ["tickets", "refusedItems", ticketId],
        collections: ["outbox"],
        read: view =>
            sortItems(view.getRecords("outbox")).filter(
                item =>
                    item.state === "failed" &&
                    getItemTicketId(item) === ticketId,
            ),
    });

/** The active users who have the tickets module, resolvers first. */
export const useAssignableUsers = () =>
    useLocalQuery({
        queryKey: ["tickets", "assignableUsers"],
        collections: ["users", "userAccounts"],
        read: view => {
            const users = view
                .getRecords("users")
                .filter(user => isActiveWithModule(view, user, "tickets"));
            return sortBy(sortByName(users), user =>
                user.role === "resolver" ? 0 : 1,
            );
        },
    });

const useEnqueueTicketItem = () => {
    const { outbox } = useSession();
    return ({ payload, ...input }) =>
        outbox.enqueueItem({
            ...input,
            payload: { ...payload, deviceAt: new Date().toISOString() },
            photoIds: payload.photoIds,
        });
};

/** Returns `updateTicket(ticket, payload, replacedItemId?)`. `ticket` is the copy that the user saw. */
const useUpdateTicket = entity => {
    const enqueueItem = useEnqueueTicketItem();
    return (ticket, payload, replacedItemId) =>
        enqueueItem({
            entity,
            op: "update",
            entityId: ticket.id,
            payload: { ...payload, baseUpdatedAt: ticket.updatedAt ?? null },
            dependsOn: payload.assigneeId ? [payload.assigneeId] : [],
            replacedItemId,
        });
};

export const useRaiseTicket = () => {
    const enqueueItem = useEnqueueTicketItem();
    return (ticketId, payload, replacedItemId) =>
        enqueueItem({
            entity: "ticket",
            op: "create",
            entityId: ticketId,
            payload,
            dependsOn: [payload.storeId],
            replacedItemId,
        });
};

export const useEditTicket = () => useUpdateTicket("ticket");

export const useChangeTicketStatus = () => useUpdateTicket("ticketStatus");

export const useArchiveTicket = () => useUpdateTicket("ticketArchive");

/** Returns `assignTicket(ticket, assigneeId)`. A null `assigneeId` unassigns the ticket. */
export const useAssignTicket = () => {
    const updateTicket = useUpdateTicket("ticketAssignment");
    return (ticket, assigneeId) => updateTicket(ticket, { assigneeId });
};

export const useAddTicketComment = () => {
    const enqueueItem = useEnqueueTicketItem();
    return (commentId, payload, replacedItemId) =>
        enqueueItem({
            entity: "ticketComment",
            op: "create",
            entityId: commentId,
            payload,
            dependsOn: [payload.ticketId],
            references: [{ collection: "tickets", id: payload.ticketId }],
            replacedItemId,
        });
};
