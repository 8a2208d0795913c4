import { createStore } from "zustand";

/** `notifications` are the notifications in the visible banner. */
export const createNotificationBannerStore = () =>
    createStore(set => ({
        notifications: [],
        addNotifications: notifications =>
            set(state => ({
                notifications: [...state.notifications, ...notifications],
            })),
        dismissBanner: () => set({ notifications: [] }),
    }));
