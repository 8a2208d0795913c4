import { fetchProfile } from "../Api/auth";
import { HOUR_MS } from "../Config/durations";

const RENEWAL_INTERVAL_MS = 12 * HOUR_MS;

const formatAccess = ({ role, modules }) => [role, ...modules].join();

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
            const profile = await fetchProfile(session.client);
            await saveUser(profile);
            if (formatAccess(profile) !== formatAccess(user)) {
                // The cached server reads were made under the previous access rights.
                session.queryClient.resetQueries({ queryKey: ["server"] });
            }
            fetchedAt = Date.now();
        }
    };

    // After a failure the cached profile applies, and the next pull tries again.
    session.syncEngine.subscribeToPulls(() => refreshProfile().catch(() => {}));
};
