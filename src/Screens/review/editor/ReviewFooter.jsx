import { useNavigation } from "@react-navigation/native";
import { useStore } from "zustand";
import { useUnsavedChangesPrompt } from "../../../Components/forms/useUnsavedChangesPrompt";
import { useConfirm } from "../../../Components/overlays/ConfirmProvider";
import { useSnackbar } from "../../../Components/overlays/SnackbarProvider";
import ScreenFooter from "../../../Components/ScreenFooter";
import {
    countDecisions,
    getReviewOutcome,
    isUndecided,
} from "../../../Domain/review/rules";
import { formatCount } from "../../../Domain/text";
import { useFinishReview } from "../../../Queries/reviews";

const OUTCOME_MESSAGES = {
    approved: "Audit approved",
    rejected: "Audit rejected. The auditor will be asked to fix it.",
};

const ReviewFooter = ({ editor }) => {
    const navigation = useNavigation();
    const requestConfirmation = useConfirm();
    const showSnackbar = useSnackbar();
    const finishReview = useFinishReview();
    const outcome = useStore(editor, state =>
        getReviewOutcome(state.draft.decisions),
    );
    const hasUndecided = useStore(editor, state =>
        state.draft.decisions.some(isUndecided),
    );
    const markSaved = useUnsavedChangesPrompt(
        useStore(editor, state => state.saveError !== null),
    );

    const formatUndecidedCount = () =>
        formatCount(
            countDecisions(editor.getState().draft.decisions).undecidedCount,
            "answer",
        );

    const approveUndecided = async () => {
        const isConfirmed = await requestConfirmation({
            title: "Approve the rest?",
            message:
                "This approves every undecided answer, including any that a filter hides. You can undo each one until you finish.",
            confirmLabel: `Approve ${formatUndecidedCount()}`,
        });
        if (isConfirmed) {
            await editor.getState().approveUndecided();
        }
    };

    const confirmPartialReview = () =>
        requestConfirmation({
            title: `Leave ${formatUndecidedCount()} undecided?`,
            message:
                "The auditor can fix only what you rejected. Undecided answers return to QC with the resubmission.",
            confirmLabel: "Reject audit",
            cancelLabel: "Keep reviewing",
        });

    const submitReview = async () => {
        if (hasUndecided && !(await confirmPartialReview())) {
            return;
        }
        // A refused Finish shows its reasons from the stored draft, which must therefore be current.
        const saveError = await editor.getState().saveDraft();
        if (saveError) {
            throw saveError;
        }
        await finishReview(editor.getState().draft);
        markSaved();
        showSnackbar(OUTCOME_MESSAGES[outcome]);
        navigation.goBack();
    };

    return (
        <ScreenFooter
            hint={!outcome && "To finish, approve all or reject at least one."}
            secondary={
                hasUndecided && {
                    label: "Approve the rest",
                    onPress: approveUndecided,
                }
            }
            primary={{
                label: "Finish review",
                disabled: !outcome,
                onPress: submitReview,
            }}
        />
    );
};

export default ReviewFooter;
