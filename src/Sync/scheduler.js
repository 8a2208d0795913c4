import { getBackoffMs } from "./backoff";

/**
 * Runs `runSync` one call at a time. `runSync` never rejects, and resolves whether to retry after a
 * backoff.
 */
export const createScheduler = runSync => {
    let activeLoop = null;
    let isRequested = false;
    let isStopped = false;
    let failureCount = 0;
    let retryTimer;

    const runLoop = async () => {
        while (isRequested && !isStopped) {
            isRequested = false;
            failureCount = (await runSync()) ? failureCount + 1 : 0;
        }
        activeLoop = null;
        if (failureCount > 0 && !isStopped) {
            retryTimer = setTimeout(requestSync, getBackoffMs(failureCount));
        }
    };

    /** Resolves after a sync that started after this call has ended. */
    const requestSync = async () => {
        if (!isStopped) {
            clearTimeout(retryTimer);
            isRequested = true;
            activeLoop ??= runLoop();
        }
        await activeLoop;
    };

    const stopScheduler = async () => {
        isStopped = true;
        clearTimeout(retryTimer);
        await activeLoop;
    };

    return { requestSync, stopScheduler };
};
