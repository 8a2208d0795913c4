import { createApiError, requireRecord } from "./apiErrors";

// Keyed by the stored record, so that the editor's ID is never sent to a phone.
const editorIdsByRecord = new WeakMap();

/** Refuses an update of a record that is absent, or that another user changed after `baseUpdatedAt`. */
export const checkEditConflict = ({ item, user, database }, collection) => {
    const record = requireRecord(database, collection, item.entityId);
    if (
        editorIdsByRecord.get(record) !== user.id &&
        record.updatedAt !== item.payload.baseUpdatedAt
    ) {
        throw createApiError(409, "edit_conflict");
    }
};

export const markRecordEdited = ({ item, user, database }, collection) =>
    editorIdsByRecord.set(
        database.getRecord(collection, item.entityId),
        user.id,
    );
