import { putPushToken } from "../Api/notifications";

/** Sends the phone's push token after the next pull, and retries after each pull until it is stored. */
export const registerPushToken = ({ push, client, syncEngine }) => {
    const unsubscribe = syncEngine.subscribeToPulls(async () => {
        unsubscribe();
        try {
            await putPushToken(client, await push.register());
        } catch {
            registerPushToken({ push, client, syncEngine });
        }
    });
};
