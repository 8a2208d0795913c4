import Geolocation from "@react-native-community/geolocation";
import { createAdapterError } from "./createAdapterError";

const ERROR_CODES = { 1: "denied", 2: "unavailable", 3: "timeout" };

// Android's defaults are low accuracy, a 100 m filter and a cached position of any age.
const WATCH_OPTIONS = {
    enableHighAccuracy: true,
    maximumAge: 0,
    distanceFilter: 0,
    interval: 1000,
};

const convertPosition = ({ coords, timestamp, mocked }) => ({
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    timestamp,
    isMocked: Boolean(mocked),
});

export const createLocation = () => {
    Geolocation.setRNConfiguration({
        skipPermissionRequests: true,
        authorizationLevel: "whenInUse",
        enableBackgroundLocationUpdates: false,
        // The default provider uses GPS alone, which fails indoors.
        locationProvider: "playServices",
    });

    // Subscribers share one watch: the library derives a watch ID from the
    // number of active watches, so overlapping watches can get the same ID.
    const subscribers = new Set();
    let watchId;

    const emitPosition = nativePosition => {
        const position = convertPosition(nativePosition);
        subscribers.forEach(({ onPosition }) => onPosition(position));
    };

    const emitError = ({ code, message }) => {
        const error = createAdapterError(ERROR_CODES[code], message);
        subscribers.forEach(({ onError }) => onError(error));
    };

    return {
        watchPosition(onPosition, onError) {
            const subscriber = { onPosition, onError };
            subscribers.add(subscriber);
            if (subscribers.size === 1) {
                watchId = Geolocation.watchPosition(
                    emitPosition,
                    emitError,
                    WATCH_OPTIONS,
                );
            }
            return () => {
                if (subscribers.delete(subscriber) && subscribers.size === 0) {
                    Geolocation.clearWatch(watchId);
                }
            };
        },
    };
};
