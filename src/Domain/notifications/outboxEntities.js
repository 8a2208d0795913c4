const findReadNotifications = ({ entityId, payload }, view) => {
    const notification = view.getRecord("notifications", entityId);
    if (!notification) {
        return [];
    }
    const creationTime = Date.parse(notification.createdAt);
    return payload.includesEarlier
        ? view
              .getRecords("notifications")
              .filter(
                  ({ userId, createdAt }) =>
                      userId === notification.userId &&
                      Date.parse(createdAt) <= creationTime,
              )
        : [notification];
};

const NOTIFICATION_UPDATE = {
    entity: "notification",
    op: "update",
    collections: ["notifications"],
    applyItem: (item, view) => ({
        records: {
            notifications: findReadNotifications(item, view)
                .filter(notification => !notification.readAt)
                .map(notification => ({
                    ...notification,
                    readAt: item.createdAt,
                })),
        },
    }),
    describeItem: ({ entityId, payload }, view) => ({
        icon: "bell-check-outline",
        title: "Marked as read",
        subtitle: payload.includesEarlier
            ? "All notifications"
            : view.getRecord("notifications", entityId)?.title,
    }),
};

const ALERT_PREFERENCES_UPDATE = {
    entity: "alertPreferences",
    op: "update",
    collections: ["alertPreferences"],
    applyItem: ({ entityId, payload }, view) => ({
        records: {
            alertPreferences: [
                {
                    ...view.getRecord("alertPreferences", entityId),
                    ...payload,
                    id: entityId,
                },
            ],
        },
    }),
    describeItem: ({ payload }) => ({
        icon: "email-outline",
        title: "E-mail unread alerts",
        subtitle: payload.emailAlertsEnabled ? "Switched on" : "Switched off",
    }),
};

export const NOTIFICATION_OUTBOX_ENTITIES = [
    NOTIFICATION_UPDATE,
    ALERT_PREFERENCES_UPDATE,
];
