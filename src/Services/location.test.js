import Geolocation from "@react-native-community/geolocation";
import { createLocation } from "./location";

jest.mock("@react-native-community/geolocation", () => ({
    setRNConfiguration: jest.fn(),
    watchPosition: jest.fn(() => 1000),
    clearWatch: jest.fn(),
}));

const emitPosition = () => {
    const [onPosition] = Geolocation.watchPosition.mock.lastCall;
    onPosition({
        coords: { latitude: 13.08, longitude: 80.21, accuracy: 12 },
        timestamp: 5000,
        mocked: true,
    });
};

beforeEach(() => jest.clearAllMocks());

describe("location", () => {
    it("converts a native position", () => {
        const onPosition = jest.fn();
        createLocation().watchPosition(onPosition, jest.fn());

        emitPosition();

        expect(onPosition).toHaveBeenCalledWith({
            lat: 13.08,
            lng: 80.21,
            accuracyM: 12,
            timestamp: 5000,
            isMocked: true,
        });
    });

    it("requests uncached, high-accuracy positions", () => {
        createLocation().watchPosition(jest.fn(), jest.fn());

        const [, , options] = Geolocation.watchPosition.mock.lastCall;
        expect(options).toMatchObject({
            enableHighAccuracy: true,
            maximumAge: 0,
            distanceFilter: 0,
        });
    });

    it.each([
        [1, "denied"],
        [2, "unavailable"],
        [3, "timeout"],
    ])("converts error code %i to %s", (nativeCode, code) => {
        const onError = jest.fn();
        createLocation().watchPosition(jest.fn(), onError);
        const [, emitError] = Geolocation.watchPosition.mock.lastCall;

        emitError({ code: nativeCode, message: "No position" });

        expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code }));
    });

    it("starts one native watch for overlapping subscribers", () => {
        const location = createLocation();

        location.watchPosition(jest.fn(), jest.fn());
        location.watchPosition(jest.fn(), jest.fn());

        expect(Geolocation.watchPosition).toHaveBeenCalledTimes(1);
    });

    it("keeps the native watch while a subscriber remains", () => {
        const location = createLocation();
        const unsubscribe = location.watchPosition(jest.fn(), jest.fn());
        location.watchPosition(jest.fn(), jest.fn());

        unsubscribe();

        expect(Geolocation.clearWatch).not.toHaveBeenCalled();
    });

    it("clears the native watch when the last subscriber leaves", () => {
        const unsubscribe = createLocation().watchPosition(
            jest.fn(),
            jest.fn(),
        );

        unsubscribe();

        expect(Geolocation.clearWatch).toHaveBeenCalledWith(1000);
    });
});
