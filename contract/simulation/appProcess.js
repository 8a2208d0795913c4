import { createFakeAppState } from "../../dev/fakes/fakeAppState";
import { createFakeNetwork } from "../../dev/fakes/fakeNetwork";
import { createFakePermissions } from "../../dev/fakes/fakePermissions";
import { createFakePushService } from "../../dev/fakes/fakePushService";
import { createFakeSocket } from "../../dev/fakes/fakeSocket";
import { createSessionController } from "../../src/Session/sessionController";

const STORAGE_WRITE_METHODS = [
    "setItem",
    "removeItem",
    "setMany",
    "removeMany",
];
const SCHEDULED_PATHS = ["/outbox", "/photos", "/sync"];

export const createNetworkError = () => new TypeError("Network request failed");

const suspendForever = () => new Promise(() => {});

/**
 * Starts the app's data layers on `device`, the services that outlive a process. After a kill, its
 * writes never settle and its requests are never sent, so no `catch` or `finally` can store anything.
 */
export const createAppProcess = (device, takeStorageFault) => {
    const appProcess = { isKilled: false, pendingRequests: [] };
    let resolveKill;
    const killPromise = new Promise(resolve => {
        resolveKill = resolve;
    });

    const runWrite = async write => {
        if (appProcess.isKilled) {
            return suspendForever();
        }
        const fault = takeStorageFault();
        if (!fault) {
            return write();
        }
        if (fault === "writeFailure") {
            throw new Error("ENOSPC: injected write failure");
        }
        appProcess.isKilled = true;
        if (fault === "killAfterWrite") {
            await write();
        }
        resolveKill();
        return suspendForever();
    };

    const interceptWrites = (service, methodNames) => ({
        ...service,
        ...Object.fromEntries(
            methodNames.map(name => [
                name,
                (...args) => runWrite(() => service[name](...args)),
            ]),
        ),
    });

    const scheduleRequest = async request => {
        const path = new URL(request.url).pathname;
        if (path === "/auth/login") {
            return fetch(request);
        }
        // The other routes transfer no user input, and would double the cost of a seed.
        if (!SCHEDULED_PATHS.includes(path)) {
            throw createNetworkError();
        }
        return new Promise((resolve, reject) => {
            appProcess.pendingRequests.push({ path, request, resolve, reject });
            request.signal.addEventListener("abort", () => {
                appProcess.pendingRequests = appProcess.pendingRequests.filter(
                    other => other.request !== request,
                );
                reject(request.signal.reason);
            });
        });
    };

    const services = {
        appState: createFakeAppState(),
        network: createFakeNetwork(),
        permissions: createFakePermissions(),
        push: createFakePushService(),
        socket: createFakeSocket(),
        config: { defaultServerUrl: process.env.TEST_SERVER_URL },
        fetch: scheduleRequest,
        createStorage: name =>
            interceptWrites(device.createStorage(name), STORAGE_WRITE_METHODS),
        keychain: interceptWrites(device.keychain, [
            "setSecret",
            "removeSecret",
        ]),
        files: interceptWrites(device.files, [
            "importFile",
            "copyFile",
            "removeFile",
        ]),
    };

    return Object.assign(appProcess, {
        services,
        controller: createSessionController(services),
        /** Settles with `promise`, or resolves when the process is killed. */
        waitUnlessKilled: promise => Promise.race([promise, killPromise]),
    });
};
