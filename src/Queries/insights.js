import { hashKey } from "@tanstack/react-query";
import { downloadFile } from "../Api/downloadFile";
import {
    describeExportDownload,
    fetchInsightPage,
    fetchInsightSummary,
} from "../Api/insights";
import { MINUTE_MS } from "../Config/durations";
import { getCalendarDate } from "../Domain/dates";
import { DEFAULT_FILTERS } from "../Domain/insights/filters";
import { useServices } from "../Services/ServicesContext";
import { useSession } from "./session";
import { usePagedQuery, useSnapshotQuery } from "./useServerQuery";

const PREVIEW_ROW_COUNTS = {
    stores: 3,
    questions: 3,
    categories: 5,
    auditors: 3,
    "unaudited-stores": 3,
};
// Home is always mounted, so a shorter time would repeat the aggregate after most pulls.
const HOME_STALE_TIME_MS = 2 * MINUTE_MS;

const fetchInsights = async (client, filters) => {
    const fetchRankingEntry = async ([name, limit]) => [
        name,
        await fetchInsightPage(client, name, { ...filters, limit }),
    ];
    const [summary, ...rankingEntries] = await Promise.all([
        fetchInsightSummary(client, filters),
        ...Object.entries(PREVIEW_ROW_COUNTS).map(fetchRankingEntry),
    ]);
    return { ...summary, rankings: Object.fromEntries(rankingEntries) };
};

/** `data` is the summary, with the first rows of each ranking. It stays available offline. */
export const useInsights = (filters, { enabled }) =>
    useSnapshotQuery({
        snapshotId: hashKey(["insights", filters]),
        fetchData: client => fetchInsights(client, filters),
        enabled,
    });

/** `data` is the score totals of the default period. */
export const useDefaultScoreTotals = () =>
    useSnapshotQuery({
        snapshotId: "insightScoreTotals",
        fetchData: async client =>
            (await fetchInsightSummary(client, DEFAULT_FILTERS)).scores,
        staleTime: HOME_STALE_TIME_MS,
    });

export const useInsightList = (listName, filters) =>
    usePagedQuery({
        queryKey: ["insights", listName, filters],
        fetchPage: (client, cursor) =>
            fetchInsightPage(client, listName, { ...filters, cursor }),
    });

/** Returns `shareExport(exportName, filters)`, which downloads a CSV file and opens the share sheet. */
export const useShareExport = () => {
    const { files, share } = useServices();
    const { client } = useSession();

    return async (exportName, filters) => {
        const fileName = `aislemark-${exportName}-${getCalendarDate(Date.now())}.csv`;
        const uri = await downloadFile(files, {
            ...describeExportDownload(client, exportName, filters),
            fileName,
            isShared: true,
        });
        await share.shareFile({
            uri,
            mimeType: "text/csv",
            title: `Aislemark ${exportName}`,
        });
    };
};
