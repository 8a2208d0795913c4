/** The fake server's records. It is also the `view` that `Domain`'s outbox functions read. */
export const createFakeDatabase = () => {
    const rowsByKey = new Map();
    let revision = 0;
    let lastUpdateTime = 0;

    const writeRow = (collection, id, record) =>
        rowsByKey.set(`${collection}/${id}`, {
            collection,
            id,
            record,
            revision,
        });

    const getRecord = (collection, id) =>
        rowsByKey.get(`${collection}/${id}`)?.record;

    // A cancelled visit stays readable by ID, because work done offline may still arrive for it.
    const removeRow = (collection, id) =>
        writeRow(
            collection,
            id,
            collection === "visits"
                ? { ...getRecord(collection, id), isRemoved: true }
                : undefined,
        );

    const listRows = (sinceRevision = 0) =>
        [...rowsByKey.values()].filter(row => row.revision > sinceRevision);

    const getRecords = collection =>
        listRows()
            .filter(
                row =>
                    row.collection === collection &&
                    row.record &&
                    !row.record.isRemoved,
            )
            .map(row => row.record);

    return {
        getRevision: () => revision,
        /** Returns the `{ collection, id, record }` rows changed after `sinceRevision`. */
        listRows,
        getRecord,
        getRecords,
        findRecords: (collection, fieldName, value) =>
            getRecords(collection).filter(
                record => record[fieldName] === value,
            ),
        /** Applies a change set as one revision. */
        writeChanges: ({ records = {}, removedIds = {} }) => {
            revision += 1;
            // Strictly increasing, so that conflicts are detected under fake timers too.
            lastUpdateTime = Math.max(Date.now(), lastUpdateTime + 1);
            const updatedAt = new Date(lastUpdateTime).toISOString();
            for (const [collection, changedRecords] of Object.entries(
                records,
            )) {
                changedRecords.forEach(record =>
                    writeRow(collection, record.id, { ...record, updatedAt }),
                );
            }
            for (const [collection, ids] of Object.entries(removedIds)) {
                ids.forEach(id => removeRow(collection, id));
            }
        },
    };
};
