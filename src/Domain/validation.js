import { MAX_NAME_LENGTH } from "../Config/limits";
import { countCharacters, formatNumber } from "./text";

const MAX_EMAIL_LENGTH = 254;
const EMAIL_PATTERN =
    /^[\p{L}\p{N}_!#$%&'*+/=?^`{|}~-]+(\.[\p{L}\p{N}_!#$%&'*+/=?^`{|}~-]+)*@([\p{L}\d]([\p{L}\p{M}\d-]{0,61}[\p{L}\p{M}\d])?\.)+[\p{L}\p{M}\d-]{2,}$/u;

export const isIntegerInRange = (value, min, max) =>
    Number.isInteger(value) && value >= min && value <= max;

export const formatMaxLengthRule = maxLength =>
    `Use at most ${formatNumber(maxLength)} characters.`;

// Each validator returns the user's error message, or undefined for a valid value.

export const validateLength = (length, minLength, maxLength) => {
    if (length < minLength) {
        return `Use at least ${minLength} characters.`;
    }
    return length > maxLength ? formatMaxLengthRule(maxLength) : undefined;
};

/** Without `requiredMessage`, empty text is valid. */
export const createTextValidator =
    ({ requiredMessage, minLength = 1, maxLength = MAX_NAME_LENGTH }) =>
    text => {
        const length = countCharacters(text ?? "");
        return length === 0
            ? requiredMessage
            : validateLength(length, minLength, maxLength);
    };

export const validateEmail = email =>
    countCharacters(email) <= MAX_EMAIL_LENGTH &&
    EMAIL_PATTERN.test(email.trim().toLowerCase())
        ? undefined
        : "Enter an e-mail address, such as name@company.com.";
