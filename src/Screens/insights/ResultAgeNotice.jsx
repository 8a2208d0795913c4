import Notice from "../../Components/Notice";
import { HOUR_MS } from "../../Config/durations";
import { formatDuration } from "../../Domain/dates";
import { useSyncStatus } from "../../Queries/sync";
import { useCurrentTime } from "../common/useCurrentTime";

const MAX_UNLABELLED_AGE_MS = HOUR_MS;

/** States the age of a snapshot query's result whenever it may be out of date. */
const ResultAgeNotice = ({ query }) => {
    const ageMs = useCurrentTime() - Date.parse(query.fetchedAt);
    const isOffline = useSyncStatus(status => status.isOffline);
    if (!isOffline && !query.error && ageMs <= MAX_UNLABELLED_AGE_MS) {
        return null;
    }

    return (
        <Notice
            tone="warning"
            icon="history"
            message={`These figures are from ${formatDuration(ageMs)} ago.`}
            action={
                !isOffline && {
                    label: "Update",
                    onPress: () => query.refetch({ throwOnError: true }),
                }
            }
        />
    );
};

export default ResultAgeNotice;
