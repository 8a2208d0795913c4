import NetInfo from "@react-native-community/netinfo";
import { createNetwork } from "./network";

jest.mock("@react-native-community/netinfo", () => ({
    configure: jest.fn(),
    addEventListener: jest.fn(),
}));

const emitStates = values => {
    const [nativeListener] = NetInfo.addEventListener.mock.lastCall;
    values.forEach(isConnected => nativeListener({ isConnected }));
};

describe("network", () => {
    it("disables reachability polling", () => {
        createNetwork();

        const [configuration] = NetInfo.configure.mock.lastCall;
        expect(configuration.reachabilityShouldRun()).toBe(false);
    });

    it.each([
        ["reports an initial offline state", [false], [false]],
        ["reports an unknown state as connected", [null], [true]],
        ["skips duplicate events", [true, true, false], [true, false]],
    ])("%s", (_name, nativeValues, expectedValues) => {
        const listener = jest.fn();
        createNetwork().subscribe(listener);

        emitStates(nativeValues);

        expect(listener.mock.calls.flat()).toEqual(expectedValues);
    });
});
