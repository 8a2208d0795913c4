import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { SECOND_MS } from "../Config/durations";
import { useEnabledWhileFocused } from "./screenFocus";
import { useSession } from "./session";
import { useLocalQuery, useLocalRecord } from "./useLocalQuery";

const SNAPSHOT_STALE_TIME_MS = 30 * SECOND_MS;

/** Reads from the server with `fetchData(client)`, and again after each pull while it is stale. */
export const useServerQuery = ({
    queryKey,
    fetchData,
    enabled,
    ...options
}) => {
    const { client } = useSession();
    return useQuery({
        queryKey: ["server", ...queryKey],
        queryFn: () => fetchData(client),
        enabled: useEnabledWhileFocused(enabled),
        ...options,
    });
};

const joinPages = data => data.pages.flatMap(page => page.items);

/** Pages through `fetchPage(client, cursor)`, which resolves `{ items, nextCursor }`. `data` is the items. */
export const usePagedQuery = ({ queryKey, fetchPage, enabled, ...options }) => {
    const { client } = useSession();
    return useInfiniteQuery({
        queryKey: ["server", ...queryKey],
        queryFn: ({ pageParam }) => fetchPage(client, pageParam),
        initialPageParam: undefined,
        getNextPageParam: page => page.nextCursor,
        select: joinPages,
        enabled: useEnabledWhileFocused(enabled),
        ...options,
    });
};

/**
 * A server read whose last result is kept on the phone as the snapshot `snapshotId`. With a
 * snapshot, a failed request leaves `data` and `fetchedAt` set beside `error`.
 */
export const useSnapshotQuery = ({ snapshotId, fetchData, ...options }) => {
    const { database } = useSession();
    const storedQuery = useLocalRecord("snapshots", snapshotId);
    const serverQuery = useServerQuery({
        queryKey: ["snapshots", snapshotId],
        fetchData: async client => {
            const snapshot = {
                id: snapshotId,
                data: await fetchData(client),
                fetchedAt: new Date().toISOString(),
            };
            // A full disk must not hide a result that has arrived.
            await database.putRecord("snapshots", snapshot).catch(() => {});
            return snapshot;
        },
        staleTime: SNAPSHOT_STALE_TIME_MS,
        gcTime: 0,
        ...options,
    });
    const snapshot = serverQuery.data ?? storedQuery.data;
    return {
        data: snapshot?.data,
        fetchedAt: snapshot?.fetchedAt,
        error: storedQuery.isPending ? null : serverQuery.error,
        refetch: serverQuery.refetch,
    };
};

/**
 * Reads a record from the phone, or with `fetchRecord(client, id)` when it is outside the working
 * set. Queued changes are applied either way.
 */
export const useRecordQuery = ({ collection, id, fetchRecord }) => {
    const localQuery = useLocalRecord(collection, id);
    const isRemote =
        localQuery.data === null || Boolean(localQuery.data?.isRemoved);
    const serverQuery = useServerQuery({
        queryKey: [collection, "record", id],
        fetchData: client => fetchRecord(client, id),
        enabled: isRemote,
        gcTime: 0,
    });
    const serverRecord = isRemote ? serverQuery.data : undefined;
    const remoteQuery = useLocalQuery({
        queryKey: [collection, "remoteRecord", id, serverRecord?.updatedAt],
        collections: [collection],
        serverRecords: { [collection]: [serverRecord] },
        read: view => view.getRecord(collection, id),
        enabled: Boolean(serverRecord),
    });
    const data =
        (serverRecord ? (remoteQuery.data ?? serverRecord) : localQuery.data) ??
        undefined;
    const sourceQuery = isRemote ? serverQuery : localQuery;
    return { data, error: sourceQuery.error, refetch: sourceQuery.refetch };
};
