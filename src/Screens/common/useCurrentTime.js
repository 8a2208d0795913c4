import { useEffect, useState } from "react";
import { SECOND_MS } from "../../Config/durations";
import { useServices } from "../../Services/ServicesContext";

const UPDATE_INTERVAL_MS = 30 * SECOND_MS;

/** Returns a timestamp that stays current, so that an open screen notices midnight. */
export const useCurrentTime = () => {
    const { appState } = useServices();
    const [now, setNow] = useState(Date.now);
    useEffect(() => {
        const updateTime = () => setNow(Date.now());
        const timer = setInterval(updateTime, UPDATE_INTERVAL_MS);
        const unsubscribe = appState.subscribe(updateTime);
        return () => {
            clearInterval(timer);
            unsubscribe();
        };
    }, [appState]);
    return now;
};
