import Notice from "../../Components/Notice";
import ScreenScroll from "../../Components/ScreenScroll";
import ErrorState from "../../Components/states/ErrorState";
import Skeleton from "../../Components/states/Skeleton";
import {
    useHasCompletedPull,
    useRequestSync,
    useSyncStatus,
} from "../../Queries/sync";

/** Wraps a tab's body, so that data which has not arrived yet is not shown as an empty list. */
const FirstSyncGate = ({ children }) => {
    const { data: hasCompletedPull } = useHasCompletedPull();
    const pullError = useSyncStatus(
        status => hasCompletedPull === false && status.pullError,
    );
    const requestSync = useRequestSync();
    if (hasCompletedPull) {
        return children;
    }
    return (
        <ScreenScroll>
            {hasCompletedPull === false && !pullError && (
                <Notice
                    icon="cloud-download-outline"
                    message="Getting your work ready to use offline. Keep the app open."
                />
            )}
            {pullError ? (
                <ErrorState error={pullError} onRetry={requestSync} />
            ) : (
                <Skeleton />
            )}
        </ScreenScroll>
    );
};

export default FirstSyncGate;
