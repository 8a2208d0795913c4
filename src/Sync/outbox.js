import { v4 as createUuid } from "uuid";
import { AppError } from "../Domain/AppError";
import { getOutboxEntity } from "../Domain/outboxEntities";
import {
    dependsOnItem,
    isConflicted,
    needsAttention,
} from "../Domain/outboxOrder";
import { QUEUED_UPLOAD } from "./photoUploader";
import { resolveReferences } from "./references";

const DEPENDENCY_ERROR = {
    code: "dependency_discarded",
    message: "The create that this item depends on was discarded.",
};

// A double tap queues the same submission or create twice.
const isDuplicate = (item, other) =>
    (item.draftId !== null && item.draftId === other.draftId) ||
    (item.op === "create" &&
        other.op === "create" &&
        item.entity === other.entity &&
        item.entityId === other.entityId);

/** The user's side of the outbox. `outboxSender.js` sends the items. */
export const createOutbox = ({
    database,
    userId,
    photoUploader,
    requestSync,
}) => {
    // Items that the user discarded or corrected. Any other absent item was acknowledged.
    const removedItemIds = new Set();

    /** Resolves the item, and rejects if the server has it or may still receive it. */
    const getFailedItem = async itemId => {
        const item = await database.getRecord("outbox", itemId);
        if (
            !item ||
            !needsAttention(
                item,
                await database.getRecordsByIds("photos", item.photoIds),
            )
        ) {
            throw new AppError(
                "item_in_progress",
                `Outbox item ${itemId} has not failed.`,
            );
        }
        return item;
    };

    const listRequeuedPhotos = async photoIds =>
        (await database.getRecordsByIds("photos", photoIds))
            .filter(photo => photo.uploadState === "failed")
            .map(photo => ({ ...photo, ...QUEUED_UPLOAD }));

    const createItem = ({ entity, op, entityId, payload, ...options }) => ({
        id: createUuid(),
        entity,
        op,
        entityId,
        payload,
        userId,
        createdAt: new Date().toISOString(),
        dependsOn: options.dependsOn ?? [],
        photoIds: options.photoIds ?? [],
        draftId: options.draftId ?? null,
        references: [
            {
                collection: getOutboxEntity({ entity, op }).collections[0],
                id: entityId,
            },
            ...(options.references ?? []),
        ],
        state: "pending",
        attempts: 0,
        lastError: null,
    });

    /**
     * Resolves once the item is stored on the phone. `input` has `entity`, `op`, `entityId` and
     * `payload`, and optionally:
     *
     * - `dependsOn`: IDs of records whose creates and pending updates must be sent first.
     * - `photoIds`: photos that must be uploaded first. Failed ones get new attempts.
     * - `references`: `{ collection, id }` of records to keep on the phone while the item exists.
     * - `draftId`: the draft that the item submits. It is deleted with the acknowledgement.
     * - `replacedItemId`: the failed item that this one corrects.
     */
    const enqueueItem = async ({ replacedItemId, ...input }) => {
        const item = createItem(input);
        await database.updateRecords(async () => {
            const items = await database.getRecords("outbox");
            // A failed photo can upload, and release its item, while the correction form is open.
            const replacedItem =
                replacedItemId && !removedItemIds.has(replacedItemId)
                    ? await getFailedItem(replacedItemId)
                    : null;
            if (
                items.some(
                    other => other !== replacedItem && isDuplicate(item, other),
                )
            ) {
                return {};
            }
            // A conflicted item's `sequence` is not reused: it did not block later items.
            const sequence =
                replacedItem && !isConflicted(replacedItem)
                    ? replacedItem.sequence
                    : Math.max(0, ...items.map(other => other.sequence)) + 1;
            return resolveReferences(database, {
                records: {
                    photos: await listRequeuedPhotos(item.photoIds),
                    outbox: [{ ...item, sequence }],
                },
                removedIds: { outbox: replacedItem ? [replacedItem.id] : [] },
            });
        });
        removedItemIds.add(replacedItemId);
        requestSync();
    };

    const retryItem = async item => {
        await photoUploader.requeuePhotos(photo =>
            item.photoIds.includes(photo.id),
        );
        await database.patchRecords("outbox", [item.id], {
            state: "pending",
            lastError: null,
        });
        requestSync();
    };

    /** Removes an item that the server has not accepted. Its draft becomes editable again. */
    const discardItem = async itemId => {
        await database.updateRecords(async () => {
            const item = await getFailedItem(itemId);
            const failedDependants = (await database.getRecords("outbox"))
                .filter(
                    other => item.op === "create" && dependsOnItem(other, item),
                )
                .map(other => ({
                    ...other,
                    state: "failed",
                    lastError: DEPENDENCY_ERROR,
                }));
            return resolveReferences(database, {
                records: { outbox: failedDependants },
                removedIds: { outbox: [itemId] },
            });
        });
        removedItemIds.add(itemId);
        requestSync();
    };

    return { enqueueItem, retryItem, discardItem };
};
