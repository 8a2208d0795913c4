import { MAX_NAME_LENGTH } from "../Config/limits";
import { countCharacters, formatNumber } from "./text";

const MAX_EMAIL_LENGTH = 254;
const EMAIL_PATTERN =
    /^[\p{L}\p{N}_!#$%&'*+/=?^`{|}~-]+(\.[\p{L}\p{N}_!#$%&'*+/=?^`{|}~-]+)*@([\p{L}\d]([\p{L}\p{M}\d-]{0,61}[\p{L}\p{M}\d])?\.)+[\p{L}\p{M}\d-]{2,}$/u;

// Each validator returns the user's error message, or undefined for a valid value.

/** Without `requiredMessage`, empty text is valid. */
export const createTextValidator =
    ({ requiredMessage, minLength = 1, maxLength = MAX_NAME_LENGTH }) =>
    text => {
        const length = countCharacters(text ?? "");
        if (length === 0) {
            return requiredMessage;
        }
        if (length < minLength) {
            return `Use at least ${minLength} characters.`;
        }
        return length > maxLength
            ? `Use at most ${formatNumber(maxLength)} characters.`
            : undefined;
    };

export const validateEmail = email =>
    countCharacters(email) <= MAX_EMAIL_LENGTH &&
    EMAIL_PATTERN.test(email.trim().toLowerCase())
        ? undefined
        : "Enter an e-mail address, such as name@company.com.";
