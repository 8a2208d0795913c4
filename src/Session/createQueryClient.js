import { QueryClient } from "@tanstack/react-query";

/** Creates the session's query cache. A local query lists what it reads in `meta.collections`. */
export const createQueryClient = ({ recordView, syncEngine }) => {
    const queryClient = new QueryClient({
        // react-query's own offline detection would pause local reads too.
        defaultOptions: { queries: { networkMode: "always", retry: false } },
    });

    recordView.subscribe(async changedCollections => {
        const predicate = query =>
            query.meta?.collections.some(name =>
                changedCollections.includes(name),
            ) ?? false;
        // Invalidation alone does not restart a query's first read, which may predate the change.
        await queryClient.cancelQueries({ predicate });
        await queryClient.invalidateQueries({ predicate });
    });

    // A completed pull shows that the server is reachable, and may follow a change that it signalled.
    syncEngine.subscribeToPulls(() =>
        queryClient.invalidateQueries({
            queryKey: ["server"],
            // The `stale` filter never matches the disabled query of a covered screen.
            predicate: query => query.isStaleByTime(query.options.staleTime),
        }),
    );

    return queryClient;
};
