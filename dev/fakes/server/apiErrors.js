import { AppError } from "../../../src/Domain/AppError";

/** Thrown by a route, it becomes the error response. */
export const createApiError = (status, code, details) =>
    new AppError(code, `The fake server answered ${status} ${code}.`, {
        status,
        details,
    });

export const assertAccepted = (condition, status, code) => {
    if (!condition) {
        throw createApiError(status, code);
    }
};

/** Returns the record, or throws the 404 error. */
export const requireRecord = (database, collection, id) => {
    const record = database.getRecord(collection, id);
    assertAccepted(record, 404, "not_found");
    return record;
};
