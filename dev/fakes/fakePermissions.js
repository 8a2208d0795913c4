const GRANTED = { status: "granted", requestResult: "granted" };

export const createFakePermissions = () => {
    const permissions = new Map();
    const requestedNames = [];
    let settingsOpenCount = 0;

    const getPermission = name => permissions.get(name) ?? GRANTED;
    const setStatus = (name, status, { requestResult = status } = {}) => {
        permissions.set(name, { status, requestResult });
    };

    return {
        check: async name => getPermission(name).status,
        request: async name => {
            const { requestResult } = getPermission(name);
            requestedNames.push(name);
            setStatus(name, requestResult);
            return requestResult;
        },
        openSettings: async () => {
            settingsOpenCount += 1;
        },

        /** `requestResult` is the user's answer to the system prompt; it defaults to `status`. */
        setStatus,
        requestedNames,
        getSettingsOpenCount: () => settingsOpenCount,
    };
};
