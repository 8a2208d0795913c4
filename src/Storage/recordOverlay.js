/** `overlay` maps a collection to its changed records by ID; `undefined` marks a removal. */
export const createView = (storedCollections, fieldIndexes, overlay) => {
    const getStoredRecords = collection => {
        if (!storedCollections.has(collection)) {
            throw new Error(
                `The collection "${collection}" is not listed in \`collections\`.`,
            );
        }
        return storedCollections.get(collection);
    };
    /** Returns `storedRecords` of `collection` with its overlay. */
    const applyOverlay = (collection, storedRecords) => {
        const changedRecords = overlay.get(collection);
        const records = changedRecords
            ? [
                  ...storedRecords.filter(({ id }) => !changedRecords.has(id)),
                  ...changedRecords.values(),
              ]
            : storedRecords;
        return records.filter(record => record && !record.isRemoved);
    };
    return {
        getRecord: (collection, id) =>
            overlay.get(collection)?.has(id)
                ? overlay.get(collection).get(id)
                : getStoredRecords(collection).get(id),
        getRecords: collection =>
            applyOverlay(collection, [
                ...getStoredRecords(collection).values(),
            ]),
        findRecords: (collection, fieldName, value) => {
            const storedRecords = getStoredRecords(collection);
            const ids = fieldIndexes.getCandidateIds({
                collection,
                fieldName,
                value,
                storedRecords,
            });
            const candidates = [...ids]
                .map(id => storedRecords.get(id))
                .filter(Boolean);
            return applyOverlay(collection, candidates).filter(
                record => record[fieldName] === value,
            );
        },
    };
};

export const addToOverlay = (overlay, { records = {}, removedIds = {} }) => {
    const setRecord = (collection, id, record) =>
        overlay.set(
            collection,
            (overlay.get(collection) ?? new Map()).set(id, record),
        );
    for (const [collection, changedRecords] of Object.entries(records)) {
        changedRecords.forEach(record =>
            setRecord(collection, record.id, record),
        );
    }
    for (const [collection, ids] of Object.entries(removedIds)) {
        ids.forEach(id => setRecord(collection, id, undefined));
    }
};
