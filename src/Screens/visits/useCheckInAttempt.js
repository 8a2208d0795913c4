import { useContext, useEffect, useEffectEvent, useRef, useState } from "react";
import { acquirePosition } from "../../Device/acquirePosition";
import { usePullBeforeRetry, useRecordCheckIn } from "../../Queries/checkIns";
import { useServices } from "../../Services/ServicesContext";
import { StoreFocusContext } from "../common/StoreFocusContext";
import { LOCATION_ERROR_STATES } from "./locationErrorStates";

/**
 * Attempts to check in for `visit` on mount. Returns the attempt's `checkIn` or `error`, neither
 * while it is in progress, and `retryCheckIn`. Unmounting cancels the attempt.
 */
export const useCheckInAttempt = visit => {
    const services = useServices();
    const onStoreFocus = useContext(StoreFocusContext);
    const pullBeforeRetry = usePullBeforeRetry();
    const recordCheckIn = useRecordCheckIn();
    const [outcome, setOutcome] = useState({});
    const controllerRef = useRef(null);

    const attemptCheckIn = async ({ pullsFirst = false } = {}) => {
        controllerRef.current?.abort();
        controllerRef.current = new AbortController();
        const { signal } = controllerRef.current;
        setOutcome({});
        try {
            if (pullsFirst) {
                await pullBeforeRetry();
            }
            const position = await acquirePosition(services, { signal });
            setOutcome({ checkIn: await recordCheckIn(visit.id, position) });
        } catch (error) {
            if (!signal.aborted) {
                setOutcome({ error });
            }
        }
    };

    const startFirstAttempt = useEffectEvent(() => {
        onStoreFocus?.(visit.store);
        attemptCheckIn();
    });

    // Android's permission prompt also changes the app state, so an unconditional attempt would loop.
    const resumeAfterSettings = useEffectEvent(async () => {
        if (
            LOCATION_ERROR_STATES[outcome.error?.code] &&
            (await services.permissions.check("location")) === "granted"
        ) {
            attemptCheckIn();
        }
    });

    useEffect(() => {
        startFirstAttempt();
        const unsubscribe = services.appState.subscribe(
            isActive => isActive && resumeAfterSettings(),
        );
        return () => {
            unsubscribe();
            controllerRef.current.abort();
        };
    }, [services]);

    const retryCheckIn = () => {
        attemptCheckIn({ pullsFirst: true });
    };
    return { ...outcome, retryCheckIn };
};
