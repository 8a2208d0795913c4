import { sortByTime } from "../arrays";
import { evaluateGeofence } from "./geofence";

/** @returns {import("../../Api/schema").components["schemas"]["CheckInCreate"]} */
export const createCheckInPayload = ({ visit, store, position, now }) => ({
    visitId: visit.id,
    lat: position.lat,
    lng: position.lng,
    accuracyM: position.accuracyM,
    isMocked: position.isMocked,
    storeLat: store.lat,
    storeLng: store.lng,
    storeRadiusM: store.radiusM,
    at: new Date(now).toISOString(),
});

/** Returns `payload` with the `distanceM` and `passed` that the server derives from it. */
export const evaluateCheckIn = payload => ({
    ...payload,
    ...evaluateGeofence(payload, {
        lat: payload.storeLat,
        lng: payload.storeLng,
        radiusM: payload.storeRadiusM,
    }),
});

/** Returns the earliest passed check-in of `visitId`. */
export const findPassedCheckIn = (view, visitId) =>
    sortByTime(
        view
            .getRecords("checkIns")
            .filter(checkIn => checkIn.visitId === visitId && checkIn.passed),
        "at",
    )[0];
