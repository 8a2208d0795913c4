import { joinDetails } from "../text";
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

const applyItem = ({ entityId, payload, userId }, view) => {
    const visit = view.getRecord("visits", payload.visitId);
    if (!visit || view.getRecord("checkIns", entityId)) {
        return {};
    }
    const checkIn = {
        ...evaluateCheckIn(payload),
        id: entityId,
        visitDate: visit.date,
        storeId: visit.storeId,
        userId,
    };
    const changesStatus = checkIn.passed && visit.status === "planned";
    return {
        records: {
            checkIns: [checkIn],
            visits: changesStatus ? [{ ...visit, status: "checked_in" }] : [],
        },
    };
};

const describeItem = ({ payload }, view) => {
    const visit = view.getRecord("visits", payload.visitId);
    return {
        icon: "map-marker-check-outline",
        title: "Check-in",
        subtitle: joinDetails(
            view.getRecord("stores", visit?.storeId)?.name,
            !evaluateCheckIn(payload).passed && "Outside store area",
        ),
    };
};

export const CHECK_IN_ENTITY = {
    entity: "checkIn",
    op: "create",
    collections: ["checkIns", "visits", "stores"],
    applyItem,
    describeItem,
};
