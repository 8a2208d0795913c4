import Card from "../../Components/Card";
import ListRow from "../../Components/ListRow";
import Notice from "../../Components/Notice";
import { isConnectionError } from "../../Domain/AppError";
import { formatDateTime } from "../../Domain/dates";
import { getErrorMessage } from "../../Domain/errorMessages";
import { formatCount } from "../../Domain/text";
import { useLastSyncTime, useSyncStatus } from "../../Queries/sync";

const SyncStatusCard = ({ itemCount }) => {
    const { data: lastSyncTime } = useLastSyncTime();
    const pullError = useSyncStatus(status => status.pullError);
    const hasItems = itemCount > 0;
    return (
        <Card>
            <ListRow
                icon={hasItems ? "cloud-upload-outline" : "cloud-check-outline"}
                tone={hasItems ? "warning" : "success"}
                title={
                    hasItems
                        ? `${formatCount(itemCount, "change")} to send`
                        : "Nothing to send"
                }
                subtitle={
                    lastSyncTime
                        ? `Last synced: ${formatDateTime(lastSyncTime)}`
                        : "Not synced yet"
                }
            />
            {pullError && !isConnectionError(pullError) && (
                <Notice
                    tone="warning"
                    title="Couldn't get the latest updates"
                    message={getErrorMessage(pullError)}
                />
            )}
        </Card>
    );
};

export default SyncStatusCard;
