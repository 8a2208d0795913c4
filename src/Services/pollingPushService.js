import { v4 as createUuid } from "uuid";
import { SECOND_MS } from "../Config/durations";
import { createEmitter } from "../Domain/createEmitter";

const POLL_INTERVAL_MS = 30 * SECOND_MS;
const TOKEN_KEY = "installationToken";

/** Creates the `PushService` that needs no vendor: it polls the server while the app is open. */
export const createPollingPushService = ({ createStorage, permissions }) => {
    const storage = createStorage("aislemark-push");
    const messageEmitter = createEmitter();
    const openEmitter = createEmitter();

    // The system prompt appears once per installation. Account offers it again.
    const register = async () => {
        const storedToken = await storage.getItem(TOKEN_KEY);
        if (storedToken) {
            return storedToken;
        }
        await permissions.request("notifications");
        const token = createUuid();
        await storage.setItem(TOKEN_KEY, token);
        return token;
    };

    const connect = ({ fetchNotifications }) => {
        let previousIds = new Set();
        let isClosed = false;

        const emitNewMessages = ({ items }) => {
            if (isClosed) {
                return;
            }
            items
                .filter(({ id, readAt }) => !readAt && !previousIds.has(id))
                .reverse()
                .forEach(message => messageEmitter.emit(message));
            previousIds = new Set(items.map(({ id }) => id));
        };

        // A failed poll is ignored: the next one fetches the same list.
        const timer = setInterval(
            () => fetchNotifications().then(emitNewMessages, () => {}),
            POLL_INTERVAL_MS,
        );
        return {
            close: () => {
                isClosed = true;
                clearInterval(timer);
            },
        };
    };

    return {
        register,
        onMessage: messageEmitter.subscribe,
        onOpen: openEmitter.subscribe,
        openMessage: openEmitter.emit,
        connect,
    };
};
