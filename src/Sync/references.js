import { formatRecordKey } from "../Storage/storageFormat";

const UNSYNCED_COLLECTIONS = ["drafts", "outbox"];

const getReferenceKey = ({ collection, id }) => formatRecordKey(collection, id);

/** Resolves the drafts and outbox items, each with its `references` and `photoIds`. */
export const getUnsyncedWork = async database =>
    (await Promise.all(UNSYNCED_COLLECTIONS.map(database.getRecords))).flat();

/**
 * Adjusts a change set for the `references` of drafts and outbox items: a referenced record is
 * marked `isRemoved` instead of being removed, and is removed with its last reference.
 */
export const resolveReferences = async (database, changes) => {
    const records = { ...changes.records };
    const removedIds = { ...changes.removedIds };
    const isStored = ({ collection, id }) =>
        records[collection]?.some(record => record.id === id);
    const isRemoved = ({ collection, id }) =>
        removedIds[collection]?.includes(id);
    const isReleased = ({ id }) =>
        UNSYNCED_COLLECTIONS.some(collection => isRemoved({ collection, id }));

    const currentWork = await getUnsyncedWork(database);
    const remainingWork = [
        ...currentWork.filter(work => !isReleased(work)),
        ...(records.outbox ?? []),
    ];
    const remainingReferences = remainingWork.flatMap(work => work.references);
    const remainingKeys = new Set(remainingReferences.map(getReferenceKey));
    const releasedReferences = currentWork
        .filter(isReleased)
        .flatMap(work => work.references)
        .filter(
            reference =>
                !remainingKeys.has(getReferenceKey(reference)) &&
                !isStored(reference),
        );

    for (const { collection, id } of remainingReferences.filter(isRemoved)) {
        const record = await database.getRecord(collection, id);
        if (record) {
            records[collection] = [
                ...(records[collection] ?? []),
                { ...record, isRemoved: true },
            ];
            removedIds[collection] = removedIds[collection].filter(
                removedId => removedId !== id,
            );
        }
    }
    for (const { collection, id } of releasedReferences) {
        if ((await database.getRecord(collection, id))?.isRemoved) {
            removedIds[collection] = [...(removedIds[collection] ?? []), id];
        }
    }
    return { records, removedIds };
};
