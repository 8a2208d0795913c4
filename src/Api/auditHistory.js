/** @returns {Promise<import("./schema").components["schemas"]["AuditHistoryPage"]>} */
export const fetchAuditHistory = (client, query) =>
    client.sendRequest("GET", "/audits", {
        params: { query },
        expectedKey: "items",
    });
