import { createStore } from "zustand";
import { updateDecisions } from "../Domain/review/draft";
import { isUndecided } from "../Domain/review/rules";
import { createDraftSlice } from "./draftSlice";

/** The open review. */
export const createReviewEditorStore = (initialDraft, writeDraft) =>
    createStore((setState, getState) => {
        const saveDecisions = (isMatch, values) =>
            getState().updateDraft(draft =>
                updateDecisions(draft, isMatch, values),
            );
        return {
            ...createDraftSlice({
                initialDraft,
                writeDraft,
                setState,
                getState,
            }),
            setDecision: (questionId, values) =>
                saveDecisions(
                    decision => decision.questionId === questionId,
                    values,
                ),
            approveUndecided: () =>
                saveDecisions(isUndecided, { qcState: "approved" }),
        };
    });
