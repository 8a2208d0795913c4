import { useMemo } from "react";
import { createTextSearch } from "../Domain/text";

/** Returns the `items` that match `searchText`. `getText` must be a stable function. */
export const useSearchResults = (items, getText, searchText) => {
    const searchItems = useMemo(
        () => createTextSearch(items, getText),
        [items, getText],
    );
    return useMemo(() => searchItems(searchText), [searchItems, searchText]);
};
