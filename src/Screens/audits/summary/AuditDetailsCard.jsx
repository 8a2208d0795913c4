import Card from "../../../Components/Card";
import DetailRow from "../../../Components/DetailRow";
import { formatDateTime, formatDuration } from "../../../Domain/dates";
import { joinDetails } from "../../../Domain/text";
import { formatMeters } from "../../../Domain/visits/distanceDisplay";
import { useUserRecord } from "../../../Queries/users";

const AuditDetailsCard = ({ audit, store, template }) => {
    const { data: auditor } = useUserRecord(audit.auditorId);
    const { data: reviewer } = useUserRecord(audit.reviewerId);
    const details = {
        Store: joinDetails(store?.name, store?.code),
        Questionnaire: `${template.name}, version ${audit.templateVersion}`,
        Auditor: auditor?.name,
        "Checked in":
            audit.checkIn &&
            `${formatMeters(audit.checkIn.distanceM)} from the store`,
        Finished: joinDetails(
            formatDateTime(audit.submittedAt),
            audit.isLate && "after the visit's date",
        ),
        "Time taken": formatDuration(
            Date.parse(audit.submittedAt) - Date.parse(audit.startedAt),
        ),
        Resubmitted:
            audit.submissionNumber > 1 && formatDateTime(audit.receivedAt),
        Reviewer: reviewer?.name,
        Reviewed: audit.reviewedAt && formatDateTime(audit.reviewedAt),
    };
    return (
        <Card title="Details">
            {Object.entries(details)
                .filter(([, value]) => value)
                .map(([label, value]) => (
                    <DetailRow key={label} label={label} value={value} />
                ))}
        </Card>
    );
};

export default AuditDetailsCard;
