import { sortByName } from "../Domain/arrays";
import { useLocalQuery, useLocalRecord } from "./useLocalQuery";

/** Every store, inactive ones too, by name. */
export const useStores = () =>
    useLocalQuery({
        queryKey: ["stores", "all"],
        collections: ["stores"],
        read: view => sortByName(view.getRecords("stores")),
    });

export const useStoreRecord = storeId => useLocalRecord("stores", storeId);
