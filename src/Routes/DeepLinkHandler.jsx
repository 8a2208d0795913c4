import { useEffect, useEffectEvent } from "react";
import { useShowError } from "../Components/overlays/SnackbarProvider";
import { parseDeepLink } from "../Domain/deepLinks";
import { getNotificationTarget } from "../Domain/notifications/notificationTarget";
import { useMarkNotificationRead } from "../Queries/notifications";
import NotificationBanner from "../Screens/notifications/NotificationBanner";
import { useServices } from "../Services/ServicesContext";
import { LINK_ROUTES } from "./linkRoutes";
import { useOpenTarget } from "./useOpenTarget";

/** Opens the screen of `pendingLink` and of each tapped notification, and renders the banner. */
const DeepLinkHandler = ({ pendingLink }) => {
    const { push } = useServices();
    const openTarget = useOpenTarget();
    const markRead = useMarkNotificationRead();
    const showError = useShowError();

    const openUrl = useEffectEvent(url => {
        pendingLink.clearUrl();
        openTarget(parseDeepLink(url, LINK_ROUTES) ?? { name: "InvalidLink" });
    });
    useEffect(() => {
        if (pendingLink.url) {
            openUrl(pendingLink.url);
        }
    }, [pendingLink.url]);

    const openNotification = useEffectEvent(notification => {
        openTarget(getNotificationTarget(notification));
        if (!notification.readAt) {
            markRead(notification).catch(showError);
        }
    });
    useEffect(
        () => push.onOpen(notification => openNotification(notification)),
        [push],
    );

    return (
        <NotificationBanner
            onOpenList={() => openTarget({ name: "Notifications" })}
        />
    );
};

export default DeepLinkHandler;
