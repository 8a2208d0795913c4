import { useEffect, useRef } from "react";
import { useSnackbar } from "../../Components/overlays/SnackbarProvider";
import { useUnsyncedCounts } from "../../Queries/sync";

/** Announces a failed outbox item on any screen, replacing the confirmation of its local save. */
const SyncFailureAnnouncer = () => {
    const showSnackbar = useSnackbar();
    const failedCount = useUnsyncedCounts().data?.failedCount;
    const previousCountRef = useRef(failedCount);
    useEffect(() => {
        if (failedCount > previousCountRef.current) {
            showSnackbar(
                "A change didn't go through. It's still on this phone.",
                { isError: true },
            );
        }
        previousCountRef.current = failedCount;
    }, [failedCount, showSnackbar]);
    return null;
};

export default SyncFailureAnnouncer;
