import { useState } from "react";
import { Text } from "react-native";
import ActionRow from "../../Components/ActionRow";
import IconButton from "../../Components/IconButton";
import BottomSheet from "../../Components/overlays/BottomSheet";
import { textStyles } from "../../Config/theme";
import { useShareExport } from "../../Queries/insights";
import { useHasModule } from "../../Queries/session";

/** A header action that shares CSV files. Tickets are offered only with `ticketFilters`. */
const ExportButton = ({ auditFilters, ticketFilters }) => {
    const [isOpen, setIsOpen] = useState(false);
    const shareExport = useShareExport();
    const canExport = useHasModule("insights");
    const canReadTickets = useHasModule("tickets");
    if (!canExport) {
        return null;
    }

    const shareAndClose = async (exportName, filters) => {
        await shareExport(exportName, filters);
        setIsOpen(false);
    };

    return (
        <>
            <IconButton
                icon="tray-arrow-up"
                label="Export"
                onPress={() => setIsOpen(true)}
            />
            {isOpen && (
                <BottomSheet title="Export" onClose={() => setIsOpen(false)}>
                    <Text style={textStyles.secondary}>
                        Share a CSV file of everything that matches your
                        filters. It opens in Excel.
                    </Text>
                    <ActionRow
                        icon="clipboard-check-outline"
                        tone="info"
                        title="Audits"
                        subtitle="Scores and QC status"
                        onPress={() => shareAndClose("audits", auditFilters)}
                    />
                    <ActionRow
                        icon="alert-circle-outline"
                        tone="error"
                        title="Findings"
                        subtitle="Every failed question, with its comment"
                        onPress={() => shareAndClose("findings", auditFilters)}
                    />
                    {ticketFilters && canReadTickets && (
                        <ActionRow
                            icon="wrench-outline"
                            tone="warning"
                            title="Tickets"
                            subtitle="Raised in this period"
                            onPress={() =>
                                shareAndClose("tickets", ticketFilters)
                            }
                        />
                    )}
                </BottomSheet>
            )}
        </>
    );
};

export default ExportButton;
