/** Creates the `keychain` service over `storage`, an AsyncStorage instance. */
export const createFakeKeychain = storage => ({
    getSecret: key => storage.getItem(key),
    setSecret: (key, value) => storage.setItem(key, value),
    removeSecret: key => storage.removeItem(key),
});
