import { createEmitter } from "../Domain/createEmitter";
import { getOutboxEntity } from "../Domain/outboxEntities";
import { isConflicted, sortItems } from "../Domain/outboxOrder";

const getItemCollections = item => getOutboxEntity(item).collections;

/** `overlay` maps a collection to its changed records by ID; `undefined` marks a removal. */
const createView = (storedCollections, overlay) => {
    const getStoredRecords = collection => {
        if (!storedCollections.has(collection)) {
            throw new Error(
                `The collection "${collection}" is not listed in \`collections\`.`,
            );
        }
        return storedCollections.get(collection);
    };
    return {
        getRecord: (collection, id) =>
            overlay.get(collection)?.has(id)
                ? overlay.get(collection).get(id)
                : getStoredRecords(collection).get(id),
        getRecords: collection => {
            const storedRecords = [...getStoredRecords(collection).values()];
            const changedRecords = overlay.get(collection);
            const records = changedRecords
                ? [
                      ...storedRecords.filter(
                          ({ id }) => !changedRecords.has(id),
                      ),
                      ...changedRecords.values(),
                  ]
                : storedRecords;
            return records.filter(record => record && !record.isRemoved);
        },
    };
};

// A defect in one item's `applyItem` must not fail every screen. The item is still sent.
const getItemChanges = (item, view) => {
    try {
        return getOutboxEntity(item).applyItem(item, view);
    } catch (error) {
        console.error(`applyItem failed for ${item.entity}/${item.op}.`, error);
        return {};
    }
};

const addToOverlay = (overlay, { records = {}, removedIds = {} }) => {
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

/**
 * What screens read: the server's records with the queued outbox items applied. The result is never
 * stored, so a pull cannot overwrite an edit, and discarding an item restores the server's state.
 */
export const createRecordView = database => {
    const changeEmitter = createEmitter();
    let queuedCollections = new Set();
    let cachedOverlay = null;

    const loadCollections = async collections =>
        new Map(
            await Promise.all(
                [...collections].map(async name => [
                    name,
                    await database.loadCollection(name),
                ]),
            ),
        );

    const buildOverlay = async (serverRecords = {}) => {
        const items = sortItems([
            ...(await database.loadCollection("outbox")).values(),
        ]);
        queuedCollections = new Set(items.flatMap(getItemCollections));
        const overlay = new Map();
        addToOverlay(overlay, { records: serverRecords });
        const view = createView(
            await loadCollections(queuedCollections),
            overlay,
        );
        for (const item of items.filter(
            queuedItem => !isConflicted(queuedItem),
        )) {
            addToOverlay(overlay, getItemChanges(item, view));
        }
        return overlay;
    };

    const getOverlay = () => {
        cachedOverlay ??= buildOverlay().catch(error => {
            cachedOverlay = null;
            throw error;
        });
        return cachedOverlay;
    };

    database.subscribe(entries => {
        const changedCollections = [
            ...new Set(entries.map(entry => entry.collection)),
        ];
        entries
            .filter(entry => entry.collection === "outbox" && entry.record)
            .flatMap(entry => getItemCollections(entry.record))
            .forEach(collection => queuedCollections.add(collection));
        if (
            changedCollections.some(
                name => name === "outbox" || queuedCollections.has(name),
            )
        ) {
            cachedOverlay = null;
            changedCollections.push(...queuedCollections);
        }
        changeEmitter.emit(changedCollections);
    });

    return {
        /**
         * Resolves a view of `collections` with the synchronous `getRecord(collection, id)` and
         * `getRecords(collection)`. Only `getRecord` returns a record that is marked `isRemoved`.
         * `serverRecords`, by collection, are fetched records to read as if they were stored.
         */
        openView: async (collections, serverRecords) => {
            const storedCollections = await loadCollections(collections);
            const overlay = await (serverRecords
                ? buildOverlay(serverRecords)
                : getOverlay());
            return createView(storedCollections, overlay);
        },
        /** Calls `listener` with the names of the collections whose view may have changed. */
        subscribe: changeEmitter.subscribe,
    };
};
