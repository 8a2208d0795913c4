import Notice from "../../Components/Notice";
import { useNavigation } from "@react-navigation/native";
import { Text } from "react-native";
import Card from "../../Components/Card";
import DetailRow from "../../Components/DetailRow";
import Divider from "../../Components/Divider";
import { textStyles } from "../../Config/theme";
import { formatDateTime, formatShortDate } from "../../Domain/dates";
import { joinDetails } from "../../Domain/text";
import { useTemplateRecord } from "../../Queries/templates";
import { useTicketAudit } from "../../Queries/tickets";
import PhotoStrip from "../common/photos/PhotoStrip";
import TicketBadges from "./TicketBadges";

const AuditLinkRow = ({ ticket }) => {
    const navigation = useNavigation();
    const audit = useTicketAudit(ticket);
    const { data: template } = useTemplateRecord(audit?.templateId);
    if (!audit || !template) {
        return null;
    }
    const routeName = audit.isDraft ? "AuditRun" : "AuditSummary";
    return (
        <DetailRow
            label="From audit"
            value={`${template.name}, ${formatShortDate(audit.startedAt)}`}
            onPress={() =>
                navigation.navigate(
                    routeName,
                    { auditId: ticket.auditId },
                    { pop: audit.isDraft },
                )
            }
        />
    );
};

/** With `onChooseAssignee`, the assignee is a link that changes it. */
const TicketDetailsCard = ({
    ticket,
    store,
    getUserName,
    onChooseAssignee,
}) => {
    const unassignedLabel = onChooseAssignee ? "Choose someone" : "No one";
    return (
        <Card>
            <TicketBadges ticket={ticket} />
            <Text selectable style={textStyles.rowTitle}>
                {ticket.description}
            </Text>
            {ticket.photoIds.length > 0 && (
                <PhotoStrip photoIds={ticket.photoIds} />
            )}
            {Boolean(ticket.resolutionNote) && (
                <Notice
                    tone="success"
                    title="Resolution"
                    message={ticket.resolutionNote}
                />
            )}
            <Divider />
            <DetailRow
                label="Assigned to"
                value={
                    ticket.assigneeId
                        ? getUserName(ticket.assigneeId)
                        : unassignedLabel
                }
                onPress={onChooseAssignee}
            />
            <DetailRow label="Category" value={ticket.category} />
            <DetailRow label="Due" value={formatDateTime(ticket.dueAt)} />
            {store && (
                <DetailRow
                    label="Store"
                    value={joinDetails(store.name, store.code)}
                />
            )}
            {Boolean(store?.addressText) && (
                <DetailRow label="Address" value={store.addressText} />
            )}
            {Boolean(ticket.questionText) && (
                <DetailRow label="Finding" value={ticket.questionText} />
            )}
            {Boolean(ticket.auditId) && <AuditLinkRow ticket={ticket} />}
        </Card>
    );
};

export default TicketDetailsCard;
