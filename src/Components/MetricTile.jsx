import { StyleSheet, Text, View } from "react-native";
import { radii, space, textStyles, tones } from "../Config/theme";
import Icon from "./Icon";
import Touchable from "./Touchable";

/** A tinted tile with a figure. Tiles share the width of a `Row`, three to a line. */
const MetricTile = ({ icon, value, label, tone = "info", style, onPress }) => {
    const Container = onPress ? Touchable : View;
    const { color, tint } = tones[tone];
    const hasValue = value !== undefined;
    return (
        <Container
            aria-label={onPress && (hasValue ? `${label}: ${value}` : label)}
            onPress={onPress}
            style={[styles.tile, { backgroundColor: tint }, style]}
        >
            {icon && <Icon name={icon} color={color} />}
            {hasValue && (
                <Text style={[textStyles.title, { color }]}>{value}</Text>
            )}
            <Text style={[styles.label, { color }]}>{label}</Text>
        </Container>
    );
};

const styles = StyleSheet.create({
    tile: {
        flexBasis: "30%",
        flexGrow: 1,
        alignSelf: "stretch",
        alignItems: "center",
        justifyContent: "center",
        gap: 2,
        paddingHorizontal: space.xs,
        paddingVertical: space.md,
        borderRadius: radii.button,
    },
    label: { ...textStyles.badge, maxWidth: "100%", textAlign: "center" },
});

export default MetricTile;
