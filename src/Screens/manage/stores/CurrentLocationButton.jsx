import { useEffect, useRef, useState } from "react";
import Button from "../../../Components/Button";
import Notice from "../../../Components/Notice";
import { acquirePosition } from "../../../Device/acquirePosition";
import { getErrorMessage } from "../../../Domain/errorMessages";
import { formatDistance } from "../../../Domain/visits/distanceDisplay";
import { isAccurateEnough } from "../../../Domain/visits/geofence";
import { useServices } from "../../../Services/ServicesContext";

const SETTINGS_ERROR_CODES = ["location_blocked", "location_approximate"];

/** Calls `onPosition` with the phone's position, unless it is too inaccurate for a check-in. */
const CurrentLocationButton = ({ onPosition }) => {
    const services = useServices();
    const controllerRef = useRef(null);
    const [notice, setNotice] = useState(null);
    useEffect(() => () => controllerRef.current?.abort(), []);

    const describeError = error => ({
        message: getErrorMessage(error),
        action: SETTINGS_ERROR_CODES.includes(error.code) && {
            label: "Open Settings",
            onPress: services.permissions.openSettings,
        },
    });

    const readPosition = async () => {
        controllerRef.current = new AbortController();
        setNotice(null);
        try {
            const position = await acquirePosition(services, {
                signal: controllerRef.current.signal,
            });
            if (isAccurateEnough(position)) {
                onPosition(position);
            } else {
                setNotice({
                    message: `Your location is only accurate to ${formatDistance(position.accuracyM)}. Step outside and try again.`,
                });
            }
        } catch (error) {
            setNotice(describeError(error));
        }
    };

    return (
        <>
            <Button
                variant="secondary"
                icon="crosshairs-gps"
                label="Use my location"
                onPress={readPosition}
            />
            {notice && <Notice tone="error" {...notice} />}
        </>
    );
};

export default CurrentLocationButton;
