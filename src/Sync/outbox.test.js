import { buildStore, buildUser } from "../../dev/testing/factories";
import {
    advanceTime,
    createSyncScenario,
    enqueueStoreCreate,
    enqueueStoreUpdate,
    enqueueTicket,
    getOutboxItems,
    getVisibleRecords,
} from "../../dev/testing/syncScenario";

let server;
let services;
let session;
let store;

beforeEach(async () => {
    ({ server, services, session, store } = await createSyncScenario({
        user: buildUser({ role: "manager" }),
    }));
    server.setMode("offline");
});

const syncInMode = async mode => {
    await advanceTime();
    server.setMode(mode);
    await session.syncEngine.requestSync();
    return getOutboxItems(session);
};

it("shows a queued edit at once", async () => {
    await enqueueStoreUpdate(session, store.id, { name: "Renamed" });

    expect(await getVisibleRecords(session, "stores")).toMatchObject([
        { name: "Renamed" },
    ]);
});

it("queues a create once when it is requested twice", async () => {
    const newStore = buildStore();

    await Promise.all([
        enqueueStoreCreate(session, newStore),
        enqueueStoreCreate(session, newStore),
    ]);

    expect(await getOutboxItems(session)).toHaveLength(1);
});

it("rejects when storage is full", async () => {
    services.createStorage.setWriteError(new Error("Disk full"));

    await expect(
        enqueueStoreCreate(session, buildStore()),
    ).rejects.toMatchObject({ code: "storage_failed" });
});

it("sends earlier work after storage was full", async () => {
    const photoIds = await enqueueTicket(
        { session, services, store },
        { photoCount: 1 },
    );
    services.createStorage.setWriteError(new Error("Disk full"));
    await syncInMode("online");

    services.createStorage.setWriteError(null);
    await advanceTime(32_000);

    expect(server.database.getRecords("tickets")).toMatchObject([{ photoIds }]);
});

it("sends a failed item after Retry", async () => {
    await enqueueStoreUpdate(session, store.id, { name: "Renamed" });
    const [item] = await syncInMode("refusing");
    server.setMode("online");

    await session.outbox.retryItem(item);
    await advanceTime();

    expect(server.database.getRecord("stores", store.id).name).toBe("Renamed");
});

it("restores the server's record when an edit is discarded", async () => {
    await enqueueStoreUpdate(session, store.id, { name: "Renamed" });
    const [item] = await syncInMode("refusing");

    await session.outbox.discardItem(item.id);

    expect(await getVisibleRecords(session, "stores")).toMatchObject([
        { name: store.name },
    ]);
});

it("refuses to discard an item that the server may have received", async () => {
    await enqueueStoreUpdate(session, store.id, { name: "Renamed" });
    const [item] = await getOutboxItems(session);

    await expect(session.outbox.discardItem(item.id)).rejects.toMatchObject({
        code: "item_in_progress",
    });
});

it("fails the dependants of a discarded create with their input intact", async () => {
    const newStore = buildStore();
    await enqueueStoreCreate(session, newStore);
    await enqueueStoreUpdate(session, newStore.id, { name: "Renamed" });
    const [createItem] = await syncInMode("refusing");

    await session.outbox.discardItem(createItem.id);

    expect(await getOutboxItems(session)).toMatchObject([
        {
            lastError: { code: "dependency_discarded" },
            payload: { name: "Renamed" },
        },
    ]);
});

it("sends a correction at the index of the item that it replaces", async () => {
    await enqueueStoreUpdate(session, store.id, { name: "Refused" });
    await enqueueStoreUpdate(session, store.id, { name: "Latest" });
    const [refusedItem] = await syncInMode("refusing");
    server.setMode("online");

    await enqueueStoreUpdate(
        session,
        store.id,
        { name: "Corrected" },
        { replacedItemId: refusedItem.id },
    );
    await advanceTime();

    expect(server.database.getRecord("stores", store.id).name).toBe("Latest");
});

describe("after an update gets 409", () => {
    beforeEach(async () => {
        await enqueueStoreUpdate(session, store.id, { name: "Mine" });
        await enqueueStoreUpdate(session, store.id, { radiusM: 200 });
        server.putRecords({ stores: [{ ...store, name: "Theirs" }] });
        await syncInMode("online");
    });

    it("fails it and the updates behind it, keeping their input", async () => {
        expect(await getOutboxItems(session)).toMatchObject([
            { state: "failed", payload: { name: "Mine" } },
            { state: "failed", payload: { radiusM: 200 } },
        ]);
    });

    it("shows the server's record", async () => {
        expect(await getVisibleRecords(session, "stores")).toMatchObject([
            { name: "Theirs", radiusM: 150 },
        ]);
    });

    it("sends a later update", async () => {
        await enqueueStoreUpdate(session, store.id, { name: "Later" });
        await advanceTime();

        expect(server.database.getRecord("stores", store.id).name).toBe(
            "Later",
        );
    });
});

describe("after an item's photo has failed", () => {
    let item;

    const correctItem = () =>
        session.outbox.enqueueItem({ ...item, replacedItemId: item.id });

    beforeEach(async () => {
        server.setMode("refusing");
        await enqueueTicket({ session, services, store }, { photoCount: 1 });
        [item] = await syncInMode("online");
    });

    it("uploads the photo again with a correction", async () => {
        await correctItem();
        await advanceTime();

        expect(server.database.getRecords("tickets")).toMatchObject([
            { photoIds: item.photoIds },
        ]);
    });

    it.each([
        ["is being sent", "slow"],
        ["was acknowledged", "online"],
    ])("refuses a correction once the item %s", async (_, mode) => {
        server.setMode(mode);
        await session.outbox.retryItem(item);
        await advanceTime();

        await expect(correctItem()).rejects.toMatchObject({
            code: "item_in_progress",
        });
    });

    it("queues a correction of a discarded item as a new item", async () => {
        await session.outbox.discardItem(item.id);
        server.setMode("offline");

        await correctItem();

        expect(await getOutboxItems(session)).toMatchObject([
            { entityId: item.entityId },
        ]);
    });
});
