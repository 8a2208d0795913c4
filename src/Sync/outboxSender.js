import { postOutboxItem } from "../Api/sync";
import { isRefusal, serialiseError } from "../Domain/AppError";
import { findBlockingItem, sortItems } from "../Domain/outboxOrder";
import { storeServerChanges } from "./storeServerChanges";

export const createOutboxSender = ({
    client,
    database,
    syncStatus,
    photoUploader,
}) => {
    const canSendItem = async item => {
        const photos = await database.getRecordsByIds("photos", item.photoIds);
        return (
            item.state === "pending" &&
            photos.every(photo => photo.uploadState === "uploaded") &&
            !findBlockingItem(item, await database.getRecords("outbox"))
        );
    };

    const recordAttempt = (item, error, state) =>
        database.patchRecords("outbox", [item.id], {
            state,
            attempts: item.attempts + 1,
            lastError: serialiseError(error),
        });

    // The later updates of the record are based on `item`, so they fail with it.
    const recordConflict = async (item, error) => {
        const itemIds = (await database.getRecords("outbox"))
            .filter(
                other =>
                    other.entityId === item.entityId && other.op === "update",
            )
            .filter(
                other =>
                    other.state === "pending" &&
                    other.sequence >= item.sequence,
            )
            .map(other => other.id);
        await database.patchRecords("outbox", itemIds, {
            state: "failed",
            lastError: serialiseError(error),
        });
        await storeServerChanges(database, error.details ?? {});
    };

    // The server deletes photos that stay unattached, and a restore can lose them.
    const recordUnknownPhotos = async (item, error) => {
        const isRepeated = item.lastError?.code === "unknown_photo";
        const hasLocalPhotos = error.details.photoIds.every(id =>
            database.hasRecord("photos", id),
        );
        await database.patchRecords("photos", error.details.photoIds, {
            uploadState: "local",
            attempts: 0,
        });
        await recordAttempt(
            item,
            error,
            hasLocalPhotos && !isRepeated ? "pending" : "failed",
        );
        await photoUploader.startUploads();
    };

    const recordRefusal = (item, error) => {
        if (error.code === "unknown_photo") {
            return recordUnknownPhotos(item, error);
        }
        const isConflict = error.status === 409 && item.op === "update";
        return isConflict
            ? recordConflict(item, error)
            : recordAttempt(item, error, "failed");
    };

    // The item is never removed before its records are stored, so a crash only causes a replay.
    const acknowledgeItem = (item, { records, removedIds }) =>
        storeServerChanges(database, {
            records,
            removedIds: {
                drafts: item.draftId ? [item.draftId] : [],
                outbox: [item.id],
                ...removedIds,
            },
        });

    /** Resolves the error that left `item` pending, or null. */
    const sendItem = async item => {
        syncStatus.setState({ sendingItemId: item.id });
        try {
            await acknowledgeItem(item, await postOutboxItem(client, item));
            return null;
        } catch (error) {
            if (isRefusal(error)) {
                await recordRefusal(item, error);
                return null;
            }
            await recordAttempt(item, error, "pending");
            return error;
        } finally {
            syncStatus.setState({ sendingItemId: null });
        }
    };

    /** Tries each sendable item once, in order, and resolves whether one needs a retry. */
    const sendItems = async () => {
        let needsRetry = false;
        for (const { id } of sortItems(await database.getRecords("outbox"))) {
            const item = await database.getRecord("outbox", id);
            const error =
                item && (await canSendItem(item)) ? await sendItem(item) : null;
            needsRetry ||= error !== null;
            // Any other failure may be specific to this item, and must not block later items.
            if (error?.code === "network_error") {
                break;
            }
        }
        return needsRetry;
    };

    return { sendItems };
};
