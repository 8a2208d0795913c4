import { io } from "socket.io-client";

export const socket = {
    connect({ serverUrl, token, onSignal }) {
        // Socket.IO would read the path of `serverUrl` as a namespace.
        const [, origin, basePath] = /^(https?:\/\/[^/]+)(.*)$/i.exec(
            serverUrl,
        );
        const client = io(origin, {
            path: `${basePath}/socket.io`,
            transports: ["websocket"],
            auth: { token },
            forceNew: true,
        });
        // Events emitted while the socket was disconnected are lost, so connecting is a signal too.
        client.on("connect", onSignal);
        client.on("pull", onSignal);
        return {
            isConnected: () => client.connected,
            close: () => client.disconnect(),
        };
    },
};
