import { useMemo } from "react";
import { fetchStoreHistories } from "../Api/storeHistory";
import {
    getHistorySnapshotId,
    mergeStoreHistories,
    readStoreRecords,
} from "../Domain/visits/storeHistory";
import { useLocalQuery } from "./useLocalQuery";
import { useSnapshotQuery } from "./useServerQuery";

/**
 * `data` is `{ audits, tickets }`: the store's recent audits and unresolved tickets, newest first.
 * It merges the server's summaries of `fetchedAt` with the phone's records and queued changes.
 * Until `fetchedAt` is set, it has only the phone's records.
 */
export const useStoreHistory = storeId => {
    const { data: serverHistory, ...snapshotState } = useSnapshotQuery({
        snapshotId: getHistorySnapshotId(storeId),
        fetchData: async client => {
            const [history] = await fetchStoreHistories(client, [storeId]);
            return history;
        },
        enabled: Boolean(storeId),
    });
    const { data: localHistory } = useLocalQuery({
        queryKey: ["storeHistory", storeId],
        collections: ["audits", "tickets"],
        read: view => readStoreRecords(view, storeId),
    });
    const data = useMemo(
        () =>
            localHistory &&
            mergeStoreHistories([serverHistory, localHistory].filter(Boolean)),
        [serverHistory, localHistory],
    );
    return { data, ...snapshotState };
};
