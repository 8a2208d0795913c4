import { useStore } from "zustand";
import { listUnsubmittedDrafts } from "../Domain/drafts";
import { getOutboxEntity } from "../Domain/outboxEntities";
import {
    findBlockingItem,
    needsAttention,
    sortItems,
} from "../Domain/outboxOrder";
import { useSession } from "./session";
import { useLocalQuery, useLocalRecord } from "./useLocalQuery";

const getItemPhotos = (item, view) =>
    item.photoIds.map(id => view.getRecord("photos", id)).filter(Boolean);

export const useSyncStatus = selector =>
    useStore(useSession().syncStatus, selector);

/** Returns a function that resolves when a sync has ended, whatever its result. */
export const useRequestSync = () => useSession().syncEngine.requestSync;

/** `data` is the server time of the last completed pull, or null before the first. */
export const useLastSyncTime = () =>
    useLocalQuery({
        queryKey: ["syncState", "completedAt"],
        collections: ["syncState"],
        read: view => view.getRecord("syncState", "pull")?.completedAt,
    });

export const useHasCompletedPull = () =>
    useLocalQuery({
        queryKey: ["syncState", "hasCompletedPull"],
        collections: ["syncState"],
        read: view => Boolean(view.getRecord("syncState", "pull")?.completedAt),
    });

export const useUnsyncedCounts = () =>
    useLocalQuery({
        queryKey: ["outbox", "counts"],
        collections: ["outbox", "photos", "drafts"],
        read: view => {
            const items = view.getRecords("outbox");
            return {
                itemCount: items.length,
                failedCount: items.filter(item =>
                    needsAttention(item, getItemPhotos(item, view)),
                ).length,
                draftCount: listUnsubmittedDrafts(view).length,
            };
        },
    });

/** `data` has `{ item, description, photos, blockingTitle }` for each outbox item, in order. */
export const useOutboxEntries = () => {
    const { recordView } = useSession();
    const describeItem = async item => {
        const entity = getOutboxEntity(item);
        return entity.describeItem(
            item,
            await recordView.openView(entity.collections),
        );
    };
    return useLocalQuery({
        queryKey: ["outbox", "entries"],
        collections: ["outbox", "photos"],
        read: view => {
            const items = sortItems(view.getRecords("outbox"));
            const createEntry = async item => {
                const blockingItem = findBlockingItem(item, items);
                return {
                    item,
                    photos: getItemPhotos(item, view),
                    description: await describeItem(item),
                    blockingTitle:
                        blockingItem &&
                        (await describeItem(blockingItem)).title,
                };
            };
            return Promise.all(items.map(createEntry));
        },
    });
};

/** For a form that corrects the failed item `itemId`. `data` is null without `itemId`. */
export const useOutboxItem = itemId => useLocalRecord("outbox", itemId);

/** `data` is the outbox items of the record `entityId`, in order. */
export const useRecordOutboxItems = entityId =>
    useLocalQuery({
        queryKey: ["outbox", "byEntity", entityId],
        collections: ["outbox"],
        read: view =>
            sortItems(
                view
                    .getRecords("outbox")
                    .filter(item => item.entityId === entityId),
            ),
    });

export const useRetryItem = () => useSession().outbox.retryItem;

export const useDiscardItem = () => useSession().outbox.discardItem;

export const getSyncState = (view, entityId) => {
    const items = view.findRecords("outbox", "entityId", entityId);
    if (items.length === 0) {
        return null;
    }
    const hasFailed = item =>
        needsAttention(item, getItemPhotos(item, view)) ||
        findBlockingItem(
            item,
            [entityId, ...item.dependsOn].flatMap(id =>
                view.findRecords("outbox", "entityId", id),
            ),
        )?.state === "failed";
    return items.some(hasFailed) ? "failed" : "pending";
};

/** `data` is "pending", "failed", or null when the record `entityId` has no outbox item. */
export const useRecordSyncState = entityId =>
    useLocalQuery({
        queryKey: ["outbox", "syncState", entityId],
        collections: ["outbox", "photos"],
        read: view => getSyncState(view, entityId),
    });
