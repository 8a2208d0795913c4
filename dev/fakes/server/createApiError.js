import { AppError } from "../../../src/Domain/AppError";

/** Thrown by a route, it becomes the error response. */
export const createApiError = (status, code, details) =>
    new AppError(code, `The fake server answered ${status} ${code}.`, { status, details });

export const assertAccepted = (condition, status, code) => {
    if (!condition) {
        throw createApiError(status, code);
    }
};
