import { MINUTE_MS } from "../Config/durations";

/** @typedef {import("./schema").components["schemas"]} Schemas */

/** @returns {Promise<Schemas["PullPage"]>} */
export const fetchPullPage = (client, since) =>
    client.sendRequest("GET", "/sync", {
        params: { query: { since } },
        expectedKey: "cursor",
        timeoutMs: MINUTE_MS,
    });

/** @returns {Promise<Schemas["ChangeSet"]>} */
export const postOutboxItem = (client, { id, entity, entityId, op, payload }) =>
    client.sendRequest("POST", "/outbox", {
        body: {
            id,
            entity,
            entityId,
            op,
            payload,
            sentAt: new Date().toISOString(),
        },
        expectedKey: "records",
    });
