import { createFakeStorageFactory } from "../../dev/fakes/fakeStorage";
import { openLocalDatabase } from "./localDatabase";

const STORE = { id: "store-1", name: "Station Road" };

let createStorage;
let storage;
let database;

beforeEach(async () => {
    createStorage = createFakeStorageFactory();
    storage = createStorage("test");
    database = await openLocalDatabase(storage);
});

const incrementCounter = () =>
    database.updateRecords(async () => {
        const counter = await database.getRecord("counters", "only");
        return {
            records: {
                counters: [{ id: "only", value: (counter?.value ?? 0) + 1 }],
            },
        };
    });

it("reads a record after reopening", async () => {
    await database.putRecord("stores", STORE);

    const reopenedDatabase = await openLocalDatabase(storage);

    expect(await reopenedDatabase.getRecords("stores")).toEqual([STORE]);
});

it("keeps a removal after reopening", async () => {
    await database.putRecord("stores", STORE);
    await database.updateRecords(() => ({
        removedIds: { stores: [STORE.id] },
    }));

    const reopenedDatabase = await openLocalDatabase(storage);

    expect(await reopenedDatabase.getRecords("stores")).toEqual([]);
});

it("serialises concurrent read-modify-write updates", async () => {
    await Promise.all([
        incrementCounter(),
        incrementCounter(),
        incrementCounter(),
    ]);

    expect(await database.getRecord("counters", "only")).toMatchObject({
        value: 3,
    });
});

it("rejects a failed write with storage_failed", async () => {
    createStorage.setWriteError(new Error("Disk full"));

    await expect(database.putRecord("stores", STORE)).rejects.toMatchObject({
        code: "storage_failed",
    });
});

it("leaves memory unchanged after a failed write", async () => {
    await database.getRecords("stores");
    createStorage.setWriteError(new Error("Disk full"));

    await Promise.allSettled([database.putRecord("stores", STORE)]);

    expect(await database.getRecords("stores")).toEqual([]);
});

it("accepts a write after a failed one", async () => {
    createStorage.setWriteError(new Error("Disk full"));
    await Promise.allSettled([database.putRecord("stores", STORE)]);
    createStorage.setWriteError(null);

    await database.putRecord("stores", STORE);

    expect(await database.getRecords("stores")).toEqual([STORE]);
});

it("writes fewer keys per batch than Android's SQLite accepts", async () => {
    const setMany = jest.spyOn(storage, "setMany");
    const stores = Array.from({ length: 2000 }, (_, index) => ({
        id: `store-${index}`,
    }));

    await database.updateRecords(() => ({ records: { stores } }));

    const batchSizes = setMany.mock.calls.map(
        ([values]) => Object.keys(values).length,
    );
    expect(Math.max(...batchSizes)).toBeLessThan(999);
});

it("writes a record without loading its collection", async () => {
    await database.putRecord("stores", STORE);
    const getMany = jest.spyOn(storage, "getMany");

    await database.putRecord("stores", { id: "store-2" });

    expect(getMany).not.toHaveBeenCalled();
});

it("refuses a database from a later release", async () => {
    await storage.setItem("formatVersion", "2");

    await expect(openLocalDatabase(storage)).rejects.toMatchObject({
        code: "storage_format_unsupported",
    });
});

describe("after the removal in a change set fails", () => {
    const NEW_STORE = { id: "store-2" };

    const readStoresAfterReopening = async () =>
        (await openLocalDatabase(storage)).getRecords("stores");

    beforeEach(async () => {
        await database.putRecord("stores", STORE);
        jest.spyOn(storage, "removeMany").mockRejectedValueOnce(
            new Error("I/O error"),
        );
        await database.updateRecords(() => ({
            records: { stores: [NEW_STORE] },
            removedIds: { stores: [STORE.id] },
        }));
    });

    it("has the whole change set in memory", async () => {
        expect(await database.getRecords("stores")).toEqual([NEW_STORE]);
    });

    it("has the whole change set after reopening", async () => {
        expect(await readStoresAfterReopening()).toEqual([NEW_STORE]);
    });

    it("keeps a later record with the removed ID", async () => {
        await (await openLocalDatabase(storage)).putRecord("stores", STORE);

        expect(await readStoresAfterReopening()).toEqual([NEW_STORE, STORE]);
    });
});
