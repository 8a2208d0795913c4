const UPDATE_INTERVAL_MS = 500;
const ACCURACY_M = 10;

/** Wraps `nativeLocation` with a switch that reports the focused store's coordinates instead. */
export const createSwitchableLocation = nativeLocation => {
    let isFakeEnabled = false;
    let storeCoordinates = null;

    const createFakePosition = () => ({
        ...storeCoordinates,
        accuracyM: ACCURACY_M,
        timestamp: Date.now(),
        isMocked: true,
    });

    return {
        /** Returns whether the fake position is now enabled. */
        toggleFakePosition() {
            isFakeEnabled = !isFakeEnabled;
            return isFakeEnabled;
        },

        setStoreCoordinates({ lat, lng }) {
            storeCoordinates = { lat, lng };
        },

        watchPosition(onPosition, onError) {
            if (!isFakeEnabled || !storeCoordinates) {
                return nativeLocation.watchPosition(onPosition, onError);
            }
            const intervalId = setInterval(
                () => onPosition(createFakePosition()),
                UPDATE_INTERVAL_MS,
            );
            return () => clearInterval(intervalId);
        },
    };
};
