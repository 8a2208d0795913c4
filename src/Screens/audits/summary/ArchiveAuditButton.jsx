import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import IconButton from "../../../Components/IconButton";
import { useOutboxItem } from "../../../Queries/sync";
import ArchiveAuditSheet from "../ArchiveAuditSheet";

/** With `refusedItemId`, the prompt opens with the reason of that refused outbox item. */
const ArchiveAuditButton = ({ audit, refusedItemId }) => {
    const navigation = useNavigation();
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
                <ArchiveAuditSheet
                    auditId={audit.id}
                    refusedItem={refusedItem}
                    onClose={closePrompt}
                />
            )}
        </>
    );
};

export default ArchiveAuditButton;
