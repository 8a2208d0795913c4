import { fetchPullPage } from "../../src/Api/sync";

/** Resolves the records of a full pull by collection. A test's organisation fits in one page. */
export const pullRecords = async client =>
    (await fetchPullPage(client, "")).records;
