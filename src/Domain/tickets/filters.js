import { isManager } from "../access";
import { sortByTime } from "../arrays";
import { createTextSearch } from "../text";
import { isOverdue, isUnresolved } from "./rules";

const STATUS_GROUP_PREDICATES = {
    unresolved: isUnresolved,
    not_closed: ticket => !ticket.archivedAt && ticket.status !== "closed",
};

const createEqualityPredicate = name => (ticket, value) =>
    ticket[name] === value;

// The filters of GET /tickets, except the date ranges, which need the organisation's time zone.
const FILTER_PREDICATES = {
    storeId: createEqualityPredicate("storeId"),
    priority: createEqualityPredicate("priority"),
    assigneeId: createEqualityPredicate("assigneeId"),
    raisedBy: createEqualityPredicate("raisedBy"),
    auditId: createEqualityPredicate("auditId"),
    status: (ticket, status) =>
        STATUS_GROUP_PREDICATES[status]?.(ticket) ?? ticket.status === status,
    region: (ticket, region, { getStore }) =>
        getStore(ticket)?.region === region,
    unassigned: (ticket, isEnabled) =>
        !isEnabled || (isUnresolved(ticket) && !ticket.assigneeId),
    overdue: (ticket, isEnabled, { now }) =>
        !isEnabled || isOverdue(ticket, now),
    archived: (ticket, isArchived) => Boolean(ticket.archivedAt) === isArchived,
};

const listActiveFilters = filters =>
    Object.entries(filters).filter(
        ([, value]) => value !== null && value !== undefined,
    );

/** Returns the tickets of `view` that match the filters, newest first. */
export const findTickets = (view, { search, ...filters }, now) => {
    const getStore = ticket => view.getRecord("stores", ticket.storeId);
    const getSearchText = ticket =>
        [
            ticket.number && `#${ticket.number}`,
            ticket.category,
            ticket.description,
            getStore(ticket)?.name,
            getStore(ticket)?.code,
        ].join(" ");
    const activeFilters = listActiveFilters(filters);
    const tickets = view
        .getRecords("tickets")
        .filter(ticket =>
            activeFilters.every(([name, value]) =>
                FILTER_PREDICATES[name](ticket, value, { getStore, now }),
            ),
        );
    return sortByTime(
        search ? createTextSearch(tickets, getSearchText)(search) : tickets,
        "createdAt",
        { descending: true },
    );
};

/** Returns whether the phone of `user` has every ticket that matches the filters. */
export const isWithinWorkingSet = ({ search, ...filters }, user) => {
    const { status, archived, assigneeId, raisedBy, unassigned, overdue } =
        filters;
    const excludesHistory =
        status in STATUS_GROUP_PREDICATES ||
        unassigned ||
        overdue ||
        (archived === false && status && status !== "closed");
    const isReplicated =
        isManager(user) ||
        [assigneeId, raisedBy].includes(user.id) ||
        (unassigned && user.role === "resolver");
    return (
        Boolean(excludesHistory && isReplicated) &&
        listActiveFilters(filters).every(([name]) => name in FILTER_PREDICATES)
    );
};
