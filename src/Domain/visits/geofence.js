// contract/vectors/distances.json keeps this rule equal to the server's.
const EARTH_RADIUS_M = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;

export const MAX_ACCURACY_M = 100;

const calculateHaversine = degrees =>
    Math.sin((degrees * RADIANS_PER_DEGREE) / 2) ** 2;

/**
 * Returns the distance between two `{ lat, lng }` points, rounded to a centimetre. Trigonometric
 * functions differ in their last bits between platforms. Without rounding, the phone and the server
 * could disagree about a position that is exactly on the boundary.
 */
export const calculateHaversineMeters = (origin, destination) => {
    const haversine =
        calculateHaversine(destination.lat - origin.lat) +
        Math.cos(origin.lat * RADIANS_PER_DEGREE) *
            Math.cos(destination.lat * RADIANS_PER_DEGREE) *
            calculateHaversine(destination.lng - origin.lng);
    const distanceM =
        2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(haversine, 1)));
    return Math.floor(distanceM * 100 + 0.5) / 100;
};

export const isAccurateEnough = ({ accuracyM }) => accuracyM <= MAX_ACCURACY_M;

/** Returns `{ distanceM, passed }` of a check-in at `store` from `position`. */
export const evaluateGeofence = (position, store) => {
    const distanceM = calculateHaversineMeters(position, store);
    return {
        distanceM,
        passed: distanceM <= store.radiusM && isAccurateEnough(position),
    };
};
