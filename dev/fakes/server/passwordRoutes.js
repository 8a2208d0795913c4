import { findActiveUser, startSession } from "./authRoutes";
import { createApiError } from "./apiErrors";
import { createEmptyResponse } from "./createEmptyResponse";

/** The fake server sends no e-mail, and accepts this code for every user. */
export const FAKE_PASSWORD_CODE = "12345678";

const resetPassword = async ({ request, state }) => {
    const { email, code, newPassword } = await request.json();
    const user = findActiveUser(state, email);
    if (!user || code !== FAKE_PASSWORD_CODE) {
        throw createApiError(401, "invalid_code");
    }
    state.passwordsByUserId.set(user.id, newPassword);
    return startSession(state, user);
};

const changePassword = async ({ request, state, user }) => {
    const { currentPassword, newPassword } = await request.json();
    if (state.passwordsByUserId.get(user.id) !== currentPassword) {
        throw createApiError(403, "wrong_password");
    }
    state.passwordsByUserId.set(user.id, newPassword);
    return createEmptyResponse();
};

export const PASSWORD_ROUTES = [
    {
        method: "POST",
        pattern: /^\/auth\/password-codes$/,
        handleRequest: createEmptyResponse,
        allowsAnonymous: true,
    },
    {
        method: "POST",
        pattern: /^\/auth\/password-reset$/,
        handleRequest: resetPassword,
        allowsAnonymous: true,
    },
    {
        method: "PUT",
        pattern: /^\/me\/password$/,
        handleRequest: changePassword,
    },
];
