import { loadPullState } from "./pullState";
import { resolveReferences } from "./references";

/** Writes the change set of a pull or an acknowledgement. */
export const storeServerChanges = (database, { records = {}, removedIds }) =>
    database.updateRecords(async () => {
        const { pullGeneration } = await loadPullState(database);
        const stampedEntries = Object.entries(records).map(
            ([collection, serverRecords]) => [
                collection,
                serverRecords.map(record => ({ ...record, pullGeneration })),
            ],
        );
        return resolveReferences(database, {
            records: Object.fromEntries(stampedEntries),
            removedIds,
        });
    });
