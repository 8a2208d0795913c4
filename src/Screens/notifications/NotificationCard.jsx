import { StyleSheet, Text, View } from "react-native";
import Card from "../../Components/Card";
import IconTile from "../../Components/IconTile";
import { palette, radii, textStyles } from "../../Config/theme";
import { formatTime } from "../../Domain/dates";
import { NOTIFICATION_ICONS } from "./notificationIcons";

const NotificationCard = ({ notification, onPress }) => {
    const { title, body, refType, createdAt, readAt } = notification;
    const { icon, tone } = NOTIFICATION_ICONS[refType];
    const isUnread = !readAt;
    const time = formatTime(createdAt);
    const label = [isUnread && "Unread", title, body, time]
        .filter(Boolean)
        .join(", ");
    return (
        <Card aria-label={label} onPress={onPress} style={styles.card}>
            <IconTile icon={icon} tone={isUnread ? tone : "neutral"} />
            <View style={styles.texts}>
                <Text style={isUnread ? textStyles.button : textStyles.body}>
                    {title}
                </Text>
                <Text numberOfLines={2} style={textStyles.secondary}>
                    {body}
                </Text>
                <Text style={textStyles.caption}>{time}</Text>
            </View>
            {isUnread && <View style={styles.dot} />}
        </Card>
    );
};

const styles = StyleSheet.create({
    card: { flexDirection: "row" },
    texts: { flex: 1 },
    dot: {
        width: 10,
        height: 10,
        marginTop: 6,
        borderRadius: radii.round,
        backgroundColor: palette.primary,
    },
});

export default NotificationCard;
