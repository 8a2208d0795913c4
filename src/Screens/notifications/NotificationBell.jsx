import { useNavigation } from "@react-navigation/native";
import IconButton from "../../Components/IconButton";
import { useUnreadNotificationCount } from "../../Queries/notifications";

const NotificationBell = () => {
    const navigation = useNavigation();
    const { data: unreadCount } = useUnreadNotificationCount();
    const hasUnread = unreadCount > 0;
    return (
        <IconButton
            icon="bell-outline"
            label={
                hasUnread
                    ? `Notifications, ${unreadCount} unread`
                    : "Notifications"
            }
            hasDot={hasUnread}
            onPress={() => navigation.navigate("Notifications")}
        />
    );
};

export default NotificationBell;
