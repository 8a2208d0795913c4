import { MINUTE_MS } from "../Config/durations";

// A 20 MB file takes this long at about 550 kbit/s.
const UPLOAD_TIMEOUT_MS = 5 * MINUTE_MS;

const postFile = (
    client,
    path,
    { filePart, sheetName, encoding, mapping = {} },
) => {
    const body = new FormData();
    body.append("mapping", JSON.stringify(mapping));
    if (sheetName) {
        body.append("sheetName", sheetName);
    }
    if (encoding) {
        body.append("encoding", encoding);
    }
    body.append("file", filePart);
    return client.sendRequest("POST", path, {
        body,
        expectedKey: "rejections",
        timeoutMs: UPLOAD_TIMEOUT_MS,
    });
};

/** @returns {Promise<import("./schema").components["schemas"]["StoreImportPreview"]>} */
export const fetchImportPreview = (client, request) =>
    postFile(client, "/store-imports/preview", request);

/** @returns {Promise<import("./schema").components["schemas"]["StoreImportResult"]>} */
export const postStoreImport = (client, request) =>
    postFile(client, "/store-imports", request);
