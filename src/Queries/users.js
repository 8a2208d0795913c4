import { sortByName } from "../Domain/arrays";
import { useLocalQuery, useLocalRecord } from "./useLocalQuery";

/** The name, role and `active` flag of every user, by name. */
export const useUsers = () =>
    useLocalQuery({
        queryKey: ["users", "all"],
        collections: ["users"],
        read: view => sortByName(view.getRecords("users")),
    });

export const useUserRecord = userId => useLocalRecord("users", userId);
