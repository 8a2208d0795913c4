import { fetchStoreHistories } from "../Api/storeHistory";
import { MINUTE_MS, SECOND_MS } from "../Config/durations";
import { MAX_HISTORY_STORE_COUNT } from "../Config/limits";
import {
    getHistorySnapshotId,
    listUpcomingStoreIds,
} from "../Domain/visits/storeHistory";

const SNAPSHOT_MAX_AGE_MS = 30 * MINUTE_MS;
const RETRY_DELAY_MS = MINUTE_MS;
// A check reads every visit on the phone, so a burst of pulls causes only one.
const CHECK_INTERVAL_MS = 30 * SECOND_MS;

// The absolute value tolerates a device clock that was set back.
const isOlderThan = (timestamp, durationMs) =>
    Math.abs(Date.now() - timestamp) > durationMs;

const listStaleStoreIds = async (database, userId) => {
    const visits = await database.getRecords("visits");
    const snapshots = await database.loadCollection("snapshots");
    const isStale = storeId => {
        const snapshot = snapshots.get(getHistorySnapshotId(storeId));
        return (
            !snapshot ||
            isOlderThan(Date.parse(snapshot.fetchedAt), SNAPSHOT_MAX_AGE_MS)
        );
    };
    return listUpcomingStoreIds(visits, userId, Date.now())
        .filter(isStale)
        .slice(0, MAX_HISTORY_STORE_COUNT);
};

const prefetchHistories = async ({ client, database, userId }) => {
    const storeIds = await listStaleStoreIds(database, userId);
    if (storeIds.length === 0) {
        return;
    }
    const histories = await fetchStoreHistories(client, storeIds);
    const fetchedAt = new Date().toISOString();
    const snapshots = histories.map(history => ({
        id: getHistorySnapshotId(history.storeId),
        data: history,
        fetchedAt,
    }));
    await database.updateRecords(() => ({ records: { snapshots } }));
};

/** After each pull, refreshes the snapshots that let Store detail work offline. The sync never waits for it. */
export const keepStoreHistoryCurrent = ({
    client,
    database,
    syncEngine,
    userId,
}) => {
    let isFetching = false;
    let failedAt = -Infinity;
    let checkedAt = -Infinity;

    database.subscribe(entries => {
        if (
            entries.some(
                ({ collection, record }) =>
                    collection === "visits" && record?.assigneeId === userId,
            )
        ) {
            checkedAt = -Infinity;
        }
    });

    syncEngine.subscribeToPulls(async () => {
        if (
            isFetching ||
            !isOlderThan(failedAt, RETRY_DELAY_MS) ||
            !isOlderThan(checkedAt, CHECK_INTERVAL_MS)
        ) {
            return;
        }
        isFetching = true;
        checkedAt = Date.now();
        try {
            await prefetchHistories({ client, database, userId });
        } catch {
            // The previous snapshots stay, and a later pull tries again.
            failedAt = Date.now();
            checkedAt = -Infinity;
        }
        isFetching = false;
    });
};
