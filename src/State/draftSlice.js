/**
 * The state of an open draft. A change shows at once and is then written with `writeDraft`. After a
 * failed write it stays in memory, so the next write stores it.
 */
export const createDraftSlice = ({
    initialDraft,
    writeDraft,
    setState,
    getState,
}) => {
    /** Resolves the error of the write, or null. */
    const updateDraft = async getUpdatedDraft => {
        const draft = getUpdatedDraft(getState().draft);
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
    return {
        draft: initialDraft,
        isSaving: false,
        saveError: null,
        updateDraft,
        saveDraft: () => updateDraft(draft => draft),
    };
};
