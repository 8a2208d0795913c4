import { createStore } from "zustand";
import { updateDraftAnswer } from "../Domain/audits/draft";

/**
 * The open draft. A change shows at once and is then written with `writeDraft`. After a failed write
 * it stays in memory, so the next write stores it.
 */
export const createAuditEditorStore = (initialDraft, writeDraft) =>
    createStore((setState, getState) => {
        /** Resolves the error of the write, or null. */
        const saveDraft = async draft => {
            setState({ draft, isSaving: true });
            const saveError = await writeDraft(draft).then(
                () => null,
                error => error,
            );
            // Writes finish in order, so a later change reports its own result.
            if (getState().draft === draft) {
                setState({ isSaving: false, saveError });
            }
            return saveError;
        };
        const addPhotoImportCount = count =>
            setState(state => ({
                photoImportCount: state.photoImportCount + count,
            }));

        return {
            draft: initialDraft,
            isSaving: false,
            saveError: null,
            photoImportCount: 0,
            saveDraft: () => saveDraft(getState().draft),
            updateAnswer: (questionId, getValues) =>
                saveDraft(
                    updateDraftAnswer(getState().draft, questionId, getValues),
                ),
            setPageIndex: pageIndex =>
                saveDraft({ ...getState().draft, pageIndex }),
            /** Counts photos that are not in the draft yet. Returns the function that ends the import. */
            beginPhotoImport: () => {
                addPhotoImportCount(1);
                return () => addPhotoImportCount(-1);
            },
        };
    });
