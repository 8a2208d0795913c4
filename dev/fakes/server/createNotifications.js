import { buildNotification } from "../../testing/buildNotification";

/**
 * Notifies each active user in `recipientIds` once, except `actorId`. `content` has `kind`,
 * `refType`, `refId`, `title` and `body`.
 */
export const createNotifications = (
    database,
    { actorId, recipientIds, ...content },
) => {
    const planDate =
        database.getRecord("beatPlans", content.refId)?.date ?? null;
    const notifications = [...new Set(recipientIds)]
        .filter(
            userId =>
                userId !== actorId &&
                database.getRecord("users", userId)?.active,
        )
        .map(userId => buildNotification({ planDate, ...content, userId }));
    database.writeChanges({ records: { notifications } });
};
