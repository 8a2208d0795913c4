import {
    ACCESSIBLE,
    getGenericPassword,
    resetGenericPassword,
    setGenericPassword,
} from "react-native-keychain";

export const keychain = {
    async getSecret(key) {
        const credentials = await getGenericPassword({ service: key });
        return credentials ? credentials.password : null;
    },

    async setSecret(key, value) {
        // Android rejects an empty username, so `key` is the username too.
        await setGenericPassword(key, value, {
            service: key,
            accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        });
    },

    async removeSecret(key) {
        await resetGenericPassword({ service: key });
    },
};
