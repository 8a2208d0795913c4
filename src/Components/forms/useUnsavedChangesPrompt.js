import {
    CommonActions,
    useNavigation,
    usePreventRemove,
} from "@react-navigation/native";
import { useRef } from "react";
import { useConfirm } from "../overlays/ConfirmProvider";

/** Closes a form without its prompt, for a caller that has already asked the user. */
export const CONFIRMED_GO_BACK_ACTION = {
    ...CommonActions.goBack(),
    payload: { isConfirmed: true },
};

/** Returns a function that resolves whether the user agrees to lose their input. */
export const useConfirmDiscard = () => {
    const requestConfirmation = useConfirm();
    return () =>
        requestConfirmation({
            title: "Discard your changes?",
            message: "What you entered hasn't been saved.",
            confirmLabel: "Discard",
            cancelLabel: "Keep editing",
            isDestructive: true,
        });
};

/**
 * Asks before the screen closes while `hasUnsavedChanges`. Returns `markSaved`, to call between a
 * successful save and the navigation that follows it. `onClose` is called when the screen closes
 * with those changes saved or discarded.
 */
export const useUnsavedChangesPrompt = (hasUnsavedChanges, onClose) => {
    const navigation = useNavigation();
    const confirmDiscard = useConfirmDiscard();
    const isSavedRef = useRef(false);
    usePreventRemove(hasUnsavedChanges, async ({ data }) => {
        if (
            isSavedRef.current ||
            data.action.payload?.isConfirmed ||
            (await confirmDiscard())
        ) {
            onClose?.();
            navigation.dispatch(data.action);
        }
    });
    return () => {
        isSavedRef.current = true;
    };
};
