import { StyleSheet, Text } from "react-native";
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

/** One of a row of equally wide choices. It fills with its `tone` when selected. */
const ChoiceButton = ({
    label,
    icon,
    tone,
    isSelected = false,
    ...touchableProps
}) => {
    const { color } = tones[tone];
    return (
        <Touchable
            aria-label={label}
            {...touchableProps}
            style={[
                styles.button,
                isSelected && { backgroundColor: color, borderColor: color },
            ]}
        >
            {icon && (
                <Icon
                    name={icon}
                    color={isSelected ? palette.inverseText : color}
                />
            )}
            <Text
                maxFontSizeMultiplier={1.5}
                style={isSelected ? styles.selectedLabel : styles.label}
            >
                {label}
            </Text>
        </Touchable>
    );
};

const styles = StyleSheet.create({
    button: {
        flex: 1,
        minHeight: MIN_TOUCH_SIZE,
        flexDirection: "row",
        flexWrap: "wrap",
        alignContent: "center",
        alignItems: "center",
        justifyContent: "center",
        columnGap: 6,
        paddingVertical: space.xs,
        borderWidth: 1,
        borderColor: palette.outline,
        borderRadius: radii.button,
    },
    label: { ...textStyles.label, color: tones.neutral.color },
    selectedLabel: { ...textStyles.button, color: palette.inverseText },
});

export default ChoiceButton;
