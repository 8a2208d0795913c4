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
