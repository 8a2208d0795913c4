import { createFakeStorageFactory } from "../../dev/fakes/fakeStorage";
import { buildStore } from "../../dev/testing/factories";
import { openLocalDatabase } from "./localDatabase";
import { createRecordView } from "./recordView";

const northStore = buildStore({ region: "North" });
const southStore = buildStore({ region: "South" });

const buildStoreUpdate = (store, payload, sequence = 1) => ({
    id: `item-${sequence}`,
    entity: "store",
    op: "update",
    entityId: store.id,
    payload,
    sequence,
    state: "pending",
});

/** Resolves a database with both stores and `outbox`, whose view has been read once. */
const openStores = async (outbox = []) => {
    const database = await openLocalDatabase(
        createFakeStorageFactory()("test"),
    );
    const recordView = createRecordView(database);
    const findStores = async region =>
        (await recordView.openView(["stores"])).findRecords(
            "stores",
            "region",
            region,
        );
    await database.updateRecords(() => ({
        records: { stores: [northStore, southStore], outbox },
    }));
    await findStores("North");
    return { database, recordView, findStores };
};

describe("findRecords", () => {
    it.each([
        [
            "a stored change",
            { records: { stores: [{ ...northStore, region: "East" }] } },
        ],
        [
            "a queued change",
            {
                records: {
                    outbox: [buildStoreUpdate(northStore, { region: "East" })],
                },
            },
        ],
    ])("finds a record only by its new value after %s", async (_, changes) => {
        const { database, findStores } = await openStores();

        await database.updateRecords(() => changes);

        expect(await findStores("North")).toEqual([]);
        expect(await findStores("East")).toMatchObject([{ id: northStore.id }]);
    });

    it("omits a removed record", async () => {
        const { database, findStores } = await openStores();

        await database.updateRecords(() => ({
            removedIds: { stores: [northStore.id] },
        }));

        expect(await findStores("North")).toEqual([]);
    });
});

describe("queued items", () => {
    const renameItem = buildStoreUpdate(northStore, { name: "Renamed" });

    it("does not apply an item again when another is appended", async () => {
        const { database, findStores } = await openStores([renameItem]);
        const [renamedStore] = await findStores("North");

        await database.putRecord(
            "outbox",
            buildStoreUpdate(southStore, { name: "Appended" }, 2),
        );

        expect((await findStores("North"))[0]).toBe(renamedStore);
        expect(await findStores("South")).toMatchObject([{ name: "Appended" }]);
    });

    it("applies an item again when its stored record changes", async () => {
        const { database, findStores } = await openStores([renameItem]);

        await database.putRecord("stores", { ...northStore, radiusM: 300 });

        expect(await findStores("North")).toMatchObject([
            { name: "Renamed", radiusM: 300 },
        ]);
    });

    it("restores the stored record when its item is removed", async () => {
        const { database, findStores } = await openStores([renameItem]);

        await database.updateRecords(() => ({
            removedIds: { outbox: [renameItem.id] },
        }));

        expect(await findStores("North")).toEqual([northStore]);
    });

    it("reports a change of only the outbox after a failed attempt", async () => {
        const { database, recordView } = await openStores([renameItem]);
        const listener = jest.fn();
        recordView.subscribe(listener);

        await database.patchRecords("outbox", [renameItem.id], { attempts: 1 });

        expect(listener.mock.calls).toEqual([[["outbox"]]]);
    });
});
