import { StyleSheet, Text, View } from "react-native";
import { radii, space, textStyles, tones } from "../Config/theme";
import Icon from "./Icon";

/** A status label. `tone` is a key of the theme's `tones`. */
const Badge = ({ label, tone = "neutral", icon, maxFontSizeMultiplier }) => (
    <View style={[styles.badge, { backgroundColor: tones[tone].tint }]}>
        {icon && <Icon name={icon} size={14} color={tones[tone].color} />}
        <Text
            maxFontSizeMultiplier={maxFontSizeMultiplier}
            style={[styles.label, { color: tones[tone].color }]}
        >
            {label}
        </Text>
    </View>
);

const styles = StyleSheet.create({
    badge: {
        maxWidth: "100%",
        flexDirection: "row",
        alignItems: "center",
        gap: space.xs,
        paddingHorizontal: 10,
        paddingVertical: 3,
        borderRadius: radii.round,
    },
    label: { ...textStyles.badge, flexShrink: 1 },
});

export default Badge;
