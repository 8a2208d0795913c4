import { hasModule, isManager } from "../../../src/Domain/access";
import { EXPIRY_TIME_GETTERS } from "../../../src/Domain/retention";
import { isAwaitingReview } from "../../../src/Domain/review/rules";

const isInPlanScope = (ownerId, user) =>
    hasModule(user, "beat_plans") ||
    (hasModule(user, "visits") && ownerId === user.id);

const isInvolvedInTicket = (ticket, user) =>
    isManager(user) ||
    [ticket.raisedBy, ticket.assigneeId].includes(user.id) ||
    (user.role === "resolver" && !ticket.assigneeId);

const SCOPE_PREDICATES = {
    organisationSettings: () => true,
    users: () => true,
    stores: () => true,
    userAccounts: (account, user) =>
        isManager(user) && hasModule(user, "users"),
    templates: (template, user) =>
        template.published || hasModule(user, "templates"),
    beatPlans: (plan, user) => isInPlanScope(plan.assigneeId, user),
    visits: (visit, user) =>
        !visit.isRemoved && isInPlanScope(visit.assigneeId, user),
    checkIns: (checkIn, user) => isInPlanScope(checkIn.userId, user),
    audits: (audit, user) =>
        (hasModule(user, "audits") && audit.auditorId === user.id) ||
        (hasModule(user, "qc") && isAwaitingReview(audit)),
    // Tests store these records; the fake derives no flags.
    auditEvidence: (evidence, user) => hasModule(user, "qc"),
    tickets: (ticket, user) =>
        hasModule(user, "tickets") && isInvolvedInTicket(ticket, user),
    alertPreferences: (preferences, user) => preferences.id === user.id,
    notifications: (notification, user) => notification.userId === user.id,
};

const isInScope = ({ collection, record }, user) =>
    Boolean(record) &&
    SCOPE_PREDICATES[collection](record, user) &&
    (EXPIRY_TIME_GETTERS[collection]?.(record) ?? Infinity) > Date.now();

/** Returns `rows` as a change set: whole if they are in the scope of `user`, and otherwise as IDs. */
export const createChangeSet = (rows, user) => {
    const changes = { records: {}, removedIds: {} };
    for (const row of rows) {
        if (isInScope(row, user)) {
            (changes.records[row.collection] ??= []).push(row.record);
        } else {
            (changes.removedIds[row.collection] ??= []).push(row.id);
        }
    }
    return changes;
};
