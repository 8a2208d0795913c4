/** @typedef {import("./schema").components["schemas"]} Schemas */

/** @returns {Promise<Schemas["NotificationPage"]>} */
export const fetchLatestNotifications = client =>
    client.sendRequest("GET", "/notifications", { expectedKey: "items" });

export const putPushToken = (client, pushToken) =>
    client.sendRequest("PUT", "/me/push-token", { body: { pushToken } });
