import { useState } from "react";
import { v4 as createUuid } from "uuid";
import { sortItems } from "../Domain/outboxOrder";
import { useSession } from "./session";
import { useLocalQuery } from "./useLocalQuery";

const readEditBase = async (
    view,
    database,
    { entity, collection, id, isNew, findRecord },
) => {
    const currentRecord = findRecord(view, id) ?? null;
    const refusedItems = sortItems(view.getRecords("outbox")).filter(
        item =>
            item.entity === entity &&
            item.entityId === id &&
            item.state === "failed",
    );
    if (!isNew && !currentRecord && refusedItems.length === 0) {
        return null;
    }
    // The view still applies a refused update, so a form that sends only changed fields would drop it.
    const serverRecord =
        currentRecord && refusedItems[0]?.op === "update"
            ? await database.getRecord(collection, currentRecord.id)
            : null;
    return {
        record: serverRecord ?? currentRecord,
        values: Object.assign(
            {},
            currentRecord,
            ...refusedItems.map(item => item.payload),
        ),
        refusedItems,
    };
};

const createEdit = (outbox, { entity, id, record, values, refusedItems }) => {
    const [refusedItem = null, ...laterItems] = refusedItems;
    const isNew = !record || refusedItem?.op === "create";
    const discardItems = items =>
        Promise.all(items.map(item => outbox.discardItem(item.id)));

    const saveEdit = async (payload, itemOptions) => {
        await outbox.enqueueItem({
            entity,
            entityId: id,
            op: isNew ? "create" : "update",
            payload: isNew
                ? payload
                : { ...payload, baseUpdatedAt: record.updatedAt ?? null },
            replacedItemId: refusedItem?.id,
            ...itemOptions,
        });
        await discardItems(laterItems);
    };

    return {
        id,
        isNew,
        record,
        values,
        refusedItem,
        saveEdit,
        discardRefusedEdit: () => discardItems(refusedItems),
    };
};

/**
 * Opens the record `recordId`, or a new one without it, for a form whose outbox items are `entity`.
 * `findRecord(view, id)` replaces the lookup where `recordId` names a group of records.
 * `data` has:
 *
 * - `id`, and `isNew`: whether saving creates the record.
 * - `record`: the record when the form opened, without its refused updates, or null.
 * - `refusedItem`: the record's failed or conflicted item, or null.
 * - `values`: `record` overlaid with the input of its failed items.
 * - `saveEdit(payload, itemOptions?)`: queues the change, which replaces the failed items.
 * - `discardRefusedEdit()`: removes the failed items.
 */
export const useRecordEdit = ({
    entity,
    collection,
    recordId,
    findRecord = (view, id) => view.getRecord(collection, id),
}) => {
    const { database, outbox } = useSession();
    const [formId] = useState(createUuid);
    const id = recordId ?? formId;
    return useLocalQuery({
        queryKey: [collection, "edit", id, formId],
        collections: [collection, "outbox"],
        read: view =>
            readEditBase(view, database, {
                entity,
                collection,
                id,
                isNew: !recordId,
                findRecord,
            }),
        select: base => base && createEdit(outbox, { entity, id, ...base }),
        // Not read again: a pull that advanced `baseUpdatedAt` under the open form would hide a conflict.
        meta: { collections: [] },
    });
};
