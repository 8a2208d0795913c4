import { sortBy } from "./arrays";

export const sortItems = items => sortBy(items, item => item.sequence);

/** A conflicted update keeps the user's input, but is no longer applied and blocks nothing. */
export const isConflicted = item =>
    item.state === "failed" &&
    item.op === "update" &&
    item.lastError.status === 409;

/** Returns whether `item` must not be sent before `earlierItem` is acknowledged. */
export const dependsOnItem = (item, earlierItem) =>
    earlierItem.sequence < item.sequence &&
    (earlierItem.entityId === item.entityId ||
        ((earlierItem.op === "create" || earlierItem.state === "pending") &&
            item.dependsOn.includes(earlierItem.entityId)));

export const findBlockingItem = (item, items) =>
    items.find(other => dependsOnItem(item, other) && !isConflicted(other));

/** Returns whether the item cannot be sent until the user acts. `photos` are its photo records. */
export const needsAttention = (item, photos) =>
    item.state === "failed" ||
    photos.some(photo => photo.uploadState === "failed");
