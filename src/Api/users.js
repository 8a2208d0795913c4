/** @returns {Promise<import("./schema").components["schemas"]["UserSyncTimes"]>} */
export const fetchUserSyncTimes = client =>
    client.sendRequest("GET", "/users/sync-times", {
        expectedKey: "syncTimesByUserId",
    });
