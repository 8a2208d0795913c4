import { StyleSheet, Text, View } from "react-native";
import IconButton from "../../../../Components/IconButton";
import { palette, radii, space, textStyles } from "../../../../Config/theme";

/** A field for a small integer from `min` to `max`. */
const StepperField = ({ label, description, value, min, max, onChange }) => (
    <View role="group" aria-label={label} style={styles.row}>
        <View style={styles.texts}>
            <Text style={textStyles.rowTitle}>{label}</Text>
            <Text style={textStyles.caption}>{description}</Text>
        </View>
        <View style={styles.stepper}>
            <IconButton
                icon="minus"
                label={`Decrease ${label.toLowerCase()}`}
                color={palette.link}
                disabled={value <= min}
                onPress={() => onChange(value - 1)}
            />
            <Text aria-live="polite" style={styles.value}>
                {value}
            </Text>
            <IconButton
                icon="plus"
                label={`Increase ${label.toLowerCase()}`}
                color={palette.link}
                disabled={value >= max}
                onPress={() => onChange(value + 1)}
            />
        </View>
    </View>
);

const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center", gap: space.md },
    texts: { flex: 1 },
    stepper: {
        flexDirection: "row",
        alignItems: "center",
        borderWidth: 1,
        borderColor: palette.outline,
        borderRadius: radii.button,
    },
    value: { ...textStyles.heading, minWidth: space.xl, textAlign: "center" },
});

export default StepperField;
