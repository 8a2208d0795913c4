import { useNavigation } from "@react-navigation/native";
import Notice from "../../../Components/Notice";
import { formatShortDate } from "../../../Domain/dates";
import { useAuditSyncState } from "../../../Queries/audits";

const AuditNotices = ({ audit }) => {
    const navigation = useNavigation();
    const { data: syncState } = useAuditSyncState(audit.id);
    const action = {
        label: "Open Sync center",
        onPress: () => navigation.navigate("SyncCenter"),
    };
    return (
        <>
            {syncState === "pending" && (
                <Notice
                    icon="cloud-upload-outline"
                    title="Waiting to sync"
                    message="It's saved on this phone, and is sent while the app is open and connected."
                    action={action}
                />
            )}
            {syncState === "failed" && (
                <Notice
                    tone="error"
                    title="Couldn't be sent"
                    message="Nothing is lost. See what went wrong and send it again."
                    action={action}
                />
            )}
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
