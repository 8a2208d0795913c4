import { useState } from "react";
import { ActivityIndicator, Text } from "react-native";
import IconButton from "../../Components/IconButton";
import ListRow from "../../Components/ListRow";
import BottomSheet from "../../Components/overlays/BottomSheet";
import { useGuardedPress } from "../../Components/useGuardedPress";
import { palette, textStyles } from "../../Config/theme";
import { useShareExport } from "../../Queries/insights";
import { useHasModule } from "../../Queries/session";

const ExportRow = ({ onPress, ...rowProps }) => {
    const [handlePress, isPending] = useGuardedPress(onPress);

    return (
        <ListRow
            {...rowProps}
            aria-busy={isPending}
            trailing={
                isPending && (
                    <ActivityIndicator color={palette.primary} aria-hidden />
                )
            }
            onPress={handlePress}
        />
    );
};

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
                    <ExportRow
                        icon="clipboard-check-outline"
                        tone="info"
                        title="Audits"
                        subtitle="Scores and QC status"
                        onPress={() => shareAndClose("audits", auditFilters)}
                    />
                    <ExportRow
                        icon="alert-circle-outline"
                        tone="error"
                        title="Findings"
                        subtitle="Every failed question, with its comment"
                        onPress={() => shareAndClose("findings", auditFilters)}
                    />
                    {ticketFilters && canReadTickets && (
                        <ExportRow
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
