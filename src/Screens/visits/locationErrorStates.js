/** What Check-in shows for each error code of `acquirePosition`. */
export const LOCATION_ERROR_STATES = {
    location_denied: {
        icon: "map-marker-question-outline",
        title: "Allow location to check in",
        message:
            "Aislemark uses your location to confirm that you're at the store. It's only saved when you check in.",
        offersSettings: true,
    },
    location_blocked: {
        icon: "map-marker-off-outline",
        title: "Location access is blocked",
        message:
            "Aislemark needs your location to confirm that you're at the store. Open Settings and allow location while using the app.",
        offersSettings: true,
        requiresSettings: true,
    },
    location_approximate: {
        icon: "map-marker-radius-outline",
        title: "Precise location is off",
        message:
            "An approximate location can't confirm that you're at the store. Turn on precise location for Aislemark.",
        offersSettings: true,
    },
    location_off: {
        icon: "crosshairs-off",
        title: "Location is turned off",
        message: "Turn on location in your phone's settings, then try again.",
    },
    location_timeout: {
        icon: "satellite-variant",
        title: "Couldn't find your location",
        message:
            "Move near a window or step outside, then try again. You don't need mobile signal.",
    },
};
