// A cursor has the server time of the newest notification seen so far, and the IDs that share that time.
export const INITIAL_BANNER_CURSOR = { time: 0, ids: [] };

const getCreationTime = notification => Date.parse(notification.createdAt);

export const isAfterCursor = (notification, cursor) =>
    getCreationTime(notification) >= cursor.time &&
    !cursor.ids.includes(notification.id);

export const advanceCursor = (cursor, notifications) => {
    const time = notifications.reduce(
        (latestTime, notification) =>
            Math.max(latestTime, getCreationTime(notification)),
        cursor.time,
    );
    const ids = notifications
        .filter(notification => getCreationTime(notification) === time)
        .map(({ id }) => id);
    return { time, ids: time === cursor.time ? [...cursor.ids, ...ids] : ids };
};
