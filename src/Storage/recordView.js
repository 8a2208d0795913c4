import { createEmitter } from "../Domain/createEmitter";
import { getOutboxEntity } from "../Domain/outboxEntities";
import { isConflicted, sortItems } from "../Domain/outboxOrder";
import { createFieldIndexes } from "./fieldIndexes";
import { addToOverlay, createView } from "./recordOverlay";

const getItemCollections = item => getOutboxEntity(item).collections;

// A defect in one item's `applyItem` must not fail every screen. The item is still sent.
const getItemChanges = (item, view) => {
    try {
        return getOutboxEntity(item).applyItem(item, view);
    } catch (error) {
        console.error(`applyItem failed for ${item.entity}/${item.op}.`, error);
        return {};
    }
};

const createInitialResult = serverRecords => {
    const overlay = new Map();
    addToOverlay(overlay, { records: serverRecords });
    return { items: [], overlay };
};

// A failed attempt that leaves an item pending changes only its `attempts` and `lastError`.
const hasSameEffect = (item, other) =>
    item === other ||
    (item.id === other?.id &&
        item.payload === other.payload &&
        [item, other].every(({ state }) => state === "pending"));

/**
 * What screens read: the server's records with the queued outbox items applied. The result is never
 * stored, so a pull cannot overwrite an edit, and discarding an item restores the server's state.
 */
export const createRecordView = database => {
    const changeEmitter = createEmitter();
    const fieldIndexes = createFieldIndexes(database);
    let queuedCollections = new Set();
    let queuedItems = [];
    let cachedResult = null;
    let hasOutboxChanged = false;

    const loadCollections = async collections =>
        new Map(
            await Promise.all(
                [...collections].map(async name => [
                    name,
                    await database.loadCollection(name),
                ]),
            ),
        );

    /**
     * Resolves `{ items, overlay }`. If the outbox starts with the items of `previousResult`, only
     * later ones are applied.
     */
    const applyOutbox = async previousResult => {
        const items = sortItems(await database.getRecords("outbox"));
        queuedItems = items;
        queuedCollections = new Set(items.flatMap(getItemCollections));
        const { items: appliedItems, overlay } = previousResult?.items.every(
            (item, index) => hasSameEffect(item, items[index]),
        )
            ? previousResult
            : createInitialResult();
        const view = createView(
            await loadCollections(queuedCollections),
            fieldIndexes,
            overlay,
        );
        for (const item of items
            .slice(appliedItems.length)
            .filter(queuedItem => !isConflicted(queuedItem))) {
            addToOverlay(overlay, getItemChanges(item, view));
        }
        return { items, overlay };
    };

    const getCachedResult = () => {
        if (!cachedResult || hasOutboxChanged) {
            hasOutboxChanged = false;
            cachedResult = Promise.resolve(cachedResult)
                .then(applyOutbox)
                .catch(error => {
                    cachedResult = null;
                    throw error;
                });
        }
        return cachedResult;
    };

    database.subscribe(entries => {
        const changedCollections = [
            ...new Set(entries.map(entry => entry.collection)),
        ];
        entries
            .filter(entry => entry.collection === "outbox" && entry.record)
            .flatMap(entry => getItemCollections(entry.record))
            .forEach(collection => queuedCollections.add(collection));
        const changesOutbox = entries.some(
            ({ collection, record }) =>
                collection === "outbox" &&
                !queuedItems.some(item => hasSameEffect(item, record)),
        );
        const changesQueuedCollection = changedCollections.some(name =>
            queuedCollections.has(name),
        );
        hasOutboxChanged ||= changesOutbox;
        if (changesQueuedCollection) {
            cachedResult = null;
        }
        if (changesOutbox || changesQueuedCollection) {
            changedCollections.push(...queuedCollections);
        }
        changeEmitter.emit(changedCollections);
    });

    return {
        /**
         * Resolves a view of `collections` with the synchronous `getRecord(collection, id)`,
         * `getRecords(collection)` and, through an index, `findRecords(collection, fieldName, value)`.
         * Only `getRecord` returns a record that is marked `isRemoved`.
         * `serverRecords`, by collection, are fetched records to read as if they were stored.
         */
        openView: async (collections, serverRecords) => {
            const storedCollections = await loadCollections(collections);
            const { overlay } = await (serverRecords
                ? applyOutbox(createInitialResult(serverRecords))
                : getCachedResult());
            return createView(storedCollections, fieldIndexes, overlay);
        },
        /** Calls `listener` with the names of the collections whose view may have changed. */
        subscribe: changeEmitter.subscribe,
    };
};
