import Card from "../../../Components/Card";
import ListRow from "../../../Components/ListRow";
import { formatDateTime } from "../../../Domain/dates";
import { formatPreciseDuration } from "../../../Domain/review/evidenceFlags";
import { joinDetails } from "../../../Domain/text";
import { formatMeters } from "../../../Domain/visits/distanceDisplay";
import FlagNotices from "./FlagNotices";

const CheckInEvidenceCard = ({ audit, flags }) => {
    const { checkIn, startedAt, submittedAt, isLate } = audit;
    const durationMs = Date.parse(submittedAt) - Date.parse(startedAt);
    return (
        <Card role="group" aria-label="Check-in evidence">
            <ListRow
                icon="map-marker-check-outline"
                tone={flags.length > 0 ? "warning" : "success"}
                title={`Checked in ${formatMeters(checkIn.distanceM)} from the store`}
                subtitle={[
                    joinDetails(
                        formatDateTime(checkIn.at),
                        `Accurate to ${formatMeters(checkIn.accuracyM)}`,
                    ),
                    joinDetails(
                        `Audit took ${formatPreciseDuration(durationMs)}`,
                        isLate && "Submitted late",
                    ),
                ].join("\n")}
            />
            <FlagNotices flags={flags} />
        </Card>
    );
};

export default CheckInEvidenceCard;
