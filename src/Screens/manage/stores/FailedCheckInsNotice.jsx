import Notice from "../../../Components/Notice";
import { formatCount } from "../../../Domain/text";
import { evaluateGeofence } from "../../../Domain/visits/geofence";
import { useFailedCheckIns } from "../../../Queries/stores";

/** Counts the failed check-ins that the current pin and radius of `store` would still refuse. */
const FailedCheckInsNotice = ({ store, onReview }) => {
    const { data: checkIns = [] } = useFailedCheckIns(store.id);
    const failedCount = checkIns.filter(
        checkIn => !evaluateGeofence(checkIn, store).passed,
    ).length;
    return (
        failedCount > 0 && (
            <Notice
                tone="warning"
                icon="map-marker-alert-outline"
                message={`${formatCount(failedCount, "check-in")} failed here recently.`}
                action={{ label: "Review the pin", onPress: onReview }}
            />
        )
    );
};

export default FailedCheckInsNotice;
