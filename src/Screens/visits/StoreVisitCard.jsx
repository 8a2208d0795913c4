import Card from "../../Components/Card";
import ListRow from "../../Components/ListRow";
import RowGroup from "../../Components/RowGroup";
import { formatLongDate, formatTime } from "../../Domain/dates";
import { describeCheckIn } from "../../Domain/visits/checkInDisplay";
import { formatMeters } from "../../Domain/visits/distanceDisplay";
import { getVisitStatus, isVisitToday } from "../../Domain/visits/visitStatus";
import VisitStatusBadge from "./VisitStatusBadge";

const getCheckInRowProps = checkIn => {
    if (!checkIn) {
        return {
            icon: "map-marker-outline",
            tone: "neutral",
            title: "Not checked in",
        };
    }
    const time = formatTime(checkIn.at);
    return checkIn.passed
        ? {
              icon: "map-marker-check-outline",
              tone: "success",
              title: `Checked in at ${time}`,
              subtitle: `${formatMeters(checkIn.distanceM)} from the store`,
          }
        : {
              icon: "map-marker-alert-outline",
              tone: "error",
              title: describeCheckIn(checkIn).title,
              subtitle: `Tried at ${time} · GPS accuracy ${formatMeters(checkIn.accuracyM)}`,
          };
};

const StoreVisitCard = ({ visit, now }) => (
    <Card
        title={
            isVisitToday(visit, now)
                ? "Today's visit"
                : `Visit on ${formatLongDate(visit.date)}`
        }
    >
        <RowGroup>
            <ListRow
                icon="clipboard-list-outline"
                tone="indigo"
                title={visit.templateName}
                subtitle={`Stop ${visit.stopNumber}`}
                trailing={
                    <VisitStatusBadge status={getVisitStatus(visit, now)} />
                }
            />
            <ListRow {...getCheckInRowProps(visit.checkIn)} />
        </RowGroup>
    </Card>
);

export default StoreVisitCard;
