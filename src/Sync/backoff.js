import { SECOND_MS } from "../Config/durations";

export const MAX_RETRY_COUNT = 5;

/** Returns the delay after `failureCount` consecutive failures: 2, 4, 8, 16, then 32 s. */
export const getBackoffMs = failureCount =>
    2 ** Math.min(failureCount, MAX_RETRY_COUNT) * SECOND_MS;
