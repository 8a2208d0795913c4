import { useRef, useState } from "react";
import { useShowError } from "./overlays/SnackbarProvider";

/**
 * Returns `[handlePress, isPending]`. While the promise of `onPress` is pending, further presses are
 * ignored; an error is shown in the snackbar.
 */
export const useGuardedPress = onPress => {
    const showError = useShowError();
    const [isPending, setIsPending] = useState(false);
    // State updates too late to stop the second tap of a double tap.
    const isPendingRef = useRef(false);

    const handlePress = async () => {
        if (isPendingRef.current) {
            return;
        }
        try {
            const result = onPress();
            if (typeof result?.then === "function") {
                isPendingRef.current = true;
                setIsPending(true);
                await result;
            }
        } catch (error) {
            showError(error);
        } finally {
            isPendingRef.current = false;
            setIsPending(false);
        }
    };

    return [handlePress, isPending];
};
