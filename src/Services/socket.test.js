import { EventEmitter } from "node:events";
import { io } from "socket.io-client";
import { socket } from "./socket";

jest.mock("socket.io-client", () => ({ io: jest.fn() }));

const connectSocket = (serverUrl = "https://aislemark.test") => {
    const client = Object.assign(new EventEmitter(), { disconnect: jest.fn() });
    io.mockReturnValue(client);
    const onSignal = jest.fn();
    return {
        client,
        onSignal,
        connection: socket.connect({ serverUrl, token: "token", onSignal }),
    };
};

it.each([
    ["https://aislemark.test", "https://aislemark.test", "/socket.io"],
    [
        "https://aislemark.test:8443/api",
        "https://aislemark.test:8443",
        "/api/socket.io",
    ],
])("opens an authenticated websocket for %s", (serverUrl, origin, path) => {
    connectSocket(serverUrl);

    expect(io).toHaveBeenLastCalledWith(
        origin,
        expect.objectContaining({
            path,
            transports: ["websocket"],
            auth: { token: "token" },
        }),
    );
});

it.each(["connect", "pull"])("reports the %s event as a signal", eventName => {
    const { client, onSignal } = connectSocket();

    client.emit(eventName);

    expect(onSignal).toHaveBeenCalledTimes(1);
});

it("disconnects when closed", () => {
    const { client, connection } = connectSocket();

    connection.close();

    expect(client.disconnect).toHaveBeenCalled();
});
