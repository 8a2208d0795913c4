import RecordList from "../../Components/RecordList";
import Screen from "../../Components/Screen";
import ScreenFooter from "../../Components/ScreenFooter";
import SectionTitle from "../../Components/SectionTitle";
import EmptyState from "../../Components/states/EmptyState";
import QueryView from "../../Components/states/QueryView";
import { formatRelativeDate, getCalendarDate } from "../../Domain/dates";
import { formatNumber } from "../../Domain/text";
import {
    useMarkNotificationRead,
    useNotifications,
} from "../../Queries/notifications";
import { useRequestSync } from "../../Queries/sync";
import { useServices } from "../../Services/ServicesContext";
import FirstSyncGate from "../common/FirstSyncGate";
import { useCurrentTime } from "../common/useCurrentTime";
import NotificationCard from "./NotificationCard";

const isFirstOfDay = (notification, previousNotification) =>
    !previousNotification ||
    getCalendarDate(notification.createdAt) !==
        getCalendarDate(previousNotification.createdAt);

const NotificationsScreen = () => {
    const { push } = useServices();
    const now = useCurrentTime();
    const requestSync = useRequestSync();
    const markRead = useMarkNotificationRead();
    const query = useNotifications();
    const notifications = query.data ?? [];
    const unreadCount = notifications.filter(({ readAt }) => !readAt).length;

    const renderNotification = (notification, index) => (
        <>
            {isFirstOfDay(notification, notifications[index - 1]) && (
                <SectionTitle>
                    {formatRelativeDate(notification.createdAt, now)}
                </SectionTitle>
            )}
            <NotificationCard
                notification={notification}
                onPress={() => push.openMessage(notification)}
            />
        </>
    );

    const markAllButton = {
        label: "Mark all as read",
        icon: "check-all",
        variant: "secondary",
        onPress: () => markRead(notifications[0], { includesEarlier: true }),
    };
    return (
        <Screen
            title="Notifications"
            subtitle={unreadCount > 0 && `${formatNumber(unreadCount)} unread`}
            footer={unreadCount > 0 && <ScreenFooter primary={markAllButton} />}
        >
            <FirstSyncGate>
                <QueryView query={query}>
                    {items => (
                        <RecordList
                            items={items}
                            renderItem={renderNotification}
                            onRefresh={requestSync}
                            emptyState={
                                <EmptyState
                                    icon="bell-outline"
                                    title="No notifications"
                                    message="New assignments, review results and ticket updates appear here for 30 days."
                                />
                            }
                        />
                    )}
                </QueryView>
            </FirstSyncGate>
        </Screen>
    );
};

export default NotificationsScreen;
