import { joinDetails } from "../text";

export const getStoreSearchText = store =>
    joinDetails(store.name, store.code, store.region, store.addressText);
