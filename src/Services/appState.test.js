import { AppState } from "react-native";
import { appState } from "./appState";

describe("appState", () => {
    it("reports inactive and background as one change", () => {
        const listener = jest.fn();
        appState.subscribe(listener);
        const [, emitState] = AppState.addEventListener.mock.lastCall;

        emitState("inactive");
        emitState("background");
        emitState("active");

        expect(listener.mock.calls).toEqual([[false], [true]]);
    });

    it("removes the native listener on unsubscribe", () => {
        const remove = jest.fn();
        AppState.addEventListener.mockReturnValueOnce({ remove });
        const unsubscribe = appState.subscribe(jest.fn());

        unsubscribe();

        expect(remove).toHaveBeenCalledTimes(1);
    });
});
