import { fetchProfile } from "../Api/auth";
import { HOUR_MS } from "../Config/durations";

const RENEWAL_INTERVAL_MS = 12 * HOUR_MS;

/**
 * Fetches the profile after the session's first pull, when the user's record has changed, and
 * periodically, which renews the session.
 */
export const keepProfileCurrent = (session, { getUser, saveUser }) => {
    let fetchedAt = -Infinity;

    const refreshProfile = async () => {
        const user = getUser();
        const userRecord = await session.database.getRecord("users", user.id);
        const isRenewalDue =
            Math.abs(Date.now() - fetchedAt) > RENEWAL_INTERVAL_MS;
        if (isRenewalDue || userRecord?.updatedAt !== user.updatedAt) {
            await saveUser(await fetchProfile(session.client));
            fetchedAt = Date.now();
        }
    };

    // After a failure the cached profile applies, and the next pull tries again.
    session.syncEngine.subscribeToPulls(() => refreshProfile().catch(() => {}));
};
