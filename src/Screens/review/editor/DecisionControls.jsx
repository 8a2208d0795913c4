import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import ChoiceButton from "../../../Components/ChoiceButton";
import Notice from "../../../Components/Notice";
import { space } from "../../../Config/theme";

const REJECT_BUTTON = { label: "Reject", icon: "close", tone: "error" };
const APPROVE_BUTTON = { label: "Approve", icon: "check", tone: "success" };
const UNDO_BUTTON = { label: "Undo", icon: "undo", tone: "neutral" };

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

    const rejectButton = { ...REJECT_BUTTON, onPress: requestReason };
    const approveButton = {
        ...APPROVE_BUTTON,
        onPress: () => setDecision({ qcState: "approved" }),
    };
    const undoButton = {
        ...UNDO_BUTTON,
        onPress: () => setDecision({ qcState: "pending" }),
    };
    // Undo replaces the button that was not pressed, so a double tap cannot undo a decision.
    const [leftButton, rightButton] = {
        pending: [rejectButton, approveButton],
        approved: [
            undoButton,
            { ...approveButton, label: "Approved", isSelected: true },
        ],
        rejected: [
            { ...rejectButton, label: "Rejected", isSelected: true },
            undoButton,
        ],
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
