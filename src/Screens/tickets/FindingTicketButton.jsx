import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { v4 as createUuid } from "uuid";
import Badge from "../../Components/Badge";
import Button from "../../Components/Button";
import ListRow from "../../Components/ListRow";
import { useSnackbar } from "../../Components/overlays/SnackbarProvider";
import { palette, radii, space } from "../../Config/theme";
import { formatRelativeDate } from "../../Domain/dates";
import { formatCount, joinDetails } from "../../Domain/text";
import {
    formatTicketName,
    TICKET_STATUS_BADGES,
} from "../../Domain/tickets/display";
import { prefillFromFinding } from "../../Domain/tickets/findings";
import { useCopyPhoto } from "../../Queries/photos";
import { useHasModule } from "../../Queries/session";
import { useFindingTickets } from "../../Queries/tickets";

const LinkedTicketRow = ({ ticket, auditId }) => {
    const navigation = useNavigation();
    return (
        <View style={styles.ticket}>
            <ListRow
                title={formatTicketName(ticket)}
                subtitle={joinDetails(
                    ticket.auditId === auditId
                        ? "From this audit"
                        : "Already raised",
                    formatRelativeDate(ticket.createdAt),
                )}
                trailing={<Badge {...TICKET_STATUS_BADGES[ticket.status]} />}
                onPress={() =>
                    navigation.navigate("TicketDetail", { ticketId: ticket.id })
                }
            />
        </View>
    );
};

const FindingTickets = ({ finding, style }) => {
    const { auditId, storeId, question, answer } = finding;
    const navigation = useNavigation();
    const copyPhoto = useCopyPhoto();
    const showSnackbar = useSnackbar();
    const tickets = useFindingTickets({
        auditId,
        storeId,
        questionId: question.id,
    });

    const openForm = async () => {
        const ticketId = createUuid();
        const results = await Promise.allSettled(
            answer.photoIds.map(photoId =>
                copyPhoto(photoId, { collection: "tickets", id: ticketId }),
            ),
        );
        const photoIds = results.flatMap(result => result.value ?? []);
        // Offline, a photo that is only on the server cannot be copied, which must not block the ticket.
        if (photoIds.length < results.length) {
            const missingPhotos = formatCount(
                results.length - photoIds.length,
                "photo",
            );
            showSnackbar(
                `${missingPhotos} couldn't be copied from the audit.`,
                { isError: true },
            );
        }
        navigation.navigate("TicketForm", {
            ...prefillFromFinding(finding),
            ticketId,
            photoIds,
        });
    };

    return (
        <View style={[tickets.length > 0 && styles.withTickets, style]}>
            {tickets.map(ticket => (
                <LinkedTicketRow
                    key={ticket.id}
                    ticket={ticket}
                    auditId={auditId}
                />
            ))}
            <Button
                variant="text"
                icon="wrench-outline"
                label={
                    tickets.length > 0 ? "Raise another ticket" : "Raise ticket"
                }
                onPress={openForm}
                style={styles.button}
            />
        </View>
    );
};

/** For a "No" `answer`: the store's existing tickets for `question`, then the button that raises one. */
const FindingTicketButton = ({ style, ...finding }) =>
    useHasModule("tickets") &&
    finding.answer.value === "no" && (
        <FindingTickets finding={finding} style={style} />
    );

const styles = StyleSheet.create({
    withTickets: { width: "100%" },
    ticket: {
        marginTop: space.md,
        paddingHorizontal: space.md,
        paddingVertical: space.sm,
        borderRadius: radii.button,
        backgroundColor: palette.background,
    },
    button: { alignSelf: "flex-start" },
});

export default FindingTicketButton;
