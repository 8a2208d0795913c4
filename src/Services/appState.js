import { AppState } from "react-native";
import { skipRepeatedValues } from "./skipRepeatedValues";

export const appState = {
    subscribe(listener) {
        const notifyListener = skipRepeatedValues(listener);
        const subscription = AppState.addEventListener("change", state =>
            notifyListener(state === "active"),
        );
        return () => subscription.remove();
    },
};
