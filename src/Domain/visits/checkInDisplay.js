import { formatTime } from "../dates";
import { formatMeters } from "./distanceDisplay";
import { isAccurateEnough } from "./geofence";

/** Returns `{ title, message }`: the result of `checkIn`, and what the user does next. */
export const describeCheckIn = checkIn => {
    if (checkIn.passed) {
        return {
            title: "You're checked in",
            message: `Your location was confirmed at ${formatTime(checkIn.at)}.`,
        };
    }
    return {
        title: `Outside store area (${formatMeters(checkIn.distanceM)})`,
        message: isAccurateEnough(checkIn)
            ? `Move to within ${formatMeters(checkIn.storeRadiusM)} of the store and try again. Already there? Ask your manager to check the store's pin.`
            : "GPS accuracy is too low to confirm where you are. Move near a window or step outside, and try again.",
    };
};
