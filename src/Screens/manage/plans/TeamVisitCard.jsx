import Card from "../../../Components/Card";
import IconCaption from "../../../Components/IconCaption";
import ListRow from "../../../Components/ListRow";
import { formatTime } from "../../../Domain/dates";
import { formatCount, joinDetails } from "../../../Domain/text";
import { formatMeters } from "../../../Domain/visits/distanceDisplay";
import { getVisitStatus } from "../../../Domain/visits/visitStatus";
import VisitStatusBadge from "../../visits/VisitStatusBadge";
import { getRecordName } from "./planDisplay";

const describeCheckIns = checkIns => {
    const passedCheckIn = checkIns.find(checkIn => checkIn.passed);
    const { at, distanceM, accuracyM } = passedCheckIn ?? checkIns.at(-1);
    const distanceText = `${formatMeters(distanceM)} from the store`;
    return passedCheckIn
        ? {
              icon: "map-marker-check-outline",
              tone: "success",
              text: joinDetails(
                  `Checked in at ${formatTime(at)}`,
                  distanceText,
              ),
          }
        : {
              icon: "map-marker-alert-outline",
              tone: "warning",
              text: joinDetails(
                  `${formatCount(checkIns.length, "failed check-in")}, last at ${formatTime(at)}`,
                  distanceText,
                  `GPS accuracy ${formatMeters(accuracyM)}`,
              ),
          };
};

/** A visit from `joinVisitRecords` as a manager sees it: its status and its check-ins. */
const TeamVisitCard = ({ visit, now, leading, subtitle, children }) => (
    <Card>
        <ListRow
            leading={leading}
            title={getRecordName(visit.store)}
            subtitle={subtitle}
            trailing={<VisitStatusBadge status={getVisitStatus(visit, now)} />}
        />
        {visit.checkIns.length > 0 && (
            <IconCaption {...describeCheckIns(visit.checkIns)} />
        )}
        {children}
    </Card>
);

export default TeamVisitCard;
