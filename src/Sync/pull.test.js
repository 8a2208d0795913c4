import {
    buildStore,
    buildTicket,
    buildUser,
} from "../../dev/testing/factories";
import {
    advanceTime,
    createErrorResponse,
    createSyncScenario,
    enqueueStoreUpdate,
    getVisibleRecords,
    startSession,
} from "../../dev/testing/syncScenario";
import { createTestPhone, signInAndSync } from "../../dev/testing/testPhone";
import { DAY_MS } from "../Config/durations";

const user = buildUser({ role: "manager" });
const store = buildStore();

const createTicketScenario = async ticketValues => {
    const ticket = buildTicket({ raiser: user, store, ...ticketValues });
    return {
        ticket,
        ...(await createSyncScenario({
            user,
            store,
            records: { tickets: [ticket] },
        })),
    };
};

it("resumes an interrupted first pull at the last stored page", async () => {
    const phone = createTestPhone();
    const firstPage = {
        records: {},
        cursor: "page-2",
        hasMore: true,
        startsFullPull: true,
        serverTime: new Date(),
    };
    const handlePull = jest
        .fn(() => createErrorResponse(500))
        .mockReturnValueOnce(Response.json(firstPage));
    phone.server.setInterceptor("/sync", handlePull);
    const { controller } = await signInAndSync(phone);
    await controller.suspendSession();

    await startSession(phone);

    expect(handlePull.mock.lastCall[0].url).toMatch(/since=page-2$/);
});

it("pulls a page again when storing it failed", async () => {
    const { server, services, session } = await createSyncScenario({ store });
    server.putRecords({ stores: [{ ...store, name: "Renamed" }] });
    services.createStorage.setWriteError(new Error("Disk full"));
    await session.syncEngine.requestSync();

    services.createStorage.setWriteError(null);
    await advanceTime(2000);

    expect(await getVisibleRecords(session, "stores")).toMatchObject([
        { name: "Renamed" },
    ]);
});

describe("when a pull arrives while an edit is queued", () => {
    let server;
    let session;

    beforeEach(async () => {
        ({ server, session } = await createSyncScenario({ user, store }));
        server.setInterceptor("/outbox", () => createErrorResponse(500));
        server.putRecords({ stores: [{ ...store, radiusM: 300 }] });
        await enqueueStoreUpdate(session, store.id, { name: "Mine" });
        await advanceTime();
    });

    it("shows the edit on the pulled record", async () => {
        expect(await getVisibleRecords(session, "stores")).toMatchObject([
            { name: "Mine", radiusM: 300 },
        ]);
    });

    it("still sends the edit", async () => {
        const receiveItem = jest.fn(() => createErrorResponse(500));
        server.setInterceptor("/outbox", receiveItem);

        await advanceTime(2000);

        expect(await receiveItem.mock.lastCall[0].json()).toMatchObject({
            payload: { name: "Mine" },
        });
    });
});

it("drops the records that a full pull no longer includes", async () => {
    const { server, session } = await createTicketScenario();
    server.putUser({ ...user, modules: ["stores"] });

    await session.syncEngine.requestSync();

    expect(await getVisibleRecords(session, "tickets")).toEqual([]);
});

it("keeps drafts through a full pull", async () => {
    const { server, session } = await createSyncScenario({ user });
    await session.drafts.createDraft({ id: "draft" });
    server.putUser({ ...user, modules: [] });

    await session.syncEngine.requestSync();

    expect(session.database.hasRecord("drafts", "draft")).toBe(true);
});

it.each([
    ["drops a closed", new Date().toISOString(), 0],
    ["keeps an open", null, 1],
])("%s ticket after 31 days", async (_, closedAt, expectedCount) => {
    const { session } = await createTicketScenario({ closedAt });
    jest.setSystemTime(Date.now() + 31 * DAY_MS);

    await session.syncEngine.requestSync();

    expect(await getVisibleRecords(session, "tickets")).toHaveLength(
        expectedCount,
    );
});

describe("when the server removes a record that a draft references", () => {
    let session;
    let ticket;

    beforeEach(async () => {
        const scenario = await createTicketScenario();
        ({ session, ticket } = scenario);
        await session.drafts.createDraft({
            id: "draft",
            references: [{ collection: "tickets", id: ticket.id }],
        });
        scenario.server.database.writeChanges({
            removedIds: { tickets: [ticket.id] },
        });
        await session.syncEngine.requestSync();
    });

    it("hides it from lists", async () => {
        expect(await getVisibleRecords(session, "tickets")).toEqual([]);
    });

    it("keeps it readable by ID", async () => {
        expect(
            await session.database.getRecord("tickets", ticket.id),
        ).toMatchObject({ isRemoved: true });
    });

    it("deletes it with the draft", async () => {
        await session.drafts.deleteDraft("draft");

        expect(session.database.hasRecord("tickets", ticket.id)).toBe(false);
    });
});
