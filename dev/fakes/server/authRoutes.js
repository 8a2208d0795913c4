import { v4 as createUuid } from "uuid";
import { createApiError } from "./apiErrors";
import { createEmptyResponse } from "./createEmptyResponse";

export const findActiveUser = ({ database }, email) =>
    database
        .getRecords("userAccounts")
        .find(
            account =>
                account.active && account.email === email.trim().toLowerCase(),
        );

export const startSession = (state, user) => {
    const token = createUuid();
    state.userIdsByToken.set(token, user.id);
    return { token, user };
};

const signIn = async ({ request, state }) => {
    const { email, password } = await request.json();
    const user = findActiveUser(state, email);
    if (!user || state.passwordsByUserId.get(user.id) !== password) {
        throw createApiError(401, "invalid_credentials");
    }
    return startSession(state, user);
};

const signOut = ({ state, token }) => {
    state.userIdsByToken.delete(token);
    return createEmptyResponse();
};

export const AUTH_ROUTES = [
    {
        method: "POST",
        pattern: /^\/auth\/login$/,
        handleRequest: signIn,
        allowsAnonymous: true,
    },
    { method: "POST", pattern: /^\/auth\/logout$/, handleRequest: signOut },
    { method: "GET", pattern: /^\/me$/, handleRequest: ({ user }) => user },
];
