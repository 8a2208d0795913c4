// Home, the tabs and the stack's earlier screens stay mounted. While they are covered, a change only
// invalidates their queries, so its cost does not depend on what they read.
import { NavigationContext } from "@react-navigation/native";
import { useContext } from "react";

/** Returns the `enabled` option of a query that fetches again only while its screen has the focus. */
export const useEnabledWhileFocused = (isEnabled = true) => {
    const navigation = useContext(NavigationContext);
    return query =>
        isEnabled &&
        (query.state.status === "pending" ||
            !navigation ||
            navigation.isFocused());
};

/** Fetches the queries of the focused screen that were invalidated while it was covered. */
export const refetchInvalidatedQueries = queryClient =>
    queryClient.refetchQueries(
        { type: "active", predicate: query => query.state.isInvalidated },
        { cancelRefetch: false },
    );
