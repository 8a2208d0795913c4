import { buildStore } from "../../dev/testing/factories";
import { installFakeTimers } from "../../dev/testing/fakeTimers";
import { createTestPhone, signInAndSync } from "../../dev/testing/testPhone";
import { MINUTE_MS, SECOND_MS } from "../Config/durations";

beforeEach(() => installFakeTimers());

/** Signs in, and then adds a store on the server. */
const startWithUnpulledChange = async () => {
    const phone = createTestPhone();
    const { controller, session } = await signInAndSync(phone);
    const store = buildStore();
    phone.server.putRecords({ stores: [store] });
    const hasChangeAfter = async durationMs => {
        await jest.advanceTimersByTimeAsync(durationMs);
        return session.database.hasRecord("stores", store.id);
    };
    return { ...phone.services, controller, hasChangeAfter };
};

it("pulls on a socket signal", async () => {
    const { socket, hasChangeAfter } = await startWithUnpulledChange();

    socket.emitSignal();

    expect(await hasChangeAfter(1)).toBe(true);
});

it("polls after 30 seconds while the socket is lost", async () => {
    const { socket, hasChangeAfter } = await startWithUnpulledChange();

    socket.setReachable(false);

    expect(await hasChangeAfter(30 * SECOND_MS)).toBe(true);
    expect(socket.getOpenConnectionCount()).toBe(1);
});

it.each([
    ["does not poll after 1 minute", MINUTE_MS, false],
    ["polls after 2 minutes", 2 * MINUTE_MS, true],
])("%s while the socket is connected", async (_, durationMs, expected) => {
    const { hasChangeAfter } = await startWithUnpulledChange();

    expect(await hasChangeAfter(durationMs)).toBe(expected);
});

it("does not poll in the background", async () => {
    const { appState, hasChangeAfter } = await startWithUnpulledChange();

    appState.setActive(false);

    expect(await hasChangeAfter(10 * MINUTE_MS)).toBe(false);
});

it("keeps the socket closed in the background", async () => {
    const { appState, socket } = await startWithUnpulledChange();

    appState.setActive(false);
    await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);

    expect(socket.getOpenConnectionCount()).toBe(0);
});

it("reopens the socket in the foreground", async () => {
    const { appState, socket } = await startWithUnpulledChange();
    appState.setActive(false);

    appState.setActive(true);

    expect(socket.getOpenConnectionCount()).toBe(1);
});

it("keeps the socket closed after sign-out", async () => {
    const { appState, controller, socket } = await startWithUnpulledChange();

    await controller.signOut();
    appState.setActive(false);
    appState.setActive(true);

    expect(socket.getOpenConnectionCount()).toBe(0);
});
