import { createFakeDatabase } from "../../../dev/fakes/server/fakeDatabase";
import {
    buildOrganisationSettings,
    buildStore,
    buildTicket,
    buildUser,
} from "../../../dev/testing/factories";
import { getOutboxEntity } from "../outboxEntities";

const ticket = buildTicket({
    raiser: buildUser(),
    store: buildStore(),
    createdAt: "2027-01-08T09:00:00.000Z",
});

const buildItem = (entity, op, payload) => ({
    id: "item",
    entity,
    op,
    entityId: ticket.id,
    userId: ticket.raisedBy,
    payload: { deviceAt: ticket.createdAt, ...payload },
});

const applyItems = (tickets, items) => {
    const database = createFakeDatabase();
    database.writeChanges({
        records: {
            tickets,
            organisationSettings: [buildOrganisationSettings()],
        },
    });
    items.forEach(item =>
        database.writeChanges(getOutboxEntity(item).applyItem(item, database)),
    );
    return database.getRecord("tickets", ticket.id);
};

describe.each([
    buildItem("ticket", "update", { changes: { priority: "high" } }),
    buildItem("ticketStatus", "update", { action: "start" }),
    buildItem("ticketAssignment", "update", { assigneeId: "resolver" }),
    buildItem("ticketArchive", "update", { text: "Raised twice." }),
    buildItem("ticketComment", "create", {
        ticketId: ticket.id,
        text: "Any news?",
    }),
])("$entity", item => {
    it("adds one event when it is applied twice", () => {
        expect(applyItems([ticket], [item, item]).events).toMatchObject([
            { id: item.id },
        ]);
    });

    it("creates nothing when the ticket is absent", () => {
        expect(applyItems([], [item])).toBeUndefined();
    });
});

it("keeps the server's ticket when a pull precedes the acknowledgement of its create", () => {
    const item = buildItem("ticket", "create", { priority: "low" });

    expect(applyItems([ticket], [item])).toMatchObject(ticket);
});

it.each([
    [[], buildItem("ticket", "create", { priority: "high" })],
    [
        [ticket],
        buildItem("ticket", "update", { changes: { priority: "high" } }),
    ],
])("derives the due time from the priority (%#)", (tickets, item) => {
    expect(applyItems(tickets, [item]).dueAt).toBe("2027-01-09T09:00:00.000Z");
});

it("leaves a closed ticket closed while a stale start is queued", () => {
    const item = buildItem("ticketStatus", "update", { action: "start" });

    expect(applyItems([{ ...ticket, status: "closed" }], [item]).status).toBe(
        "closed",
    );
});
