import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet, Text, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import IconButton from "../../Components/IconButton";
import IconTile from "../../Components/IconTile";
import Touchable from "../../Components/Touchable";
import { SECOND_MS } from "../../Config/durations";
import {
    elevations,
    palette,
    radii,
    space,
    textStyles,
} from "../../Config/theme";
import { formatCount, joinDetails } from "../../Domain/text";
import { useNotificationBanner } from "../../Queries/notifications";
import { useServices } from "../../Services/ServicesContext";
import { NOTIFICATION_ICONS } from "./notificationIcons";

const DISPLAY_DURATION_MS = 5 * SECOND_MS;
const SUMMARY_TITLE_COUNT = 3;

const describeNotifications = notifications => {
    if (notifications.length === 1) {
        const [{ refType, title, body }] = notifications;
        return { ...NOTIFICATION_ICONS[refType], title, body };
    }
    return {
        icon: "bell-ring-outline",
        title: formatCount(notifications.length, "new notification"),
        body: joinDetails(
            ...notifications
                .slice(-SUMMARY_TITLE_COUNT)
                .map(({ title }) => title),
        ),
    };
};

const BannerCard = ({ icon, tone, title, body, onPress, onDismiss }) => {
    const insets = useSafeAreaInsets();
    const label = `New alert: ${title}, ${body}`;

    useEffect(() => {
        AccessibilityInfo.announceForAccessibility(label);
    }, [label]);

    // Further alerts do not restart the timer, because the banner covers the header's controls.
    useEffect(() => {
        const timer = setTimeout(onDismiss, DISPLAY_DURATION_MS);
        return () => clearTimeout(timer);
    }, [onDismiss]);

    return (
        <View style={[styles.banner, { top: insets.top + space.xs }]}>
            <Touchable
                aria-label={label}
                onPress={onPress}
                style={styles.content}
            >
                <IconTile icon={icon} tone={tone} />
                <View style={styles.texts}>
                    <Text numberOfLines={2} style={textStyles.button}>
                        {title}
                    </Text>
                    <Text numberOfLines={2} style={textStyles.caption}>
                        {body}
                    </Text>
                </View>
            </Touchable>
            <IconButton
                icon="close"
                label="Dismiss alert"
                color={palette.secondaryText}
                onPress={onDismiss}
            />
        </View>
    );
};

/** Shows new alerts above every screen. Alerts that arrive together share one banner. */
const NotificationBanner = ({ onOpenList }) => {
    const { push } = useServices();
    const { notifications, dismissBanner } = useNotificationBanner();
    if (notifications.length === 0) {
        return null;
    }

    const openNotifications = () => {
        dismissBanner();
        if (notifications.length === 1) {
            push.openMessage(notifications[0]);
        } else {
            onOpenList();
        }
    };
    return (
        <BannerCard
            {...describeNotifications(notifications)}
            onPress={openNotifications}
            onDismiss={dismissBanner}
        />
    );
};

const styles = StyleSheet.create({
    banner: {
        ...elevations.floating,
        position: "absolute",
        left: space.sm,
        right: space.sm,
        flexDirection: "row",
        alignItems: "center",
        borderRadius: radii.card,
        backgroundColor: palette.surface,
    },
    content: {
        flex: 1,
        flexDirection: "row",
        alignItems: "center",
        gap: space.md,
        paddingVertical: space.md,
        paddingLeft: space.md,
    },
    texts: { flex: 1 },
});

export default NotificationBanner;
