import PromptSheet from "../../Components/overlays/PromptSheet";
import { useArchiveAudit } from "../../Queries/audits";

/** With `refusedItem`, it starts from that outbox item's reason and replaces the item. */
const ArchiveAuditSheet = ({ auditId, refusedItem, onClose }) => {
    const archiveAudit = useArchiveAudit();
    return (
        <PromptSheet
            title="Archive this audit?"
            message="It leaves the work lists and Insights, and stays in the history. This can't be undone."
            label="Reason"
            submitLabel="Archive"
            initialValue={refusedItem?.payload.reason}
            isDestructive
            onSubmit={reason =>
                archiveAudit({
                    auditId,
                    reason,
                    replacedItemId: refusedItem?.id,
                })
            }
            onClose={onClose}
        />
    );
};

export default ArchiveAuditSheet;
