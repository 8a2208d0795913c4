import {
    MAX_PASSWORD_LENGTH,
    MIN_PASSWORD_LENGTH,
    PASSWORD_CODE_LENGTH,
} from "../../Config/limits";

export const validateCurrentPassword = password =>
    password ? undefined : "Enter your password.";

export const validateNewPassword = password => {
    // Unlike other text, a password is not trimmed.
    const length = [...password].length;
    if (length < MIN_PASSWORD_LENGTH) {
        return `Use at least ${MIN_PASSWORD_LENGTH} characters.`;
    }
    return length > MAX_PASSWORD_LENGTH
        ? `Use at most ${MAX_PASSWORD_LENGTH} characters.`
        : undefined;
};

/** Returns the digits of `text`, which may have been pasted with its label or spaces. */
export const parsePasswordCode = text => text.replace(/\D/g, "");

export const validatePasswordCode = text =>
    parsePasswordCode(text).length === PASSWORD_CODE_LENGTH
        ? undefined
        : `Enter the ${PASSWORD_CODE_LENGTH}-digit code from the e-mail.`;
