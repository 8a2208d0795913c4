import { useStore } from "zustand";
import { sortByTime } from "../Domain/arrays";
import { useCurrentUser, useSession } from "./session";
import { useLocalQuery, useLocalRecord } from "./useLocalQuery";

/** `data` is the user's notifications, newest first. */
export const useNotifications = () =>
    useLocalQuery({
        queryKey: ["notifications", "list"],
        collections: ["notifications"],
        read: view =>
            sortByTime(view.getRecords("notifications"), "createdAt", {
                descending: true,
            }),
    });

export const useUnreadNotificationCount = () =>
    useLocalQuery({
        queryKey: ["notifications", "unreadCount"],
        collections: ["notifications"],
        read: view =>
            view.getRecords("notifications").filter(({ readAt }) => !readAt)
                .length,
    });

/** Returns `markRead(notification, { includesEarlier? })`. */
export const useMarkNotificationRead = () => {
    const { outbox } = useSession();
    return ({ id }, { includesEarlier = false } = {}) =>
        outbox.enqueueItem({
            entity: "notification",
            op: "update",
            entityId: id,
            payload: { includesEarlier },
        });
};

/** Returns `[isEnabled, setEnabled]`. Before the first pull, the value is the profile's. */
export const useEmailAlertPreference = () => {
    const { outbox } = useSession();
    const user = useCurrentUser();
    const { data: preferences } = useLocalRecord("alertPreferences", user.id);
    const setEnabled = emailAlertsEnabled =>
        outbox.enqueueItem({
            entity: "alertPreferences",
            op: "update",
            entityId: user.id,
            payload: { emailAlertsEnabled },
        });
    return [(preferences ?? user).emailAlertsEnabled, setEnabled];
};

export const useNotificationBanner = () =>
    useStore(useSession().notificationBanner);
