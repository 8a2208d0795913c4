import { SECOND_MS } from "../Config/durations";
import { AppError } from "../Domain/AppError";
import { sortBy } from "../Domain/arrays";

const MAX_POSITION_AGE_MS = 30 * SECOND_MS;
const POSITION_TIMEOUT_MS = 20 * SECOND_MS;
// The first position often comes from Wi-Fi or a cell tower, a few seconds before a GPS position.
const TARGET_ACCURACY_M = 50;
const ACCURACY_TIMEOUT_MS = 4 * SECOND_MS;
// Android can report "unavailable" just before its first position.
const UNAVAILABLE_TIMEOUT_MS = 4 * SECOND_MS;

const PERMISSION_ERROR_CODES = {
    denied: "location_denied",
    blocked: "location_blocked",
    approximate: "location_approximate",
    unavailable: "location_off",
};

// Both platforms can deliver a cached position. iOS marks an invalid one with a negative accuracy.
const isUsable = ({ timestamp, accuracyM }) =>
    Date.now() - timestamp <= MAX_POSITION_AGE_MS && accuracyM >= 0;

const createCancellationError = () =>
    new AppError("cancelled", "The position request was aborted by `signal`.");

const watchForPosition = (location, signal) => {
    const cleanupFunctions = [];
    const startTimer = (callback, delayMs) => {
        const timer = setTimeout(callback, delayMs);
        cleanupFunctions.push(() => clearTimeout(timer));
    };

    return new Promise((resolve, reject) => {
        const positions = [];
        // A position can expire during the wait, so its age is checked again here.
        const resolveBestPosition = () => {
            const [bestPosition] = sortBy(
                positions.filter(isUsable),
                position => position.accuracyM,
            );
            if (bestPosition) {
                resolve(bestPosition);
            }
            return Boolean(bestPosition);
        };
        const setDeadline = (errorCode, delayMs) =>
            startTimer(() => {
                if (!resolveBestPosition()) {
                    reject(
                        new AppError(
                            errorCode,
                            `No usable position arrived within ${delayMs} ms.`,
                        ),
                    );
                }
            }, delayMs);

        const handlePosition = position => {
            if (!isUsable(position)) {
                return;
            }
            positions.push(position);
            if (position.accuracyM <= TARGET_ACCURACY_M) {
                resolve(position);
            } else {
                startTimer(resolveBestPosition, ACCURACY_TIMEOUT_MS);
            }
        };
        const handleError = error => {
            if (error.code === "denied") {
                reject(
                    new AppError("location_denied", error.message, {
                        cause: error,
                    }),
                );
            } else if (error.code === "unavailable") {
                setDeadline("location_off", UNAVAILABLE_TIMEOUT_MS);
            }
        };
        const handleAbort = () => reject(createCancellationError());

        setDeadline("location_timeout", POSITION_TIMEOUT_MS);
        signal?.addEventListener("abort", handleAbort);
        cleanupFunctions.push(
            () => signal?.removeEventListener("abort", handleAbort),
            location.watchPosition(handlePosition, handleError),
        );
    }).finally(() => cleanupFunctions.forEach(cleanUp => cleanUp()));
};

/**
 * Resolves a position `{ lat, lng, accuracyM, timestamp, isMocked }` that is at most 30 s old.
 * Rejects with an `AppError` whose code starts with `location_`, or is `cancelled` after `signal`
 * aborts. With `requestsPermission: false` it never shows the system's permission prompt.
 */
export const acquirePosition = async (
    { permissions, location },
    { signal, requestsPermission = true } = {},
) => {
    const status = await (requestsPermission
        ? permissions.request("location")
        : permissions.check("location"));
    if (signal?.aborted) {
        throw createCancellationError();
    }
    if (status !== "granted") {
        throw new AppError(
            PERMISSION_ERROR_CODES[status],
            `The location permission is ${status}.`,
        );
    }
    return watchForPosition(location, signal);
};
