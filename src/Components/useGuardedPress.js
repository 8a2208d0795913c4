import { useRef, useState } from "react";
import { useShowError } from "./overlays/SnackbarProvider";

/**
 * Returns `[handlePress, isPending]`. While the promise of `onPress` is pending, further presses are
 * ignored; a rejection is shown in the snackbar.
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
        const result = onPress();
        if (typeof result?.then !== "function") {
            return;
        }
        isPendingRef.current = true;
        setIsPending(true);
        await result.catch(showError);
        isPendingRef.current = false;
        setIsPending(false);
    };

    return [handlePress, isPending];
};
