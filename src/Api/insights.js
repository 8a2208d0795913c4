import { createQuerySerializer } from "openapi-fetch";

/** @typedef {import("./schema").components["schemas"]} Schemas */

const serialiseQuery = createQuerySerializer();

/** @returns {Promise<Schemas["InsightSummary"]>} */
export const fetchInsightSummary = (client, query) =>
    client.sendRequest("GET", "/insights/summary", {
        params: { query },
        expectedKey: "scores",
    });

/** Resolves one page of the list route `/insights/<listName>`. */
export const fetchInsightPage = (client, listName, query) =>
    client.sendRequest("GET", `/insights/${listName}`, {
        params: { query },
        expectedKey: "items",
    });

/** `exportName` is "audits", "findings" or "tickets". */
export const describeExportDownload = (client, exportName, query) =>
    client.describeDownload(`/exports/${exportName}?${serialiseQuery(query)}`);
