import { sortBy } from "../arrays";

/** Returns the distinct regions of `stores`, in alphabetical order. */
export const listRegions = stores =>
    sortBy(
        [...new Set(stores.map(store => store.region).filter(Boolean))],
        region => region.toLowerCase(),
    );
