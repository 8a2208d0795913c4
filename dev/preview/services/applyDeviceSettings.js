import { offsetPosition } from "../../fakes/fakeLocation";
import { PERMISSION_NAMES } from "../deviceSettings";

const GPS_READINGS = {
    atStore: { distanceM: 22, accuracyM: 12 },
    away: { distanceM: 400, accuracyM: 12 },
    weak: { distanceM: 35, accuracyM: 180 },
};

const applyPosition = (location, { position, storePosition }) => {
    if (position === "off") {
        location.setError("unavailable");
        return;
    }
    const { distanceM, accuracyM } = GPS_READINGS[position];
    location.setPosition({
        ...offsetPosition(storePosition, distanceM),
        accuracyM,
    });
};

export const applyDeviceSettings = (services, settings) => {
    services.network.setConnected(settings.network !== "offline");
    services.StoreMap?.setLoadFailure(settings.map === "tileFailure");
    PERMISSION_NAMES.forEach(name =>
        services.permissions.setStatus(name, settings[name]),
    );
    applyPosition(services.location, settings);
};
