import { verifyFormatVersion } from "./storageFormat";

const STORAGE_NAME = "aislemark";
const ACCOUNT_KEY = "account";
const CREDENTIAL_KEY = "session";

/** Stores the last account `{ serverUrl, user }`, and its token in the keychain. */
export const createAccountStorage = ({ createStorage, keychain }) => {
    const storage = createStorage(STORAGE_NAME);

    const saveAccount = ({ serverUrl, user }) =>
        storage.setItem(ACCOUNT_KEY, JSON.stringify({ serverUrl, user }));

    return {
        /** Resolves `{ serverUrl, user, token }`, with a null `token` after sign-out, or null. */
        loadAccount: async () => {
            await verifyFormatVersion(storage);
            const account = JSON.parse(await storage.getItem(ACCOUNT_KEY));
            if (!account) {
                // On iOS the keychain survives an uninstall.
                await keychain.removeSecret(CREDENTIAL_KEY);
                return null;
            }
            const credential = JSON.parse(
                await keychain.getSecret(CREDENTIAL_KEY),
            );
            // A crash during sign-in can leave one account's profile beside another's token.
            const isMatch =
                credential?.userId === account.user.id &&
                credential.serverUrl === account.serverUrl;
            return { ...account, token: isMatch ? credential.token : null };
        },
        saveAccount,
        saveToken: ({ serverUrl, user, token }) =>
            keychain.setSecret(
                CREDENTIAL_KEY,
                JSON.stringify({ serverUrl, userId: user.id, token }),
            ),
        removeToken: () => keychain.removeSecret(CREDENTIAL_KEY),
    };
};
