import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import ChoiceButton from "../../../Components/ChoiceButton";
import Notice from "../../../Components/Notice";
import { space } from "../../../Config/theme";

const REJECT = { label: "Reject", icon: "close", tone: "error" };
const APPROVE = { label: "Approve", icon: "check", tone: "success" };
const UNDO = { label: "Undo", icon: "undo", tone: "neutral" };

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
                <ChoiceButton {...leftButton} />
                <ChoiceButton {...rightButton} />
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
});

export default DecisionControls;
