import ListRow from "../../Components/ListRow";
import { joinDetails } from "../../Domain/text";
import { formatStoreDistance } from "../../Domain/visits/distanceDisplay";
import { getVisitStatus } from "../../Domain/visits/visitStatus";
import StopMarker from "./StopMarker";
import VisitStatusBadge from "./VisitStatusBadge";

/** A visit, from `readVisitDetails`, as a row of a card. With `position` it shows the distance. */
const VisitRow = ({ visit, now, position, onPress }) => {
    const status = getVisitStatus(visit, now);
    return (
        <ListRow
            leading={
                <StopMarker stopNumber={visit.stopNumber} status={status} />
            }
            title={visit.store.name}
            subtitle={joinDetails(
                visit.templateName,
                formatStoreDistance(position, visit.store),
            )}
            trailing={<VisitStatusBadge status={status} />}
            onPress={onPress}
        />
    );
};

export default VisitRow;
