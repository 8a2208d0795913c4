const TRANSIENT_CLIENT_STATUSES = [401, 408, 429];

/** An error with a `code` that `getErrorMessage` maps to the user's words. */
export class AppError extends Error {
    constructor(code, message, { status, fieldErrors, details, cause } = {}) {
        super(message, { cause });
        this.name = "AppError";
        this.code = code;
        this.status = status;
        this.fieldErrors = fieldErrors;
        this.details = details;
    }
}

/** Returns whether the server refused the request, so that repeating it cannot succeed. */
export const isRefusal = ({ status }) =>
    status >= 400 &&
    status < 500 &&
    !TRANSIENT_CLIENT_STATUSES.includes(status);

export const isConnectionError = error =>
    ["network_error", "timeout"].includes(error?.code);

/** Returns the part of `error` that is stored as `lastError`. */
export const serialiseError = ({ code, message, status, fieldErrors }) => ({
    code,
    message,
    status,
    fieldErrors,
});
