import { StyleSheet, Text } from "react-native";
import Badge from "../../Components/Badge";
import Row from "../../Components/Row";
import { textStyles, tones } from "../../Config/theme";
import {
    formatTicketTime,
    PRIORITY_BADGES,
    TICKET_STATUS_BADGES,
} from "../../Domain/tickets/display";
import { isOverdue } from "../../Domain/tickets/rules";
import { isEventQueued } from "../../Domain/tickets/timeline";
import { useRecordSyncState } from "../../Queries/sync";
import { useCurrentTime } from "../common/useCurrentTime";

const SyncStateText = ({ ticketId }) => {
    const hasFailed = useRecordSyncState(ticketId).data === "failed";
    return (
        <Text style={[styles.time, hasFailed && styles.error]}>
            {hasFailed ? "Not sent" : "Waiting to sync"}
        </Text>
    );
};

/** The status, priority and due time of a ticket or of its summary, which has no `events`. */
const TicketBadges = ({ ticket }) => {
    const now = useCurrentTime();
    const isQueued = ticket.events?.some(isEventQueued);
    return (
        <Row>
            <Badge {...TICKET_STATUS_BADGES[ticket.status]} />
            <Badge {...PRIORITY_BADGES[ticket.priority]} />
            {Boolean(ticket.archivedAt) && (
                <Badge label="Archived" icon="archive-outline" />
            )}
            {isQueued ? (
                <SyncStateText ticketId={ticket.id} />
            ) : (
                <Text
                    style={[
                        styles.time,
                        isOverdue(ticket, now) && styles.error,
                    ]}
                >
                    {formatTicketTime(ticket, now)}
                </Text>
            )}
        </Row>
    );
};

const styles = StyleSheet.create({
    time: { ...textStyles.caption, marginLeft: "auto" },
    error: { ...textStyles.badge, color: tones.error.color },
});

export default TicketBadges;
