import { createStore } from "zustand";

/** `notifications` are the alerts in the visible banner. */
export const createAlertBannerStore = () =>
    createStore(set => ({
        notifications: [],
        addNotifications: notifications =>
            set(state => ({
                notifications: [...state.notifications, ...notifications],
            })),
        dismissBanner: () => set({ notifications: [] }),
    }));
