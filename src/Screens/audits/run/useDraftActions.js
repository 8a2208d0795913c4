import { useNavigation } from "@react-navigation/native";
import { useStore } from "zustand";
import { useUnsavedChangesPrompt } from "../../../Components/forms/useUnsavedChangesPrompt";
import { useConfirm } from "../../../Components/overlays/ConfirmProvider";
import { useSnackbar } from "../../../Components/overlays/SnackbarProvider";
import { isFixDraft, listEditableAnswers } from "../../../Domain/audits/draft";
import { formatCount } from "../../../Domain/text";
import { useSubmitAuditDraft } from "../../../Queries/auditDrafts";
import { useDeleteDraft } from "../../../Queries/drafts";

/** Returns the two actions that end a draft: `submitAudit` and `deleteDraft`. */
export const useDraftActions = ({ editor, showInvalidQuestions }) => {
    const navigation = useNavigation();
    const requestConfirmation = useConfirm();
    const showSnackbar = useSnackbar();
    const submitAuditDraft = useSubmitAuditDraft();
    const deleteAuditDraft = useDeleteDraft();
    const markSaved = useUnsavedChangesPrompt(
        useStore(editor, state => state.saveError !== null),
    );

    const confirmUnchangedAnswers = draft => {
        const unchangedCount = listEditableAnswers(draft).filter(
            answer => !answer.isEdited,
        ).length;
        return (
            unchangedCount === 0 ||
            requestConfirmation({
                title: "Resubmit without a fix?",
                message: `You haven't changed ${formatCount(unchangedCount, "rejected answer")}. If you disagree with the reviewer, add a comment to say why.`,
                confirmLabel: "Resubmit anyway",
                cancelLabel: "Keep editing",
            })
        );
    };

    const submitAudit = async () => {
        const { draft, photoImportCount, saveDraft } = editor.getState();
        if (photoImportCount > 0) {
            showSnackbar(
                "A photo is still being saved. Try again in a moment.",
                { isError: true },
            );
            return;
        }
        const invalidCount = showInvalidQuestions();
        if (invalidCount > 0) {
            showSnackbar(
                `Finish ${formatCount(invalidCount, "question")} before you submit.`,
                { isError: true },
            );
            return;
        }
        if (isFixDraft(draft) && !(await confirmUnchangedAnswers(draft))) {
            return;
        }
        // A refused submission is corrected from the stored draft, which must therefore be current.
        const saveError = await saveDraft();
        if (saveError) {
            throw saveError;
        }
        await submitAuditDraft(draft);
        markSaved();
        const openScreen = isFixDraft(draft)
            ? navigation.popTo
            : navigation.replace;
        openScreen("AuditSummary", {
            auditId: draft.id,
            isAfterSubmission: true,
        });
    };

    const deleteDraft = async () => {
        const { draft } = editor.getState();
        const isConfirmed = await requestConfirmation({
            title: "Delete this draft?",
            message: isFixDraft(draft)
                ? "Your changes will be deleted. The audit stays as you submitted it."
                : "Its answers and photos will be deleted. Your check-in and any tickets stay.",
            confirmLabel: "Delete",
            isDestructive: true,
        });
        if (isConfirmed) {
            await deleteAuditDraft(draft.id);
            markSaved();
            navigation.goBack();
        }
    };

    return { submitAudit, deleteDraft };
};
