import { useState } from "react";
import { v4 as createUuid } from "uuid";
import { sortItems } from "../Domain/outboxOrder";
import { useSession } from "./session";
import { useLocalQuery } from "./useLocalQuery";

const getLocalDraftId = (entity, id) => `${entity}-${id}`;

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
    const localDraft =
        (await database.getRecord("drafts", getLocalDraftId(entity, id))) ??
        null;
    if (!isNew && !currentRecord && !localDraft && refusedItems.length === 0) {
        return null;
    }
    // The view still applies a refused update, so a form that sends only changed fields would drop it.
    const serverRecord =
        currentRecord && refusedItems[0]?.op === "update"
            ? await database.getRecord(collection, currentRecord.id)
            : null;
    const record = serverRecord ?? currentRecord;
    return {
        record,
        // The form of a refused item shows the user `record`, which then becomes the base.
        baseUpdatedAt:
            localDraft && refusedItems.length === 0
                ? localDraft.baseUpdatedAt
                : (record?.updatedAt ?? null),
        isRestored: localDraft !== null,
        values: Object.assign(
            {},
            currentRecord,
            ...refusedItems.map(item => item.payload),
            localDraft?.values,
        ),
        refusedItems,
    };
};

const createEdit = (
    { drafts, outbox },
    { entity, id, record, baseUpdatedAt, isRestored, values, refusedItems },
) => {
    const [refusedItem = null, ...laterItems] = refusedItems;
    const isNew = !record || refusedItem?.op === "create";
    const localDraftId = getLocalDraftId(entity, id);
    const discardItems = items =>
        Promise.all(items.map(item => outbox.discardItem(item.id)));

    const saveEdit = async (payload, itemOptions) => {
        await outbox.enqueueItem({
            entity,
            entityId: id,
            op: isNew ? "create" : "update",
            payload: isNew ? payload : { ...payload, baseUpdatedAt },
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
        isRestored,
        saveEdit,
        discardRefusedEdit: () => discardItems(refusedItems),
        saveLocalDraft: draftValues =>
            drafts.upsertDraft({
                id: localDraftId,
                kind: entity,
                recordId: id,
                baseUpdatedAt,
                values: draftValues,
            }),
        deleteLocalDraft: () => drafts.deleteDraft(localDraftId),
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
 * - `values`: `record` overlaid with the input of its failed items, then with its local draft.
 * - `isRestored`: whether the record had a local draft when the form opened.
 * - `saveEdit(payload, itemOptions?)`: queues the change, which replaces the failed items.
 * - `discardRefusedEdit()`: removes the failed items.
 * - `saveLocalDraft(values)` and `deleteLocalDraft()`: store and remove unsaved input. The draft
 *   keeps `baseUpdatedAt`, so a change pulled before it is restored still conflicts.
 */
export const useRecordEdit = ({
    entity,
    collection,
    recordId,
    findRecord = (view, id) => view.getRecord(collection, id),
}) => {
    const { database, drafts, outbox } = useSession();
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
        select: base =>
            base && createEdit({ drafts, outbox }, { entity, id, ...base }),
        // Not read again: a pull that advanced `baseUpdatedAt` under the open form would hide a conflict.
        meta: { collections: [] },
    });
};
