import { DAY_MS } from "../../Config/durations";
import { MAX_HISTORY_AUDIT_COUNT } from "../../Config/limits";
import { deduplicateById, sortBy, sortByTime } from "../arrays";
import { isUnresolved } from "../tickets/rules";

const PREFETCH_PERIOD_MS = 7 * DAY_MS;

/** A user needs one of these modules to see a store's audit summaries. */
export const AUDIT_HISTORY_MODULES = ["audits", "qc", "insights"];

export const getHistorySnapshotId = storeId => `storeHistory-${storeId}`;

/** Returns the IDs of the stores that `userId` visits today and in the next 7 days, soonest first. */
export const listUpcomingStoreIds = (visits, userId, now) => {
    const upcomingVisits = visits.filter(
        visit =>
            visit.assigneeId === userId &&
            Date.parse(visit.endsAt) > now &&
            Date.parse(visit.startsAt) <= now + PREFETCH_PERIOD_MS,
    );
    return [
        ...new Set(
            sortBy(upcomingVisits, visit => visit.date).map(
                visit => visit.storeId,
            ),
        ),
    ];
};

/** Returns `{ audits, tickets }`: every record of `storeId` in `view`. */
export const readStoreRecords = (view, storeId) => {
    const isOfStore = record => record.storeId === storeId;
    return {
        audits: view.getRecords("audits").filter(isOfStore),
        tickets: view.getRecords("tickets").filter(isOfStore),
    };
};

const mergeRecords = (records, timeFieldName) =>
    sortByTime(
        deduplicateById(records).filter(record => !record.archivedAt),
        timeFieldName,
        { descending: true },
    );

/**
 * Returns the recent audits and the unresolved tickets among `histories`, newest first. A record in
 * a later history replaces the one with its ID in an earlier history.
 */
export const mergeStoreHistories = histories => ({
    audits: mergeRecords(
        histories.flatMap(history => history.audits),
        "submittedAt",
    ).slice(0, MAX_HISTORY_AUDIT_COUNT),
    tickets: mergeRecords(
        histories.flatMap(history => history.tickets),
        "createdAt",
    ).filter(isUnresolved),
});
