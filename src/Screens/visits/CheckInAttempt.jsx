import EmptyState from "../../Components/states/EmptyState";
import { getErrorMessage } from "../../Domain/errorMessages";
import { useServices } from "../../Services/ServicesContext";
import CheckInLayout from "./CheckInLayout";
import CheckInResult from "./CheckInResult";
import { LOCATION_ERROR_STATES } from "./locationErrorStates";
import { useCheckInAttempt } from "./useCheckInAttempt";

const LOCATING_BUTTON = { label: "Checking in…", isBusy: true };

const describeError = error =>
    LOCATION_ERROR_STATES[error.code] ?? {
        icon: "alert-circle-outline",
        title: "Couldn't check in",
        message: getErrorMessage(error),
    };

/** Check-in until an attempt passes: locating, a failed attempt, or what prevents one. */
const CheckInAttempt = ({ visit }) => {
    const { permissions } = useServices();
    const { checkIn, error, retryCheckIn } = useCheckInAttempt(visit);
    const retryButton = {
        label: "Retry",
        icon: "crosshairs-gps",
        onPress: retryCheckIn,
    };

    if (!error) {
        return (
            <CheckInLayout
                visit={visit}
                primary={
                    checkIn?.passed === false ? retryButton : LOCATING_BUTTON
                }
            >
                <CheckInResult store={visit.store} checkIn={checkIn} />
            </CheckInLayout>
        );
    }

    const { offersSettings, requiresSettings, ...errorStateProps } =
        describeError(error);
    const settingsButton = offersSettings && {
        label: "Open Settings",
        onPress: permissions.openSettings,
    };
    const [primary, secondary] = requiresSettings
        ? [settingsButton, retryButton]
        : [retryButton, settingsButton];
    return (
        <CheckInLayout visit={visit} primary={primary} secondary={secondary}>
            <EmptyState tone="warning" {...errorStateProps} />
        </CheckInLayout>
    );
};

export default CheckInAttempt;
