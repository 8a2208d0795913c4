import { buildStore, buildUser } from "../../dev/testing/factories";
import {
    advanceTime,
    createErrorResponse,
    createSyncScenario,
    enqueueStoreCreate,
    enqueueStoreUpdate,
    enqueueTicket,
    getOutboxItems,
    getServerRecords,
    startSession,
    waitForAbort,
} from "../../dev/testing/syncScenario";
import { DAY_MS } from "../Config/durations";

let phone;
let server;
let session;

beforeEach(async () => {
    phone = await createSyncScenario({ user: buildUser({ role: "manager" }) });
    ({ server, session } = phone);
});

it("removes an item once the server has its record", async () => {
    await enqueueTicket(phone);
    await advanceTime();

    expect(await getOutboxItems(session)).toEqual([]);
    expect(getServerRecords(phone, "tickets")).toHaveLength(1);
});

it.each([401, 408, 429, 500, 503])(
    "leaves an item pending after HTTP %d",
    async status => {
        server.setInterceptor("/outbox", () => createErrorResponse(status));

        await enqueueTicket(phone);
        await advanceTime();

        expect(await getOutboxItems(session)).toMatchObject([
            { state: "pending", attempts: 1 },
        ]);
    },
);

it.each([400, 403, 404, 422])(
    "fails an item with its last error after HTTP %d",
    async status => {
        server.setInterceptor("/outbox", () => createErrorResponse(status));

        await enqueueTicket(phone);
        await advanceTime();

        expect(await getOutboxItems(session)).toMatchObject([
            { state: "failed", lastError: { status } },
        ]);
    },
);

it("leaves an item pending when a captive portal answers 200 with HTML", async () => {
    server.setInterceptor(
        "/outbox",
        () => new Response("<html>Sign in to Wi-Fi</html>"),
    );

    await enqueueTicket(phone);
    await advanceTime();

    expect(await getOutboxItems(session)).toMatchObject([{ state: "pending" }]);
});

it("creates one record when the response to a committed item is lost", async () => {
    server.setInterceptor("/outbox", async (request, respond) => {
        server.setInterceptor("/outbox", null);
        await respond(request);
        throw new TypeError("Network request failed");
    });

    await enqueueTicket(phone);
    await advanceTime(2000);

    expect(await getOutboxItems(session)).toEqual([]);
    expect(getServerRecords(phone, "tickets")).toHaveLength(1);
});

it("sends by the retry timer when the server recovers with no connectivity event", async () => {
    server.setMode("offline");
    await enqueueTicket(phone);
    await advanceTime(10 * 60_000);

    server.setMode("online");
    await advanceTime(32_000);

    expect(getServerRecords(phone, "tickets")).toHaveLength(1);
});

it("sends on reconnect", async () => {
    phone.services.network.setConnected(false);
    await enqueueTicket(phone);
    await advanceTime();

    phone.services.network.setConnected(true);
    await advanceTime();

    expect(getServerRecords(phone, "tickets")).toHaveLength(1);
});

it("sends an item queued during a sync with no further trigger", async () => {
    server.setMode("slow");
    session.syncEngine.requestSync();
    await advanceTime();
    server.setMode("online");

    await enqueueTicket(phone);
    await advanceTime(3000);

    expect(getServerRecords(phone, "tickets")).toHaveLength(1);
});

it.each(["/outbox", "/photos"])(
    "resumes at start-up after a kill during POST %s",
    async path => {
        server.setInterceptor(path, waitForAbort);
        await enqueueTicket(phone, { photoCount: 1 });
        await advanceTime();
        server.setInterceptor(path, null);

        await startSession(phone);

        expect(getServerRecords(phone, "tickets")).toHaveLength(1);
    },
);

it.each([422, 500])(
    "sends an unrelated item after another gets HTTP %d",
    async status => {
        server.setInterceptor("/outbox", async (request, respond) =>
            (await request.clone().json()).entity === "store"
                ? createErrorResponse(status)
                : respond(request),
        );

        await enqueueStoreCreate(session, buildStore());
        await enqueueTicket(phone);
        await advanceTime();

        expect(getServerRecords(phone, "tickets")).toHaveLength(1);
    },
);

it("does not send an item whose dependency has failed", async () => {
    const store = buildStore();
    server.setMode("refusing");
    await enqueueStoreCreate(session, store);
    await advanceTime();
    server.setMode("online");

    await enqueueStoreCreate(session, buildStore(), { dependsOn: [store.id] });
    await advanceTime();

    expect(await getOutboxItems(session)).toMatchObject([
        { state: "failed" },
        { state: "pending", attempts: 0 },
    ]);
});

it("pulls while an item has failed", async () => {
    const store = buildStore();
    server.putRecords({ stores: [store] });
    server.setMode("refusing");

    await enqueueTicket(phone);
    await advanceTime();

    expect(session.database.hasRecord("stores", store.id)).toBe(true);
});

it("keeps the order of a record's items when the clock jumps from 3 days ahead to 1970", async () => {
    phone.services.network.setConnected(false);
    jest.setSystemTime(Date.now() + 3 * DAY_MS);
    await enqueueStoreUpdate(session, phone.store.id, { name: "First" });
    jest.setSystemTime(0);
    await enqueueStoreUpdate(session, phone.store.id, { name: "Second" });

    phone.services.network.setConnected(true);
    await advanceTime();

    expect(server.database.getRecord("stores", phone.store.id).name).toBe(
        "Second",
    );
});
