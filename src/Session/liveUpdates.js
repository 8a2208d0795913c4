import { fetchLatestNotifications } from "../Api/notifications";
import { MINUTE_MS, SECOND_MS } from "../Config/durations";

const DISCONNECTED_POLL_INTERVAL_MS = 30 * SECOND_MS;
// During a Redis outage the socket stays connected and receives nothing.
const CONNECTED_POLL_INTERVAL_MS = 2 * MINUTE_MS;

/**
 * While the app is in the foreground, syncs on each socket signal and polls in case the socket is
 * lost. Returns the function that stops it.
 */
export const startLiveUpdates = ({
    services,
    serverUrl,
    token,
    client,
    requestSync,
}) => {
    const connectSocket = () =>
        services.socket.connect({ serverUrl, token, onSignal: requestSync });

    const openConnections = () => {
        const pushConnection = services.push.connect({
            fetchNotifications: () => fetchLatestNotifications(client),
        });
        let socketConnection = connectSocket();

        const pollIfDisconnected = () => {
            if (!socketConnection.isConnected()) {
                // Socket.IO retries a lost transport, but not a handshake that the server failed.
                socketConnection.close();
                socketConnection = connectSocket();
                requestSync();
            }
        };
        const timers = [
            setInterval(pollIfDisconnected, DISCONNECTED_POLL_INTERVAL_MS),
            setInterval(requestSync, CONNECTED_POLL_INTERVAL_MS),
        ];

        return () => {
            timers.forEach(timer => clearInterval(timer));
            socketConnection.close();
            pushConnection.close();
        };
    };

    let closeConnections = openConnections();
    const setActive = isActive => {
        closeConnections?.();
        closeConnections = isActive ? openConnections() : null;
    };
    const unsubscribe = services.appState.subscribe(setActive);

    return () => {
        unsubscribe();
        setActive(false);
    };
};
