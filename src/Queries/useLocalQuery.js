import { hashKey, useQuery } from "@tanstack/react-query";
import isDeepEqual from "fast-deep-equal/es6";
import { useMemo } from "react";
import { useEnabledWhileFocused } from "./screenFocus";
import { useSession } from "./session";

// The default copies every record whose index has changed. Unchanged records keep their identity anyway.
const keepEqualResult = (previousResult, result) =>
    isDeepEqual(previousResult, result) ? previousResult : result;

/**
 * Reads the phone's records, with queued changes applied, and reads again when one of `collections`
 * changes. `read(view)` receives the view of `recordView.openView`; an undefined result becomes null.
 */
export const useLocalQuery = ({
    queryKey,
    collections,
    read,
    serverRecords,
    enabled,
    ...options
}) => {
    const { queryClient, recordView } = useSession();
    const localKey = ["local", ...queryKey];
    const queryHash = hashKey(localKey);
    // A covered screen can hold an outdated result, which a form must not take its initial values from.
    const startsInvalidated = useMemo(
        () => queryClient.getQueryCache().get(queryHash)?.state.isInvalidated,
        [queryClient, queryHash],
    );
    const query = useQuery({
        queryKey: localKey,
        queryFn: async () =>
            (await read(
                await recordView.openView(collections, serverRecords),
            )) ?? null,
        meta: { collections },
        staleTime: Infinity,
        // An unused result is not kept current, so a later screen must not start from it.
        gcTime: 0,
        enabled: useEnabledWhileFocused(enabled),
        structuralSharing: keepEqualResult,
        ...options,
    });
    return startsInvalidated && !query.isFetchedAfterMount
        ? {
              data: undefined,
              error: null,
              isPending: true,
              refetch: query.refetch,
          }
        : query;
};

/** Reads one record; `data` is null when the phone does not have it. */
export const useLocalRecord = (collection, id) =>
    useLocalQuery({
        queryKey: [collection, "record", id],
        collections: [collection],
        read: view => view.getRecord(collection, id),
    });
