import InvalidLinkScreen from "../Screens/notifications/InvalidLinkScreen";
import NotificationsScreen from "../Screens/notifications/NotificationsScreen";

export const NOTIFICATION_ROUTES = [
    {
        name: "Notifications",
        component: NotificationsScreen,
        path: "notifications",
    },
    { name: "InvalidLink", component: InvalidLinkScreen },
];
