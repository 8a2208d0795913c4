import { fetchUserSyncTimes } from "../Api/users";
import { sortByName } from "../Domain/arrays";
import { findAccountErrorCode, isActiveAdmin } from "../Domain/users/authority";
import { useCurrentUser, useSession } from "./session";
import { useLocalQuery, useLocalRecord } from "./useLocalQuery";
import { useSnapshotQuery } from "./useServerQuery";

/** Every user's whole record, by name. Empty without the `users` module. */
export const useUserAccounts = () =>
    useLocalQuery({
        queryKey: ["userAccounts", "all"],
        collections: ["userAccounts"],
        read: view => sortByName(view.getRecords("userAccounts")),
    });

export const useUserAccount = userId => useLocalRecord("userAccounts", userId);

/** Not replicated, because every pull changes a user's sync time. */
export const useUserSyncTimes = () =>
    useSnapshotQuery({
        snapshotId: "userSyncTimes",
        fetchData: fetchUserSyncTimes,
    });

/** Returns `findErrorCode(before, after)`: `findAccountErrorCode` for the current user. */
export const useAccountChangeCheck = () => {
    const editor = useCurrentUser();
    const { data: accounts } = useUserAccounts();
    return (before, after) => {
        const otherAdmins = accounts?.filter(
            account => account.id !== before?.id && isActiveAdmin(account),
        );
        return findAccountErrorCode({
            editor,
            before,
            after,
            otherAdminCount: otherAdmins?.length,
        });
    };
};

export const useAccountActions = userId => {
    const { outbox } = useSession();
    const enqueueUpdate = (entity, payload) =>
        outbox.enqueueItem({ entity, op: "update", entityId: userId, payload });
    return {
        setActive: active => enqueueUpdate("userActivation", { active }),
        resendInvitation: () => enqueueUpdate("userInvitation", {}),
    };
};
