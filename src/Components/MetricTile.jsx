import { StyleSheet, Text, View } from "react-native";
import { radii, space, textStyles, tones } from "../Config/theme";
import { formatNumber } from "../Domain/text";
import Icon from "./Icon";
import Touchable from "./Touchable";
import { useIsLargeText } from "./useIsLargeText";

/** A tinted tile with a figure. A `Row` holds three to a line, or two that have an `icon`. */
const MetricTile = ({ icon, value, label, tone = "info", onPress }) => {
    const Container = onPress ? Touchable : View;
    const isLargeText = useIsLargeText();
    const { color, tint } = tones[tone];
    const valueText = typeof value === "number" ? formatNumber(value) : value;

    return (
        <Container
            aria-label={
                onPress && (valueText ? `${label}: ${valueText}` : label)
            }
            onPress={onPress}
            style={[
                styles.tile,
                icon ? styles.halfWidth : styles.thirdWidth,
                isLargeText && styles.fullWidth,
                { backgroundColor: tint },
            ]}
        >
            <View style={styles.figure}>
                <Text style={[textStyles.title, { color }]}>
                    {valueText ?? "–"}
                </Text>
                {icon && <Icon name={icon} color={color} />}
            </View>
            <Text
                style={[
                    textStyles.badge,
                    !icon && styles.centeredLabel,
                    { color },
                ]}
            >
                {label}
            </Text>
        </Container>
    );
};

const styles = StyleSheet.create({
    tile: {
        flexGrow: 1,
        alignSelf: "stretch",
        gap: 2,
        paddingVertical: space.md,
        borderRadius: radii.button,
    },
    thirdWidth: {
        flexBasis: "30%",
        alignItems: "center",
        paddingHorizontal: 2,
    },
    halfWidth: {
        flexBasis: "45%",
        maxWidth: "49%",
        paddingHorizontal: space.md,
    },
    fullWidth: { flexBasis: "100%", maxWidth: "100%" },
    figure: {
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "space-between",
    },
    centeredLabel: { textAlign: "center" },
});

export default MetricTile;
