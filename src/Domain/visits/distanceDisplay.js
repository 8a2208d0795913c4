import { formatNumber } from "../text";
import { calculateHaversineMeters } from "./geofence";

// The no-break space keeps a value and its unit on one line.
const appendUnit = (value, unit) => `${value}\u00a0${unit}`;

/** Rounds up, so that a value beyond a limit is never displayed as equal to it. */
export const formatMeters = distanceM =>
    appendUnit(formatNumber(Math.ceil(distanceM)), "m");

/** Returns "400 m", "1.2 km" or "1,250 km". */
export const formatDistance = distanceM => {
    if (distanceM <= 999) {
        return formatMeters(distanceM);
    }
    const distanceKm = distanceM / 1000;
    return distanceKm < 100
        ? appendUnit(distanceKm.toFixed(1), "km")
        : appendUnit(formatNumber(Math.round(distanceKm)), "km");
};

/** Returns the formatted distance from `position` to `store`, or null without a position. */
export const formatStoreDistance = (position, store) =>
    position ? formatDistance(calculateHaversineMeters(position, store)) : null;
