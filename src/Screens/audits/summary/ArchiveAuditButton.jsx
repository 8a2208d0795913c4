import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import IconButton from "../../../Components/IconButton";
import PromptSheet from "../../../Components/overlays/PromptSheet";
import { useArchiveAudit } from "../../../Queries/audits";
import { useOutboxItem } from "../../../Queries/sync";

/** With `refusedItemId`, the prompt opens with the reason of that refused outbox item. */
const ArchiveAuditButton = ({ audit, refusedItemId }) => {
    const navigation = useNavigation();
    const archiveAudit = useArchiveAudit();
    const { data: refusedItem } = useOutboxItem(refusedItemId);
    const [isOpen, setIsOpen] = useState(false);
    const closePrompt = () => {
        setIsOpen(false);
        navigation.setParams({ refusedItemId: undefined });
    };
    return (
        <>
            {!audit.archivedAt && (
                <IconButton
                    icon="archive-outline"
                    label="Archive audit"
                    onPress={() => setIsOpen(true)}
                />
            )}
            {(isOpen || Boolean(refusedItem)) && (
                <PromptSheet
                    title="Archive this audit?"
                    message="It leaves the work lists and Insights, and stays in the history. This can't be undone."
                    label="Reason"
                    submitLabel="Archive"
                    initialValue={refusedItem?.payload.reason}
                    isDestructive
                    onSubmit={reason =>
                        archiveAudit({
                            auditId: audit.id,
                            reason,
                            replacedItemId: refusedItemId,
                        })
                    }
                    onClose={closePrompt}
                />
            )}
        </>
    );
};

export default ArchiveAuditButton;
