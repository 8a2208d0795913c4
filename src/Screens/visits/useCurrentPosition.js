import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { acquirePosition } from "../../Device/acquirePosition";
import { useServices } from "../../Services/ServicesContext";

/**
 * Returns the phone's position, or null without one. It is read when the screen gains focus or the
 * app returns to the foreground, and never prompts for permission: distances are optional.
 */
export const useCurrentPosition = () => {
    const services = useServices();
    const [position, setPosition] = useState(null);

    useFocusEffect(
        useCallback(() => {
            let controller;
            const handleAppState = async isActive => {
                controller?.abort();
                if (!isActive) {
                    return;
                }
                controller = new AbortController();
                const { signal } = controller;
                const result = await acquirePosition(services, {
                    signal,
                    requestsPermission: false,
                }).catch(() => null);
                if (!signal.aborted) {
                    setPosition(result);
                }
            };
            handleAppState(true);
            const unsubscribe = services.appState.subscribe(handleAppState);
            return () => {
                unsubscribe();
                controller.abort();
            };
        }, [services]),
    );

    return position;
};
