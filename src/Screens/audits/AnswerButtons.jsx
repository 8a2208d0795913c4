import { StyleSheet, View } from "react-native";
import ChoiceButton from "../../Components/ChoiceButton";
import { space } from "../../Config/theme";
import { ANSWER_BADGES } from "../../Domain/audits/display";

const AnswerButtons = ({ label, value, onChange }) => (
    <View role="radiogroup" aria-label={label} style={styles.group}>
        {Object.entries(ANSWER_BADGES).map(([optionValue, option]) => {
            const isSelected = optionValue === value;
            return (
                <ChoiceButton
                    key={optionValue}
                    role="radio"
                    aria-checked={isSelected}
                    label={option.label}
                    icon={isSelected && option.icon}
                    tone={option.tone}
                    isSelected={isSelected}
                    onPress={() => onChange(optionValue)}
                />
            );
        })}
    </View>
);

const styles = StyleSheet.create({
    group: { flexDirection: "row", gap: space.sm },
});

export default AnswerButtons;
