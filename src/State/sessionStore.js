import { createStore } from "zustand";

export const createSessionStore = ({ serverUrl }) =>
    createStore(() => ({
        // "restoring", "restoreFailed", "signedOut", "expired" or "signedIn".
        status: "restoring",
        restoreError: null,
        serverUrl,
        // The profile with its modules. It outlives the session, to prefill the sign-in form.
        user: null,
        session: null,
    }));
