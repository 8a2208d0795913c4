import { buildStore } from "../../dev/testing/factories";
import { createTestPhone, signInAndSync } from "../../dev/testing/testPhone";
import { MINUTE_MS, SECOND_MS } from "../Config/durations";

beforeEach(() =>
    jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask"] }),
);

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

it("polls after 2 minutes while the socket is connected", async () => {
    const { hasChangeAfter } = await startWithUnpulledChange();

    expect(await hasChangeAfter(MINUTE_MS)).toBe(false);
    expect(await hasChangeAfter(MINUTE_MS)).toBe(true);
});

it("has no socket and does not poll in the background", async () => {
    const { appState, socket, hasChangeAfter } =
        await startWithUnpulledChange();

    appState.setActive(false);

    expect(await hasChangeAfter(10 * MINUTE_MS)).toBe(false);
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
