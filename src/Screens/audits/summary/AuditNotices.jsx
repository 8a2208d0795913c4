import Notice from "../../../Components/Notice";
import { formatShortDate } from "../../../Domain/dates";
import { useRecordSyncState } from "../../../Queries/sync";
import SyncStateNotice from "../../sync/SyncStateNotice";

const AuditNotices = ({ audit }) => {
    const { data: syncState } = useRecordSyncState(audit.id);
    return (
        <>
            {syncState && <SyncStateNotice syncState={syncState} />}
            {Boolean(audit.archivedAt) && (
                <Notice
                    tone="warning"
                    icon="archive-outline"
                    title={`Archived on ${formatShortDate(audit.archivedAt)}`}
                    message={audit.archiveReason}
                />
            )}
        </>
    );
};

export default AuditNotices;
