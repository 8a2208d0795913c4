import { createStore } from "zustand";

// "Sending" and "uploading" are never stored, so work interrupted by a kill is simply pending again.
export const createSyncStatusStore = () =>
    createStore(() => ({
        isOffline: false,
        isSyncing: false,
        sendingItemId: null,
        uploadingPhotoIds: [],
        // The error of the last pull, or null if it succeeded.
        pullError: null,
        // The device clock minus the server clock.
        clockSkewMs: 0,
    }));
