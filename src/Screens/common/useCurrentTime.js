import { NavigationContext } from "@react-navigation/native";
import { useContext, useEffect, useState } from "react";
import { SECOND_MS } from "../../Config/durations";
import { useServices } from "../../Services/ServicesContext";

const UPDATE_INTERVAL_MS = 30 * SECOND_MS;

/** Returns a timestamp that stays current while the screen has the focus, so that it notices midnight. */
export const useCurrentTime = () => {
    const { appState } = useServices();
    const navigation = useContext(NavigationContext);
    const [now, setNow] = useState(Date.now);
    useEffect(() => {
        const updateTime = () => {
            if (!navigation || navigation.isFocused()) {
                setNow(Date.now());
            }
        };
        // The focus event also follows the first render, which must not be repeated.
        const removeFocusListener = navigation?.addListener("focus", () =>
            setNow(time =>
                Math.abs(Date.now() - time) < UPDATE_INTERVAL_MS
                    ? time
                    : Date.now(),
            ),
        );
        const timer = setInterval(updateTime, UPDATE_INTERVAL_MS);
        const unsubscribe = appState.subscribe(updateTime);
        return () => {
            clearInterval(timer);
            unsubscribe();
            removeFocusListener?.();
        };
    }, [appState, navigation]);
    return now;
};
