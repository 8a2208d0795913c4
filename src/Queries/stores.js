import { sortBy, sortByName } from "../Domain/arrays";
import { useLocalQuery, useLocalRecord } from "./useLocalQuery";

/** Every store, inactive ones too, by name. */
export const useStores = () =>
    useLocalQuery({
        queryKey: ["stores", "all"],
        collections: ["stores"],
        read: view => sortByName(view.getRecords("stores")),
    });

export const useStoreRecord = storeId => useLocalRecord("stores", storeId);

/** The failed check-ins at `storeId` that the phone has, newest first, each with `userName`. */
export const useFailedCheckIns = storeId =>
    useLocalQuery({
        queryKey: ["checkIns", "failedAtStore", storeId],
        collections: ["checkIns", "users"],
        read: view => {
            const checkIns = view
                .getRecords("checkIns")
                .filter(
                    checkIn => checkIn.storeId === storeId && !checkIn.passed,
                )
                .map(checkIn => ({
                    ...checkIn,
                    userName: view.getRecord("users", checkIn.userId)?.name,
                }));
            return sortBy(
                checkIns,
                checkIn => checkIn.receivedAt ?? checkIn.at,
                { descending: true },
            );
        },
    });
