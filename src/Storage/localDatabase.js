import { AppError } from "../Domain/AppError";
import { createEmitter } from "../Domain/createEmitter";
import { createSerialQueue } from "./createSerialQueue";
import {
    formatRecordKey,
    parseRecordKey,
    verifyFormatVersion,
} from "./storageFormat";

// SQLite on Android binds at most 999 variables in one statement.
const MAX_BATCH_SIZE = 400;
// AsyncStorage cannot set and remove in one transaction. The keys to remove are stored under this
// key with the records, so that a removal that is interrupted can be completed.
const REMOVAL_JOURNAL_KEY = "removalJournal";

const splitIntoBatches = items =>
    Array.from(
        { length: Math.ceil(items.length / MAX_BATCH_SIZE) },
        (_, index) =>
            items.slice(index * MAX_BATCH_SIZE, (index + 1) * MAX_BATCH_SIZE),
    );

const listEntries = (valuesByCollection, createEntry) =>
    Object.entries(valuesByCollection).flatMap(([collection, values]) =>
        values.map(value => ({ collection, ...createEntry(value) })),
    );

const getEntryKey = ({ collection, id }) => formatRecordKey(collection, id);

/**
 * Opens a database of JSON records over the AsyncStorage instance `storage`, one key per record.
 * A collection loads on first use and stays in memory. Memory changes only after storage has.
 */
export const openLocalDatabase = async storage => {
    const idsByCollection = new Map();
    const loadedCollections = new Map();
    const changeEmitter = createEmitter();
    // Native storage calls have no guaranteed order. An update also reads, so it has its own queue.
    const enqueueStorageTask = createSerialQueue();
    const enqueueUpdate = createSerialQueue();
    let journalledKeys = [];

    const getIds = collection => {
        if (!idsByCollection.has(collection)) {
            idsByCollection.set(collection, new Set());
        }
        return idsByCollection.get(collection);
    };

    const hasRecord = (collection, id) => getIds(collection).has(id);

    const readCollection = async collection => {
        if (!loadedCollections.has(collection)) {
            const recordsById = new Map();
            for (const ids of splitIntoBatches([...getIds(collection)])) {
                const keys = ids.map(id => formatRecordKey(collection, id));
                for (const value of Object.values(
                    await storage.getMany(keys),
                )) {
                    const record = JSON.parse(value);
                    recordsById.set(record.id, record);
                }
            }
            loadedCollections.set(collection, recordsById);
        }
        return loadedCollections.get(collection);
    };

    /** Resolves the live, read-only `Map` of the collection's records by ID. */
    const loadCollection = async collection =>
        loadedCollections.get(collection) ??
        enqueueStorageTask(() => readCollection(collection));

    const completeRemovals = async () => {
        if (journalledKeys.length > 0) {
            const keys = [...journalledKeys, REMOVAL_JOURNAL_KEY];
            for (const batch of splitIntoBatches(keys)) {
                await storage.removeMany(batch);
            }
            journalledKeys = [];
        }
    };

    /** Writes `entries` atomically. An entry without `record` is a removal. */
    const writeBatch = async entries => {
        // An old journal must not outlive a write that reuses one of its keys.
        await completeRemovals();
        const values = entries
            .filter(entry => entry.record)
            .map(entry => [getEntryKey(entry), JSON.stringify(entry.record)]);
        const removedKeys = entries
            .filter(entry => !entry.record)
            .map(getEntryKey);
        if (values.length === 0) {
            await storage.removeMany(removedKeys);
        } else if (removedKeys.length === 0) {
            await storage.setMany(Object.fromEntries(values));
        } else {
            await storage.setMany({
                ...Object.fromEntries(values),
                [REMOVAL_JOURNAL_KEY]: JSON.stringify(removedKeys),
            });
            journalledKeys = removedKeys;
            // The batch is committed. After a failure, the next write tries again.
            await completeRemovals().catch(() => {});
        }
    };

    const updateMemory = ({ collection, id, record }) => {
        if (record) {
            getIds(collection).add(id);
            loadedCollections.get(collection)?.set(id, record);
        } else {
            getIds(collection).delete(id);
            loadedCollections.get(collection)?.delete(id);
        }
    };

    const writeChanges = async ({ records = {}, removedIds = {} }) => {
        const storedEntries = listEntries(records, record => ({
            id: record.id,
            record,
        }));
        const removedEntries = listEntries(removedIds, id => ({ id })).filter(
            entry => hasRecord(entry.collection, entry.id),
        );
        const writtenEntries = [];
        try {
            for (const batch of splitIntoBatches([
                ...storedEntries,
                ...removedEntries,
            ])) {
                await writeBatch(batch);
                batch.forEach(updateMemory);
                writtenEntries.push(...batch);
            }
        } catch (cause) {
            throw new AppError(
                "storage_failed",
                `Storage write failed: ${cause.message}`,
                { cause },
            );
        } finally {
            if (writtenEntries.length > 0) {
                changeEmitter.emit(writtenEntries);
            }
        }
    };

    /**
     * Writes the change set `{ records, removedIds }` that `getChanges` resolves: atomically up to
     * `MAX_BATCH_SIZE` entries, and otherwise the records before the removals. No other update runs
     * in between, so `getChanges` may read and modify.
     */
    const updateRecords = getChanges =>
        enqueueUpdate(async () => {
            const changes = await getChanges();
            await enqueueStorageTask(() => writeChanges(changes));
        });

    const getRecord = async (collection, id) =>
        hasRecord(collection, id)
            ? (await loadCollection(collection)).get(id)
            : undefined;

    /** Resolves the records that exist among `ids`. */
    const getRecordsByIds = async (collection, ids) =>
        (await Promise.all(ids.map(id => getRecord(collection, id)))).filter(
            Boolean,
        );

    await verifyFormatVersion(storage);
    journalledKeys =
        JSON.parse(await storage.getItem(REMOVAL_JOURNAL_KEY)) ?? [];
    const ignoredKeys = new Set(journalledKeys);
    for (const key of await storage.getAllKeys()) {
        const entry = parseRecordKey(key);
        if (entry && !ignoredKeys.has(key)) {
            getIds(entry.collection).add(entry.id);
        }
    }

    return {
        getCollectionNames: () => [...idsByCollection.keys()],
        hasRecord,
        loadCollection,
        getRecord,
        getRecordsByIds,
        getRecords: async collection => [
            ...(await loadCollection(collection)).values(),
        ],
        updateRecords,
        putRecord: (collection, record) =>
            updateRecords(() => ({ records: { [collection]: [record] } })),
        /** Merges `values` into the records that exist among `ids`. */
        patchRecords: (collection, ids, values) =>
            updateRecords(async () => {
                const records = await getRecordsByIds(collection, ids);
                return {
                    records: {
                        [collection]: records.map(record => ({
                            ...record,
                            ...values,
                        })),
                    },
                };
            }),
        /** Calls `listener` with the `{ collection, id, record }` entries of each write; a removal has no `record`. */
        subscribe: changeEmitter.subscribe,
    };
};
