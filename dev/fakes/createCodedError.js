/** Creates an error with the `code` property that the native adapters set. */
export const createCodedError = code =>
    Object.assign(new Error(`Simulated failure with code "${code}"`), { code });
