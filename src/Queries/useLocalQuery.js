import { useQuery } from "@tanstack/react-query";
import { useSession } from "./session";

/**
 * Reads the phone's records, with queued changes applied, and reads again when one of `collections`
 * changes. `read(view)` uses the synchronous `view.getRecord(collection, id)` and
 * `view.getRecords(collection)`; an undefined result becomes null.
 */
export const useLocalQuery = ({
    queryKey,
    collections,
    read,
    serverRecords,
    ...options
}) => {
    const { recordView } = useSession();
    return useQuery({
        queryKey: ["local", ...queryKey],
        queryFn: async () =>
            (await read(
                await recordView.openView(collections, serverRecords),
            )) ?? null,
        meta: { collections },
        staleTime: Infinity,
        // An unused result is not kept current, so a later screen must not start from it.
        gcTime: 0,
        ...options,
    });
};

/** Reads one record; `data` is null when the phone does not have it. */
export const useLocalRecord = (collection, id) =>
    useLocalQuery({
        queryKey: [collection, "record", id],
        collections: [collection],
        read: view => view.getRecord(collection, id),
    });
