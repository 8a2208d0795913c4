import { create } from "zustand";
import { persist } from "zustand/middleware";
import { DEFAULT_POSITION } from "../fakes/fakeLocation";

const PERMISSION_OPTIONS = {
    granted: "Allowed",
    denied: "Denied",
    blocked: "Blocked",
};

/** Each setting's label, optional tooltip and its values with their labels. The first value is the default. */
export const SETTINGS = {
    network: {
        label: "Network",
        tooltip:
            "Refusing rejects every change and photo. Go online and retry them in the Sync center.",
        options: {
            online: "Online",
            slow: "Slow",
            offline: "Offline",
            refusing: "Refusing",
        },
    },
    position: {
        label: "Position",
        tooltip:
            "The phone moves to a store when you open its Check-in screen.",
        options: {
            atStore: "At the store",
            away: "400 m away",
            weak: "Weak GPS",
            off: "Off",
        },
    },
    map: {
        label: "Map",
        options: {
            working: "Working",
            tileFailure: "Tile failure",
            noToken: "No token",
        },
    },
    screen: {
        label: "Screen",
        options: {
            "390x844": "390 × 844",
            "320x568": "320 × 568",
            "430x932": "430 × 932",
        },
    },
    location: {
        label: "Location",
        options: { ...PERMISSION_OPTIONS, approximate: "Approximate" },
    },
    camera: { label: "Camera", options: PERMISSION_OPTIONS },
    gallery: { label: "Gallery", options: PERMISSION_OPTIONS },
    notifications: { label: "Notifications", options: PERMISSION_OPTIONS },
};

export const PERMISSION_NAMES = [
    "location",
    "camera",
    "gallery",
    "notifications",
];

const createDefaults = () => ({
    ...Object.fromEntries(
        Object.entries(SETTINGS).map(([name, { options }]) => [
            name,
            Object.keys(options)[0],
        ]),
    ),
    storePosition: DEFAULT_POSITION,
});

export const useDeviceSettings = create(
    persist(createDefaults, { name: "deviceSettings" }),
);

// The control panel and the phone are separate documents that share localStorage.
window.addEventListener("storage", () => useDeviceSettings.persist.rehydrate());
