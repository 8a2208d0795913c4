const DEFAULT_PAGE_SIZE = 30;

/** Returns the page of `items` that the `cursor` and `limit` of the URLSearchParams `query` select. */
export const selectPage = (items, query) => {
    const startIndex = Number(query.get("cursor"));
    const endIndex =
        startIndex + Number(query.get("limit") ?? DEFAULT_PAGE_SIZE);
    return {
        items: items.slice(startIndex, endIndex),
        nextCursor: endIndex < items.length ? String(endIndex) : null,
    };
};
