import { MAX_NOTE_LENGTH } from "../../Config/limits";
import { formatNumber } from "../text";
import { createTextValidator, isIntegerInRange } from "../validation";
import { formatCoordinates, parseCoordinates } from "./coordinates";

// contract/vectors/stores.json keeps these equal to the server's.
export const RADIUS_M = { min: 50, default: 150, max: 1000 };
export const RADIUS_RANGE_TEXT = `${RADIUS_M.min} to ${formatNumber(RADIUS_M.max)}`;

const isSameText = (text, otherText) =>
    text.toLowerCase() === otherText.trim().toLowerCase();

const validateCodeLength = createTextValidator({
    requiredMessage: "Enter the store's code.",
});

export const validateStoreName = createTextValidator({
    requiredMessage: "Enter the store's name.",
});
export const validateAddress = createTextValidator({
    maxLength: MAX_NOTE_LENGTH,
});
export const validateRegion = createTextValidator({});

export const validateStoreCode = (code, otherStores) => {
    const duplicate = otherStores.find(store => isSameText(store.code, code));
    if (!duplicate) {
        return validateCodeLength(code);
    }
    return duplicate.active
        ? `${duplicate.name} already has this code.`
        : `${duplicate.name} has this code. It's inactive, and you can restore it.`;
};

export const validateCoordinates = text => {
    const point = parseCoordinates(text);
    if (!point) {
        return text.includes("://")
            ? "This link has no coordinates. In your map app, hold a finger on the store and copy the two numbers."
            : "Enter the latitude and longitude, such as 9.9252, 78.1198.";
    }
    if (Math.abs(point.lat) > 90) {
        return "The latitude comes first, and is from -90 to 90.";
    }
    return Math.abs(point.lng) > 180
        ? "The longitude is from -180 to 180."
        : undefined;
};

export const validateRadius = text =>
    isIntegerInRange(Number(text), RADIUS_M.min, RADIUS_M.max)
        ? undefined
        : `Enter a whole number from ${RADIUS_RANGE_TEXT}.`;

/** `store` is empty for a new store. */
export const createFormValues = store => ({
    name: store.name ?? "",
    code: store.code ?? "",
    addressText: store.addressText ?? "",
    region: store.region ?? "",
    coordinates: store.lat === undefined ? "" : formatCoordinates(store),
    radiusM: String(store.radiusM ?? RADIUS_M.default),
    timeZone: store.timeZone ?? null,
    active: store.active ?? true,
});

/**
 * A region takes its spelling from `regions`, so that its stores stay under one filter.
 *
 * @returns {import("../../Api/schema").components["schemas"]["StoreCreate"]}
 */
export const createStorePayload = (values, regions = []) => ({
    name: values.name.trim(),
    code: values.code.trim(),
    addressText: values.addressText.trim(),
    region:
        regions.find(region => isSameText(region, values.region)) ??
        (values.region.trim() || null),
    ...parseCoordinates(values.coordinates),
    radiusM: Number(values.radiusM),
    timeZone: values.timeZone,
    active: values.active,
});

/** Returns the fields of `payload` that differ from `store`, so that an update overwrites no others. */
export const selectChangedFields = (payload, store) => {
    const savedPayload = createStorePayload(createFormValues(store));
    const changes = Object.fromEntries(
        Object.entries(payload).filter(
            ([name, value]) => value !== savedPayload[name],
        ),
    );
    // After a conflict, one user's latitude must not be combined with another's longitude.
    return "lat" in changes || "lng" in changes
        ? { ...changes, lat: payload.lat, lng: payload.lng }
        : changes;
};

export const describeStoreValues = store => ({
    Name: store.name,
    Code: store.code,
    Address: store.addressText,
    Region: store.region,
    Coordinates: formatCoordinates(store),
    "Check-in radius": `${store.radiusM} m`,
    "Time zone": store.timeZone,
    Status: store.active ? "Active" : "Inactive",
});
