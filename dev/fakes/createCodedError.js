import { createAdapterError } from "../../src/Services/createAdapterError";

export const createCodedError = code =>
    createAdapterError(code, `Simulated failure with code "${code}"`);
