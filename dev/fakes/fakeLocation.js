import { createCodedError } from "./createCodedError";
import { createEmitter } from "../../src/Domain/createEmitter";

const METERS_PER_DEGREE_LATITUDE = (2 * Math.PI * 6_371_000) / 360;

/** The fake's initial position: the centre of the seeded city. */
export const DEFAULT_POSITION = { lat: 9.9252, lng: 78.1198 };

/** Returns the coordinates `distanceM` north of `origin`. */
export const offsetPosition = (origin, distanceM) => ({
    lat: origin.lat + distanceM / METERS_PER_DEGREE_LATITUDE,
    lng: origin.lng,
});

export const createFakeLocation = () => {
    const emitter = createEmitter();
    let reading = { position: DEFAULT_POSITION };

    const setReading = value => {
        reading = value;
        emitter.emit();
    };

    const deliverReading = (onPosition, onError) => {
        if (reading.errorCode) {
            onError(createCodedError(reading.errorCode));
        } else if (reading.position) {
            const {
                lat,
                lng,
                accuracyM = 12,
                timestamp = Date.now(),
                isMocked = false,
            } = reading.position;
            onPosition({ lat, lng, accuracyM, timestamp, isMocked });
        }
    };

    return {
        watchPosition: (onPosition, onError) => {
            let isWatching = true;
            const notifyWatcher = () =>
                isWatching && deliverReading(onPosition, onError);
            const unsubscribe = emitter.subscribe(notifyWatcher);
            // The native module never calls back before `watchPosition` returns.
            Promise.resolve().then(notifyWatcher);
            return () => {
                isWatching = false;
                unsubscribe();
            };
        },

        /** Takes `{ lat, lng, accuracyM?, timestamp?, isMocked? }`, or `null` for no GPS fix. */
        setPosition: position => setReading({ position }),
        /** Reports `errorCode` to every watcher until the next `setPosition`. */
        setError: errorCode => setReading({ errorCode }),
        getWatcherCount: emitter.getListenerCount,
    };
};
