import { getBackoffMs } from "./backoff";

/**
 * Runs `runTask` one call at a time. `runTask` never rejects, and resolves whether to retry after a
 * backoff.
 */
export const createScheduler = runTask => {
    let activeLoop = null;
    let isRequested = false;
    let isStopped = false;
    let failureCount = 0;
    let retryTimer;

    const runLoop = async () => {
        while (isRequested && !isStopped) {
            isRequested = false;
            failureCount = (await runTask()) ? failureCount + 1 : 0;
        }
        activeLoop = null;
        if (failureCount > 0 && !isStopped) {
            retryTimer = setTimeout(requestRun, getBackoffMs(failureCount));
        }
    };

    /** Resolves after a run that started after this call has ended. */
    const requestRun = async () => {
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

    return { requestRun, stopScheduler };
};
