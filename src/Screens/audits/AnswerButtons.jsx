import { StyleSheet, Text, View } from "react-native";
import Icon from "../../Components/Icon";
import Touchable from "../../Components/Touchable";
import {
    MIN_TOUCH_SIZE,
    palette,
    radii,
    space,
    textStyles,
    tones,
} from "../../Config/theme";
import { ANSWER_BADGES } from "../../Domain/audits/labels";

const AnswerButtons = ({ label, value, onChange }) => (
    <View role="radiogroup" aria-label={label} style={styles.group}>
        {Object.entries(ANSWER_BADGES).map(([optionValue, option]) => {
            const isSelected = optionValue === value;
            const { color } = tones[option.tone];
            return (
                <Touchable
                    key={optionValue}
                    role="radio"
                    aria-label={option.label}
                    aria-checked={isSelected}
                    onPress={() => onChange(optionValue)}
                    style={[
                        styles.option,
                        isSelected && {
                            backgroundColor: color,
                            borderColor: color,
                        },
                    ]}
                >
                    {isSelected && (
                        <Icon name={option.icon} color={palette.inverseText} />
                    )}
                    <Text
                        style={isSelected ? styles.selectedLabel : styles.label}
                    >
                        {option.label}
                    </Text>
                </Touchable>
            );
        })}
    </View>
);

const styles = StyleSheet.create({
    group: { flexDirection: "row", gap: space.sm },
    option: {
        flex: 1,
        minHeight: MIN_TOUCH_SIZE,
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "center",
        gap: 6,
        borderWidth: 1,
        borderColor: palette.outline,
        borderRadius: radii.button,
    },
    label: { ...textStyles.label, color: tones.neutral.color },
    selectedLabel: { ...textStyles.button, color: palette.inverseText },
});

export default AnswerButtons;
