import { createSwitchableLocation } from "./createSwitchableLocation";

const storeCoordinates = { lat: 13.08, lng: 80.21 };
const nativePosition = { lat: 51.5, lng: -0.12 };

const createFocusedLocation = () => {
    const location = createSwitchableLocation({
        watchPosition: onPosition => onPosition(nativePosition),
    });
    location.setStoreCoordinates(storeCoordinates);
    return location;
};

const readPosition = location => {
    const onPosition = jest.fn();
    location.watchPosition(onPosition, jest.fn());
    jest.runOnlyPendingTimers();
    return onPosition.mock.lastCall[0];
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe("createSwitchableLocation", () => {
    it("reports the native position by default", () => {
        expect(readPosition(createFocusedLocation())).toBe(nativePosition);
    });

    it("reports a current position at the store when switched on", () => {
        const location = createFocusedLocation();

        location.toggleFakePosition();

        expect(readPosition(location)).toMatchObject({
            ...storeCoordinates,
            timestamp: Date.now(),
        });
    });

    it("reports the native position when switched off again", () => {
        const location = createFocusedLocation();

        location.toggleFakePosition();
        location.toggleFakePosition();

        expect(readPosition(location)).toBe(nativePosition);
    });

    it("stops its timer on unsubscribe", () => {
        const location = createFocusedLocation();
        location.toggleFakePosition();
        const unsubscribe = location.watchPosition(jest.fn(), jest.fn());

        unsubscribe();

        expect(jest.getTimerCount()).toBe(0);
    });
});
