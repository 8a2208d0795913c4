import {
    MAX_PASSWORD_LENGTH,
    MIN_PASSWORD_LENGTH,
    PASSWORD_CODE_LENGTH,
} from "../../Config/limits";
import { validateLength } from "../validation";

export const validateCurrentPassword = password =>
    password ? undefined : "Enter your password.";

// Unlike other text, a password is not trimmed.
export const validateNewPassword = password =>
    validateLength(
        [...password].length,
        MIN_PASSWORD_LENGTH,
        MAX_PASSWORD_LENGTH,
    );

/** Returns the digits of `text`, which may have been pasted with its label or spaces. */
export const parsePasswordCode = text => text.replace(/\D/g, "");

export const validatePasswordCode = text =>
    parsePasswordCode(text).length === PASSWORD_CODE_LENGTH
        ? undefined
        : `Enter the ${PASSWORD_CODE_LENGTH}-digit code from the e-mail.`;
