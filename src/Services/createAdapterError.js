/** Creates an error whose `code` is one of those listed in docs/services.md. */
export const createAdapterError = (code, message) =>
    Object.assign(new Error(message), { code });
