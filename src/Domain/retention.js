import { DAY_MS } from "../Config/durations";
import { PLAN_RETENTION_DAY_COUNT } from "../Config/limits";

const HISTORY_RETENTION_MS = 30 * DAY_MS;
// The server sends one more day, for time zones behind UTC, until the end of that day.
const PLAN_RETENTION_MS = (PLAN_RETENTION_DAY_COUNT + 2) * DAY_MS;

const addRetention = (time, retentionMs) =>
    time ? Date.parse(time) + retentionMs : Infinity;

const isAuditFinished = audit =>
    audit.status === "approved" || Boolean(audit.archivedAt);

/**
 * The timestamp at which a record leaves the working set, by collection. Ageing changes no row, so
 * no pull reports it.
 */
export const EXPIRY_TIME_GETTERS = {
    beatPlans: plan => addRetention(plan.date, PLAN_RETENTION_MS),
    visits: visit => addRetention(visit.date, PLAN_RETENTION_MS),
    checkIns: checkIn => addRetention(checkIn.visitDate, PLAN_RETENTION_MS),
    audits: audit =>
        addRetention(
            isAuditFinished(audit) && audit.submittedAt,
            HISTORY_RETENTION_MS,
        ),
    tickets: ticket =>
        addRetention(
            ticket.closedAt ?? ticket.archivedAt,
            HISTORY_RETENTION_MS,
        ),
    notifications: notification =>
        addRetention(notification.createdAt, HISTORY_RETENTION_MS),
    snapshots: snapshot =>
        addRetention(snapshot.fetchedAt, HISTORY_RETENTION_MS),
};
