import { sortBy } from "../../../src/Domain/arrays";
import { buildNotification } from "../../testing/buildNotification";
import { selectPage } from "./selectPage";


/** Alerts each active user in `recipientIds` once, except `actorId`. `content` has `kind`, `refType`, `refId`, `title` and `body`. */
export const createNotifications = (database, { actorId, recipientIds, ...content }) => {
    const planDate = database.getRecord("beatPlans", content.refId)?.date ?? null;
    const notifications = [...new Set(recipientIds)]
        .filter(userId => userId !== actorId && database.getRecord("users", userId)?.active)
        .map(userId => buildNotification({ planDate, ...content, userId }));
    database.writeChanges({ records: { notifications } });
};

const listNotifications = ({ query, state, user }) => {
    const notifications = sortBy(
        state.database.getRecords("notifications").filter(({ userId }) => userId === user.id),
        ({ createdAt }) => createdAt,
        { descending: true },
    );
    return selectPage(notifications, query);
};

const storePushToken = async ({ request, state, user }) => {
    state.pushTokensByUserId.set(user.id, (await request.json()).pushToken);
    return new Response(null, { status: 204 });
};

export const NOTIFICATION_ROUTES = [
    { method: "GET", pattern: /^\/notifications$/, handleRequest: listNotifications },
    { method: "PUT", pattern: /^\/me\/push-token$/, handleRequest: storePushToken },
];
