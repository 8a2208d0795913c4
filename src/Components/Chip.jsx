import { StyleSheet, Text, View } from "react-native";
import {
    MIN_TOUCH_SIZE,
    palette,
    radii,
    space,
    textStyles,
    tones,
} from "../Config/theme";
import Icon from "./Icon";
import Touchable from "./Touchable";

/** A pressable pill. Pass `role` and its state when it is a radio button or a checkbox. */
const Chip = ({
    label,
    icon,
    trailingIcon,
    isSelected = false,
    ...touchableProps
}) => {
    const color = isSelected ? palette.link : palette.text;
    return (
        <Touchable
            aria-label={label}
            {...touchableProps}
            style={styles.touchTarget}
        >
            <View style={[styles.chip, isSelected && styles.selected]}>
                {icon && <Icon name={icon} size={16} color={color} />}
                <Text
                    numberOfLines={1}
                    maxFontSizeMultiplier={1.5}
                    style={[styles.label, { color }]}
                >
                    {label}
                </Text>
                {trailingIcon && (
                    <Icon name={trailingIcon} size={16} color={color} />
                )}
            </View>
        </Touchable>
    );
};

const styles = StyleSheet.create({
    touchTarget: {
        minHeight: MIN_TOUCH_SIZE,
        minWidth: MIN_TOUCH_SIZE,
        maxWidth: 280,
        justifyContent: "center",
        paddingVertical: space.xs,
    },
    chip: {
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "center",
        gap: space.xs,
        paddingHorizontal: space.md,
        paddingVertical: 6,
        borderRadius: radii.round,
        borderWidth: 1,
        borderColor: palette.outline,
        backgroundColor: palette.surface,
    },
    selected: {
        borderColor: palette.primaryOutline,
        backgroundColor: tones.info.tint,
    },
    label: { ...textStyles.label, flexShrink: 1 },
});

export default Chip;
