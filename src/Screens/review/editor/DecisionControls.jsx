import { StyleSheet, Text, View } from "react-native";
import { useStore } from "zustand";
import Icon from "../../../Components/Icon";
import Notice from "../../../Components/Notice";
import Touchable from "../../../Components/Touchable";
import {
    MIN_TOUCH_SIZE,
    palette,
    radii,
    space,
    textStyles,
    tones,
} from "../../../Config/theme";

const REJECT = { label: "Reject", icon: "close", tone: "error" };
const APPROVE = { label: "Approve", icon: "check", tone: "success" };
const UNDO = { label: "Undo", icon: "undo", tone: "neutral" };

const DecisionButton = ({ label, icon, tone, isSelected = false, onPress }) => {
    const { color } = tones[tone];
    return (
        <Touchable
            aria-label={label}
            onPress={onPress}
            style={[
                styles.button,
                isSelected && { backgroundColor: color, borderColor: color },
            ]}
        >
            <Icon
                name={icon}
                color={isSelected ? palette.inverseText : color}
            />
            <Text style={isSelected ? styles.selectedLabel : styles.label}>
                {label}
            </Text>
        </Touchable>
    );
};

/** Subscribes to the decision on `question`, so that a decision renders no other card. */
const DecisionControls = ({ editor, question, onRequestReason }) => {
    const { qcState, qcReason } = useStore(editor, state =>
        state.draft.decisions.find(
            ({ questionId }) => questionId === question.id,
        ),
    );
    const setDecision = values =>
        editor.getState().setDecision(question.id, values);
    const requestReason = () =>
        onRequestReason({
            question,
            reason: qcReason,
            onSubmit: reason =>
                setDecision({ qcState: "rejected", qcReason: reason }),
        });

    const reject = { ...REJECT, onPress: requestReason };
    const approve = {
        ...APPROVE,
        onPress: () => setDecision({ qcState: "approved" }),
    };
    const undo = {
        ...UNDO,
        onPress: () => setDecision({ qcState: "pending" }),
    };
    // Undo replaces the button that was not pressed, so a double tap cannot undo a decision.
    const [leftButton, rightButton] = {
        pending: [reject, approve],
        approved: [undo, { ...approve, label: "Approved", isSelected: true }],
        rejected: [{ ...reject, label: "Rejected", isSelected: true }, undo],
    }[qcState];

    return (
        <>
            <View style={styles.buttons}>
                <DecisionButton {...leftButton} />
                <DecisionButton {...rightButton} />
            </View>
            {qcState === "rejected" && (
                <Notice
                    tone="error"
                    icon="message-alert-outline"
                    message={qcReason}
                    action={{ label: "Edit reason", onPress: requestReason }}
                />
            )}
        </>
    );
};

const styles = StyleSheet.create({
    buttons: { flexDirection: "row", gap: space.sm },
    button: {
        flex: 1,
        minHeight: MIN_TOUCH_SIZE,
        flexDirection: "row",
        flexWrap: "wrap",
        alignContent: "center",
        alignItems: "center",
        justifyContent: "center",
        columnGap: space.sm,
        borderWidth: 1,
        borderColor: palette.outline,
        borderRadius: radii.button,
    },
    label: { ...textStyles.label, color: tones.neutral.color },
    selectedLabel: { ...textStyles.button, color: palette.inverseText },
});

export default DecisionControls;
