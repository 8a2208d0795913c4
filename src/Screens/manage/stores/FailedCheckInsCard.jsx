import { useWatch } from "react-hook-form";
import { Text, View } from "react-native";
import Badge from "../../../Components/Badge";
import Button from "../../../Components/Button";
import Card from "../../../Components/Card";
import ListRow from "../../../Components/ListRow";
import Row from "../../../Components/Row";
import RowGroup from "../../../Components/RowGroup";
import { useCollapsedRows } from "../../../Components/useCollapsedRows";
import { textStyles } from "../../../Config/theme";
import { formatDateTime } from "../../../Domain/dates";
import {
    formatCoordinates,
    parseCoordinates,
} from "../../../Domain/stores/coordinates";
import { joinDetails } from "../../../Domain/text";
import { formatDistance } from "../../../Domain/visits/distanceDisplay";
import {
    evaluateGeofence,
    isAccurateEnough,
} from "../../../Domain/visits/geofence";
import { useFailedCheckIns } from "../../../Queries/stores";

const COLLAPSED_ROW_COUNT = 2;

const isSamePoint = (point, otherPoint) =>
    formatCoordinates(point) === formatCoordinates(otherPoint);

const getResultBadge = (checkIn, geofence, isAtPin) => {
    if (!isAccurateEnough(checkIn)) {
        return { tone: "warning", label: "Signal too weak" };
    }
    if (isAtPin) {
        return { tone: "success", label: "At the pin" };
    }
    const { distanceM, passed } = evaluateGeofence(checkIn, geofence);
    return passed
        ? { tone: "success", label: "Now inside the area" }
        : { tone: "error", label: `${formatDistance(distanceM)} from the pin` };
};

const FailedCheckInRow = ({ checkIn, geofence, onMovePin }) => {
    const isAtPin = isSamePoint(checkIn, geofence);
    const timeText = formatDateTime(checkIn.at);
    return (
        <View>
            <ListRow
                icon="map-marker-alert-outline"
                tone="warning"
                title={checkIn.userName}
                subtitle={joinDetails(
                    timeText,
                    `Accurate to ${formatDistance(checkIn.accuracyM)}`,
                )}
            />
            <Row justifyContent="space-between">
                <Badge {...getResultBadge(checkIn, geofence, isAtPin)} />
                <Button
                    variant="text"
                    label="Move pin here"
                    aria-label={`Move pin here: ${checkIn.userName}, ${timeText}`}
                    disabled={isAtPin || !isAccurateEnough(checkIn)}
                    onPress={() => onMovePin(checkIn)}
                />
            </Row>
        </View>
    );
};

/** Compares the failed check-ins at `store` with the pin and radius that are in the form. */
const FailedCheckInsCard = ({ store, control, onMovePin }) => {
    const { data: checkIns = [] } = useFailedCheckIns(store.id);
    const [coordinates, radiusM] = useWatch({
        control,
        name: ["coordinates", "radiusM"],
    });
    const { visibleItems, action } = useCollapsedRows(
        checkIns,
        COLLAPSED_ROW_COUNT,
    );
    if (checkIns.length === 0) {
        return null;
    }

    const geofence = {
        ...store,
        ...parseCoordinates(coordinates),
        radiusM: Number(radiusM),
    };
    return (
        <Card title="Failed check-ins" action={action}>
            <Text aria-live="polite" style={textStyles.secondary}>
                {isSamePoint(geofence, store)
                    ? "If the auditor was at the store, its pin may be in the wrong place."
                    : "The pin has moved. Save the store, then ask the auditor to retry."}
            </Text>
            <RowGroup>
                {visibleItems.map(checkIn => (
                    <FailedCheckInRow
                        key={checkIn.id}
                        checkIn={checkIn}
                        geofence={geofence}
                        onMovePin={onMovePin}
                    />
                ))}
            </RowGroup>
        </Card>
    );
};

export default FailedCheckInsCard;
