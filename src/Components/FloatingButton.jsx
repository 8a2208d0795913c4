import { StyleSheet, Text, useWindowDimensions } from "react-native";
import { elevations, palette, radii, space, textStyles } from "../Config/theme";
import Icon from "./Icon";
import Touchable from "./Touchable";

const SIZE = 56;
// Below this window height, in units of the text size, the label would cover too much of the list.
const MIN_HEIGHT_FOR_LABEL = 600;

/** Floats over a `RecordList`, whose bottom padding keeps the last row clear of it. */
const FloatingButton = ({ label, icon = "plus", onPress }) => {
    const { height, fontScale } = useWindowDimensions();

    return (
        <Touchable aria-label={label} onPress={onPress} style={styles.button}>
            <Icon name={icon} size={24} color={palette.inverseText} />
            {height / fontScale >= MIN_HEIGHT_FOR_LABEL && (
                <Text style={styles.label}>{label}</Text>
            )}
        </Touchable>
    );
};

const styles = StyleSheet.create({
    button: {
        ...elevations.floating,
        position: "absolute",
        right: space.lg,
        bottom: space.lg,
        minHeight: SIZE,
        flexDirection: "row",
        alignItems: "center",
        gap: space.sm,
        paddingHorizontal: space.lg,
        borderRadius: radii.round,
        backgroundColor: palette.primary,
    },
    label: {
        ...textStyles.button,
        paddingRight: space.xs,
        color: palette.inverseText,
    },
});

export default FloatingButton;
