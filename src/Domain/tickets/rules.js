// contract/vectors/ticketTransitions.json keeps these rules equal to the server's.
import { isManager } from "../access";

const UNRESOLVED_STATUSES = ["open", "in_progress"];

const isRaiser = (user, ticket) => ticket.raisedBy === user.id;

const isAssigneeOrManager = (user, ticket) =>
    isManager(user) || ticket.assigneeId === user.id;

// The only permission of a manager that an admin lacks.
const canCloseOrReopen = (user, ticket) =>
    user.role === "manager" || isRaiser(user, ticket);

const ACTION_RULES = {
    assign: { statuses: UNRESOLVED_STATUSES, isAuthorised: isManager },
    take: {
        statuses: UNRESOLVED_STATUSES,
        isAuthorised: (user, ticket) =>
            user.role === "resolver" && !ticket.assigneeId,
    },
    unassign: {
        statuses: UNRESOLVED_STATUSES,
        isAuthorised: isAssigneeOrManager,
    },
    edit: {
        statuses: UNRESOLVED_STATUSES,
        isAuthorised: (user, ticket) =>
            isManager(user) || isRaiser(user, ticket),
    },
    start: { statuses: ["open"], isAuthorised: isAssigneeOrManager },
    resolve: { statuses: ["in_progress"], isAuthorised: isAssigneeOrManager },
    close: { statuses: ["resolved"], isAuthorised: canCloseOrReopen },
    reopen: { statuses: ["resolved"], isAuthorised: canCloseOrReopen },
    archive: {
        statuses: [...UNRESOLVED_STATUSES, "resolved", "closed"],
        isAuthorised: (user, ticket) =>
            isManager(user) ||
            (isRaiser(user, ticket) && ticket.status === "open"),
    },
};

export const TARGET_STATUSES = {
    start: "in_progress",
    resolve: "resolved",
    close: "closed",
    reopen: "in_progress",
};

/** Returns whether the state of `ticket` allows `action`, whoever performs it. */
export const isActionApplicable = (ticket, action) =>
    !ticket.archivedAt && ACTION_RULES[action].statuses.includes(ticket.status);

export const canPerformAction = (user, ticket, action) =>
    isActionApplicable(ticket, action) &&
    ACTION_RULES[action].isAuthorised(user, ticket);

export const isUnresolved = ticket =>
    !ticket.archivedAt && UNRESOLVED_STATUSES.includes(ticket.status);

export const isOverdue = (ticket, now) =>
    isUnresolved(ticket) && Date.parse(ticket.dueAt) < now;
