// contract/vectors/ticket-transitions.json keeps these rules equal to the server's.
import { isManager } from "../access";

const UNRESOLVED_STATUSES = ["open", "in_progress"];

const isRaiser = (user, ticket) => ticket.raisedBy === user.id;

const isAssigneeOrManager = (user, ticket) =>
    isManager(user) || ticket.assigneeId === user.id;

// The one authority of a manager that an admin lacks.
const canJudgeResolution = (user, ticket) =>
    user.role === "manager" || isRaiser(user, ticket);

const ACTION_RULES = {
    assign: { statuses: UNRESOLVED_STATUSES, hasAuthority: isManager },
    take: {
        statuses: UNRESOLVED_STATUSES,
        hasAuthority: (user, ticket) =>
            user.role === "resolver" && !ticket.assigneeId,
    },
    unassign: {
        statuses: UNRESOLVED_STATUSES,
        hasAuthority: isAssigneeOrManager,
    },
    edit: {
        statuses: UNRESOLVED_STATUSES,
        hasAuthority: (user, ticket) =>
            isManager(user) || isRaiser(user, ticket),
    },
    start: { statuses: ["open"], hasAuthority: isAssigneeOrManager },
    resolve: { statuses: ["in_progress"], hasAuthority: isAssigneeOrManager },
    close: { statuses: ["resolved"], hasAuthority: canJudgeResolution },
    reopen: { statuses: ["resolved"], hasAuthority: canJudgeResolution },
    archive: {
        statuses: [...UNRESOLVED_STATUSES, "resolved", "closed"],
        hasAuthority: (user, ticket) =>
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
    ACTION_RULES[action].hasAuthority(user, ticket);

export const isUnresolved = ticket =>
    !ticket.archivedAt && UNRESOLVED_STATUSES.includes(ticket.status);

export const isOverdue = (ticket, now) =>
    isUnresolved(ticket) && Date.parse(ticket.dueAt) < now;
