import { useEffect, useEffectEvent, useRef } from "react";
import { useShowError } from "../../../../Components/overlays/SnackbarProvider";
import { useServices } from "../../../../Services/ServicesContext";

// A write serialises every question, so keystrokes in the name field share one.
const NAME_DEBOUNCE_MS = 300;

/**
 * Keeps the local draft of `edit` equal to the editor's input while `isDirty`. `getValues` and
 * `subscribe` are those of the name's form. Returns `closeLocalDraft()`, which deletes the draft
 * and stops further writes. Unmounting keeps the draft, since an expired session unmounts too.
 */
export const useLocalDraft = (
    edit,
    { categories, isDirty, getValues, subscribe },
) => {
    const { appState } = useServices();
    const showError = useShowError();
    const hasDraftRef = useRef(edit.isRestored);
    const isClosedRef = useRef(false);

    const deleteDraft = () => {
        if (hasDraftRef.current) {
            hasDraftRef.current = false;
            edit.deleteLocalDraft().catch(showError);
        }
    };

    const persistInput = useEffectEvent(() => {
        if (isDirty && !isClosedRef.current) {
            hasDraftRef.current = true;
            edit.saveLocalDraft({ ...getValues(), categories }).catch(
                showError,
            );
        } else {
            deleteDraft();
        }
    });

    useEffect(() => persistInput(), [categories, isDirty]);

    useEffect(() => {
        let timeoutId;
        const unsubscribe = subscribe({
            formState: { values: true },
            callback: () => {
                clearTimeout(timeoutId);
                timeoutId = setTimeout(() => persistInput(), NAME_DEBOUNCE_MS);
            },
        });
        return () => {
            clearTimeout(timeoutId);
            unsubscribe();
        };
    }, [subscribe]);

    // The debounce timer does not run in the background, where the OS can terminate the process.
    useEffect(
        () => appState.subscribe(isActive => !isActive && persistInput()),
        [appState],
    );

    return () => {
        isClosedRef.current = true;
        deleteDraft();
    };
};
