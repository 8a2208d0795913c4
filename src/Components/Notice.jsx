import { StyleSheet, Text, View } from "react-native";
import { radii, space, textStyles, tones } from "../Config/theme";
import Button from "./Button";
import Icon from "./Icon";

const DEFAULT_ICONS = {
    success: "check-circle-outline",
    error: "alert-circle-outline",
    warning: "alert-outline",
};

/** A tinted message. `action` is the `{ label, onPress }` of a link below it. */
const Notice = ({ tone = "info", icon, title, message, action }) => {
    const { color, tint } = tones[tone];
    return (
        <View
            role={tone === "error" ? "alert" : undefined}
            style={[styles.notice, { backgroundColor: tint }]}
        >
            <Icon
                name={icon ?? DEFAULT_ICONS[tone] ?? "information-outline"}
                size={20}
                color={color}
            />
            <View style={styles.texts}>
                {Boolean(title) && (
                    <Text style={[textStyles.button, { color }]}>{title}</Text>
                )}
                <Text style={[textStyles.body, { color }]}>{message}</Text>
                {action && (
                    <Button variant="text" {...action} style={styles.action} />
                )}
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    notice: {
        flexDirection: "row",
        gap: space.sm,
        paddingHorizontal: space.md,
        paddingVertical: 10,
        borderRadius: radii.input,
    },
    texts: { flex: 1 },
    action: {
        alignSelf: "flex-start",
        justifyContent: "flex-start",
        marginTop: -space.xs,
        marginBottom: -10,
    },
});

export default Notice;
