import { createStore } from "zustand";
import { updateDraftAnswer } from "../Domain/audits/draft";
import { createDraftSlice } from "./draftSlice";

/** The open audit draft. */
export const createAuditEditorStore = (initialDraft, writeDraft) =>
    createStore((setState, getState) => {
        const addPhotoImportCount = count =>
            setState(state => ({
                photoImportCount: state.photoImportCount + count,
            }));

        return {
            ...createDraftSlice({
                initialDraft,
                writeDraft,
                setState,
                getState,
            }),
            photoImportCount: 0,
            updateAnswer: (questionId, getValues) =>
                getState().updateDraft(draft =>
                    updateDraftAnswer(draft, questionId, getValues),
                ),
            setPageIndex: pageIndex =>
                getState().updateDraft(draft => ({ ...draft, pageIndex })),
            /** Counts photos that are not in the draft yet. Returns the function that ends the import. */
            beginPhotoImport: () => {
                addPhotoImportCount(1);
                return () => addPhotoImportCount(-1);
            },
        };
    });
