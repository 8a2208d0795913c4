import { StyleSheet, Text, View } from "react-native";
import {
    MIN_TOUCH_SIZE,
    palette,
    radii,
    space,
    textStyles,
    tones,
} from "../../Config/theme";

/** The label above a control, and its error or hint below. */
const FieldFrame = ({ label, hint, error, style, children }) => (
    <View style={[styles.field, style]}>
        {Boolean(label) && <Text style={textStyles.label}>{label}</Text>}
        {children}
        {Boolean(error) && (
            <Text role="alert" aria-live="polite" style={styles.error}>
                {error}
            </Text>
        )}
        {Boolean(hint) && !error && (
            <Text style={textStyles.caption}>{hint}</Text>
        )}
    </View>
);

const styles = StyleSheet.create({
    field: { gap: 6 },
    error: { ...textStyles.caption, color: tones.error.color },
});

export const inputBoxStyles = StyleSheet.create({
    box: {
        minHeight: MIN_TOUCH_SIZE + 2,
        flexDirection: "row",
        alignItems: "center",
        gap: space.sm,
        paddingHorizontal: space.md,
        borderWidth: 1,
        borderColor: palette.outline,
        borderRadius: radii.input,
        backgroundColor: palette.surface,
    },
    invalid: { borderColor: tones.error.color },
    disabled: { backgroundColor: palette.background },
});

export default FieldFrame;
