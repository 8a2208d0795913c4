import { sortBy } from "../../../src/Domain/arrays";
import { createEmptyResponse } from "./createEmptyResponse";
import { selectPage } from "./selectPage";

const listNotifications = ({ query, state, user }) => {
    const notifications = sortBy(
        state.database
            .getRecords("notifications")
            .filter(({ userId }) => userId === user.id),
        ({ createdAt }) => createdAt,
        { descending: true },
    );
    return selectPage(notifications, query);
};

const storePushToken = async ({ request, state, user }) => {
    state.pushTokensByUserId.set(user.id, (await request.json()).pushToken);
    return createEmptyResponse();
};

export const NOTIFICATION_ROUTES = [
    {
        method: "GET",
        pattern: /^\/notifications$/,
        handleRequest: listNotifications,
    },
    {
        method: "PUT",
        pattern: /^\/me\/push-token$/,
        handleRequest: storePushToken,
    },
];
