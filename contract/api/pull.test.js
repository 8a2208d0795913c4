import { fetchProfile } from "../../src/Api/auth";
import { fetchPullPage } from "../../src/Api/sync";
import {
    BACKEND_NAMES,
    createScenario,
    sendItem,
} from "../support/contractScenario";
import { pullRecords } from "../support/pullRecords";

describe.each(BACKEND_NAMES)("on %s", backendName => {
    let scenario;
    let clients;

    beforeEach(async () => {
        scenario = await createScenario(backendName);
        ({ clients } = scenario);
    });

    const renameStore = (client, store, name) =>
        sendItem(
            client,
            "store",
            "update",
            { name, baseUpdatedAt: store.updatedAt },
            store.id,
        );

    it("starts a full pull without a cursor", async () => {
        expect(await fetchPullPage(clients.auditor, "")).toMatchObject({
            startsFullPull: true,
            hasMore: false,
            serverTime: expect.any(String),
        });
    });

    it.each([
        ["auditor", ["beatPlans", "visits"]],
        ["qc", []],
        ["resolver", []],
        ["manager", ["beatPlans", "visits", "userAccounts"]],
    ])(
        "sends the role %s the common collections and %j",
        async (role, collectionNames) => {
            const expectedNames = [
                "alertPreferences",
                "organisationSettings",
                "stores",
                "templates",
                "users",
                ...collectionNames,
            ];

            const records = await pullRecords(clients[role]);

            expect(Object.keys(records).sort()).toEqual(expectedNames.sort());
        },
    );

    it("returns an empty delta when nothing has changed", async () => {
        const { cursor } = await fetchPullPage(clients.auditor, "");

        const { records, removedIds, startsFullPull } = await fetchPullPage(
            clients.auditor,
            cursor,
        );

        expect([records, removedIds, startsFullPull]).toEqual([{}, {}, false]);
    });

    it("returns only the changed record in a delta", async () => {
        const { cursor, records } = await fetchPullPage(clients.auditor, "");
        await renameStore(clients.manager, records.stores[0], "Renamed");

        const page = await fetchPullPage(clients.auditor, cursor);

        expect(page.records).toEqual({
            stores: [expect.objectContaining({ name: "Renamed" })],
        });
    });

    it("lists a cancelled visit as removed", async () => {
        const { cursor } = await fetchPullPage(clients.auditor, "");
        await sendItem(clients.manager, "visitSelection", "create", {
            action: "cancel",
            visitIds: [scenario.visit.id],
        });

        const { removedIds } = await fetchPullPage(clients.auditor, cursor);

        expect(removedIds.visits).toEqual([scenario.visit.id]);
    });

    it("starts a full pull after the user's modules change", async () => {
        const { cursor } = await fetchPullPage(clients.auditor, "");
        const { id, name, email, role, updatedAt } = await fetchProfile(
            clients.auditor,
        );
        await sendItem(
            clients.admin,
            "user",
            "update",
            {
                name,
                email,
                role,
                modules: ["tickets"],
                baseUpdatedAt: updatedAt,
            },
            id,
        );

        const { startsFullPull, records } = await fetchPullPage(
            clients.auditor,
            cursor,
        );

        expect([startsFullPull, records.visits]).toEqual([true, undefined]);
    });

    it("returns the winning store to an edit of an outdated copy", async () => {
        const { stores } = await pullRecords(clients.admin);
        await renameStore(clients.manager, stores[0], "First");

        await expect(
            renameStore(clients.admin, stores[0], "Second"),
        ).rejects.toMatchObject({
            status: 409,
            code: "edit_conflict",
            details: { records: { stores: [{ name: "First" }] } },
        });
    });

    it("accepts a user's consecutive edits of one pulled copy", async () => {
        const { stores } = await pullRecords(clients.manager);
        await renameStore(clients.manager, stores[0], "First");

        const { records } = await renameStore(
            clients.manager,
            stores[0],
            "Second",
        );

        expect(records.stores).toMatchObject([{ name: "Second" }]);
    });
});
