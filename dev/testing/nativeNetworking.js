// Replaces Node's fetch, FormData and AbortController with React Native's polyfills, as a phone has
// them. Only the native Networking and FileReader modules are mocked.
import { DeviceEventEmitter, NativeModules, Platform } from "react-native";

export const { Networking } = NativeModules;

// The `blobId` of a mocked response is its text.
NativeModules.FileReaderModule = { readAsText: async ({ blobId }) => blobId };

// whatwg-fetch installs itself only where `fetch` is undefined.
delete global.fetch;
jest.requireActual("react-native/Libraries/Core/setUpXHR");

let lastIosRequestId = 0;

const readIosRequest = (request, reportRequestId) => {
    lastIosRequestId += 1;
    reportRequestId(lastIosRequestId);
    return { ...request, id: lastIosRequestId };
};

const readAndroidRequest = (method, url, id, headerEntries, data) => ({
    method,
    url,
    id,
    headers: Object.fromEntries(headerEntries),
    data,
});

const readRequest = Platform.select({
    android: readAndroidRequest,
    ios: readIosRequest,
});

/** Returns the last `{ id, method, url, headers, data }` that reached the native module. */
export const acceptRequest = () =>
    readRequest(...Networking.sendRequest.mock.lastCall);

export const emitResponse = (
    request,
    { status = 200, url = request.url, body },
) => {
    const blob = { blobId: body, offset: 0, size: body.length };
    DeviceEventEmitter.emit("didReceiveNetworkResponse", [
        request.id,
        status,
        {},
        url,
    ]);
    DeviceEventEmitter.emit("didReceiveNetworkData", [request.id, blob]);
    DeviceEventEmitter.emit("didCompleteNetworkResponse", [request.id, null]);
};

export const emitFailure = (request, message) =>
    DeviceEventEmitter.emit("didCompleteNetworkResponse", [
        request.id,
        message,
    ]);
