import { useEffect, useState } from "react";
import { useServices } from "../../Services/ServicesContext";

/** Returns `[status, changePermission]`. `status` is null until it has been read. */
export const useNotificationPermission = () => {
    const { appState, permissions } = useServices();
    const [status, setStatus] = useState(null);

    useEffect(() => {
        const readStatus = () =>
            permissions.check("notifications").then(setStatus);
        readStatus();
        return appState.subscribe(isActive => isActive && readStatus());
    }, [appState, permissions]);

    // Android reports "blocked" only as the result of a request.
    const changePermission = async () => {
        if (status === "denied") {
            const requestedStatus = await permissions.request("notifications");
            setStatus(requestedStatus);
            if (requestedStatus !== "blocked") {
                return;
            }
        }
        await permissions.openSettings();
    };

    return [status, changePermission];
};
