import {
    createFakeLocation,
    DEFAULT_POSITION,
} from "../../dev/fakes/fakeLocation";
import { createFakePermissions } from "../../dev/fakes/fakePermissions";
import { acquirePosition } from "./acquirePosition";

let location;
let permissions;

beforeEach(() => {
    jest.useFakeTimers();
    location = createFakeLocation();
    permissions = createFakePermissions();
});

const setPosition = overrides =>
    location.setPosition({ ...DEFAULT_POSITION, ...overrides });

/** Resolves an object that receives `position` or `errorCode` when the request settles. */
const startRequest = async options => {
    const result = {};
    acquirePosition({ location, permissions }, options).then(
        position => Object.assign(result, { position }),
        error => Object.assign(result, { errorCode: error.code }),
    );
    await jest.advanceTimersByTimeAsync(0);
    return result;
};

describe("acquirePosition", () => {
    it("resolves an accurate position at once and stops the watch", async () => {
        const result = await startRequest();

        expect(result.position).toMatchObject(DEFAULT_POSITION);
        expect(location.getWatcherCount()).toBe(0);
        expect(jest.getTimerCount()).toBe(0);
    });

    it("accepts a position that is exactly 30 s old", async () => {
        setPosition({ timestamp: Date.now() - 30_000 });

        expect((await startRequest()).position).toMatchObject(DEFAULT_POSITION);
    });

    it.each([
        ["is cached", { ageMs: 30_001, accuracyM: 5 }],
        ["expires during the accuracy wait", { ageMs: 29_000, accuracyM: 80 }],
        ["has a negative accuracy", { ageMs: 0, accuracyM: -1 }],
    ])(
        "times out when the only position %s",
        async (_, { ageMs, accuracyM }) => {
            setPosition({ timestamp: Date.now() - ageMs, accuracyM });
            const result = await startRequest();

            await jest.advanceTimersByTimeAsync(20_000);

            expect(result).toEqual({ errorCode: "location_timeout" });
            expect(location.getWatcherCount()).toBe(0);
        },
    );

    it("resolves the most accurate position after a brief wait", async () => {
        setPosition({ accuracyM: 900 });
        const result = await startRequest();

        setPosition({ accuracyM: 70 });
        setPosition({ accuracyM: 120 });
        await jest.advanceTimersByTimeAsync(4000);

        expect(result.position.accuracyM).toBe(70);
    });

    it("ignores an unavailable error that precedes the first position", async () => {
        location.setError("unavailable");
        const result = await startRequest();
        await jest.advanceTimersByTimeAsync(2000);

        setPosition();
        await jest.advanceTimersByTimeAsync(0);

        expect(result.position).toMatchObject(DEFAULT_POSITION);
    });

    it.each([
        ["unavailable", "location_off"],
        ["denied", "location_denied"],
    ])("rejects a lasting %s error as %s", async (adapterCode, errorCode) => {
        location.setError(adapterCode);
        const result = await startRequest();

        await jest.advanceTimersByTimeAsync(4000);

        expect(result).toEqual({ errorCode });
    });

    it("stops the watch when the signal aborts", async () => {
        location.setPosition(null);
        const controller = new AbortController();
        const result = await startRequest({ signal: controller.signal });

        controller.abort();
        await jest.advanceTimersByTimeAsync(0);

        expect(result).toEqual({ errorCode: "cancelled" });
        expect(location.getWatcherCount()).toBe(0);
    });
});
