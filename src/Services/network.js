import NetInfo from "@react-native-community/netinfo";
import { skipRepeatedValues } from "./skipRepeatedValues";

/** Call once: `NetInfo.configure` discards existing listeners. */
export const createNetwork = () => {
    // By default NetInfo polls a Google URL on iOS.
    NetInfo.configure({ reachabilityShouldRun: () => false });

    return {
        subscribe(listener) {
            const notifyListener = skipRepeatedValues(listener);
            // `isConnected` is null while unknown, which must not read as offline.
            return NetInfo.addEventListener(({ isConnected }) =>
                notifyListener(isConnected !== false),
            );
        },
    };
};
