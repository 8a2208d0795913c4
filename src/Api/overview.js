/** @returns {Promise<import("./schema").components["schemas"]["Overview"]>} */
export const fetchOverview = client =>
    client.sendRequest("GET", "/overview", {
        expectedKey: "oldestRejectedAudits",
    });
