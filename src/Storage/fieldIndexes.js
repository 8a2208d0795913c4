const addToIndex = ({ fieldName, idsByValue }, record) => {
    const value = record[fieldName];
    if (!idsByValue.has(value)) {
        idsByValue.set(value, new Set());
    }
    idsByValue.get(value).add(record.id);
};

/** In-memory indexes of stored records. Each is built on first use, and then follows the writes to `database`. */
export const createFieldIndexes = database => {
    const indexes = [];

    database.subscribe(entries => {
        for (const index of indexes) {
            entries
                .filter(
                    ({ collection, record }) =>
                        record && collection === index.collection,
                )
                .forEach(({ record }) => addToIndex(index, record));
        }
    });

    const buildIndex = (collection, fieldName, storedRecords) => {
        const index = { collection, fieldName, idsByValue: new Map() };
        storedRecords.forEach(record => addToIndex(index, record));
        indexes.push(index);
        return index;
    };

    return {
        /** Returns the IDs of the records whose field has or had `value`, so the caller checks each record. */
        getCandidateIds: ({ collection, fieldName, value, storedRecords }) => {
            const index =
                indexes.find(
                    other =>
                        other.collection === collection &&
                        other.fieldName === fieldName,
                ) ?? buildIndex(collection, fieldName, storedRecords);
            return index.idsByValue.get(value) ?? [];
        },
    };
};
