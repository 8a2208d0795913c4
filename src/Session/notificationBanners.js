import {
    advanceCursor,
    INITIAL_BANNER_CURSOR,
    isAfterCursor,
} from "../Domain/notifications/bannerCursor";

const CURSOR_ID = "notificationBanner";

/**
 * Adds each new notification to `notificationBanner` once, whether a pull or the push service
 * delivers it first. Returns the function that stops it.
 */
export const startNotificationBanners = ({
    services,
    database,
    syncEngine,
    notificationBanner,
}) => {
    /** Stores the advanced cursor, and resolves the unread `notifications` that it passed. */
    const takeNewNotifications = async notifications => {
        let newNotifications = [];
        await database.updateRecords(async () => {
            const storedCursor = await database.getRecord(
                "syncState",
                CURSOR_ID,
            );
            const cursor = storedCursor ?? INITIAL_BANNER_CURSOR;
            const unseenNotifications = notifications.filter(notification =>
                isAfterCursor(notification, cursor),
            );
            if (storedCursor && unseenNotifications.length === 0) {
                return {};
            }
            // The first pull on this phone only sets the cursor: its notifications are old.
            newNotifications = storedCursor ? unseenNotifications : [];
            const nextCursor = advanceCursor(cursor, unseenNotifications);
            return {
                records: { syncState: [{ id: CURSOR_ID, ...nextCursor }] },
            };
        });
        return newNotifications.filter(notification => !notification.readAt);
    };

    const showBanner = async notifications => {
        const newNotifications = await takeNewNotifications(notifications);
        if (
            newNotifications.length > 0 &&
            (await services.permissions.check("notifications")) === "granted"
        ) {
            notificationBanner.getState().addNotifications(newNotifications);
        }
    };

    const handlePull = async () =>
        showBanner(await database.getRecords("notifications"));

    const handleMessage = async message => {
        if (!database.hasRecord("notifications", message.id)) {
            syncEngine.requestSync();
        }
        if (database.hasRecord("syncState", CURSOR_ID)) {
            await showBanner([message]);
        }
    };

    // A storage failure leaves the cursor unchanged, so the next pull shows the banner.
    const unsubscribeFunctions = [
        syncEngine.subscribeToPulls(() => handlePull().catch(() => {})),
        services.push.onMessage(message =>
            handleMessage(message).catch(() => {}),
        ),
    ];
    return () => unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
};
