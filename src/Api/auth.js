/** @typedef {import("./schema").components["schemas"]} Schemas */

/**
 * @param {Schemas["Credentials"]} credentials
 * @returns {Promise<Schemas["SignIn"]>}
 */
export const postLogin = (client, credentials) =>
    client.sendRequest("POST", "/auth/login", {
        body: credentials,
        expectedKey: "token",
    });

export const postLogout = client => client.sendRequest("POST", "/auth/logout");

/** @returns {Promise<Schemas["Profile"]>} */
export const fetchProfile = client =>
    client.sendRequest("GET", "/me", { expectedKey: "modules" });

/** @param {Schemas["CodeRequest"]} body */
export const postCodeRequest = (client, body) =>
    client.sendRequest("POST", "/auth/password-codes", { body });

/**
 * @param {Schemas["PasswordReset"]} body
 * @returns {Promise<Schemas["SignIn"]>}
 */
export const postPasswordReset = (client, body) =>
    client.sendRequest("POST", "/auth/password-reset", {
        body,
        expectedKey: "token",
    });

/** @param {Schemas["PasswordChange"]} body */
export const putPassword = (client, body) =>
    client.sendRequest("PUT", "/me/password", { body });
