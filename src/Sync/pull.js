import { fetchPullPage } from "../Api/sync";
import { HOUR_MS } from "../Config/durations";
import { EXPIRY_TIME_GETTERS } from "../Domain/retention";
import { loadPullState, updatePullState } from "./pullState";
import { storeServerChanges } from "./storeServerChanges";

const PRUNE_INTERVAL_MS = 6 * HOUR_MS;

const removeMatchingRecords = async (database, collections, isMatch) => {
    const removedIds = {};
    for (const collection of collections) {
        const records = await database.getRecords(collection);
        removedIds[collection] = records
            .filter(record => isMatch(record, collection))
            .map(({ id }) => id);
    }
    await storeServerChanges(database, { removedIds });
};

const startGeneration = async database => {
    // Snapshots were read under the previous access rights.
    await removeMatchingRecords(database, ["snapshots"], () => true);
    const { pullGeneration } = await loadPullState(database);
    await updatePullState(database, {
        cursor: "",
        pullGeneration: pullGeneration + 1,
        pendingPull: "full",
    });
};

const removeOlderGenerations = async database => {
    const { pullGeneration } = await loadPullState(database);
    await removeMatchingRecords(
        database,
        database.getCollectionNames(),
        record =>
            record.pullGeneration !== undefined &&
            record.pullGeneration < pullGeneration,
    );
    await updatePullState(database, { pendingPull: null });
};

const pruneExpiredRecords = async (database, serverTime) => {
    const { prunedAt } = await loadPullState(database);
    const now = Date.parse(serverTime);
    if (prunedAt && now - Date.parse(prunedAt) < PRUNE_INTERVAL_MS) {
        return;
    }
    await removeMatchingRecords(
        database,
        Object.keys(EXPIRY_TIME_GETTERS),
        (record, collection) => EXPIRY_TIME_GETTERS[collection](record) <= now,
    );
    await updatePullState(database, { prunedAt: serverTime });
};

/** Stores one page, and resolves whether another request is needed. */
const storePage = async (database, page) => {
    if (page.startsFullPull) {
        await startGeneration(database);
    }
    await storeServerChanges(database, page);
    const { pendingPull } = await loadPullState(database);
    // A full pull omits the rows that changed while it ran, so a delta follows it.
    const endsFullPull = pendingPull === "full" && !page.hasMore;
    await updatePullState(database, {
        cursor: page.cursor,
        pendingPull: endsFullPull ? "delta" : pendingPull,
    });
    return page.hasMore || endsFullPull;
};

/** Pulls until the phone has every change. An interrupted pull resumes at its last stored page. */
export const pullChanges = async ({ client, database, syncStatus }) => {
    let page;
    do {
        page = await fetchPullPage(
            client,
            (await loadPullState(database)).cursor,
        );
        syncStatus.setState({
            isOffline: false,
            clockSkewMs: Date.now() - Date.parse(page.serverTime),
        });
    } while (await storePage(database, page));

    if ((await loadPullState(database)).pendingPull === "delta") {
        await removeOlderGenerations(database);
    }
    await pruneExpiredRecords(database, page.serverTime);
    await updatePullState(database, { completedAt: page.serverTime });
};
