import { v4 as createUuid } from "uuid";
import { fetchLatestNotifications } from "../../src/Api/notifications";
import { fetchPullPage } from "../../src/Api/sync";
import { fetchTicket, fetchTicketPage } from "../../src/Api/tickets";
import {
    BACKEND_NAMES,
    createScenario,
    raiseTicket,
    updateTicket,
} from "../support/contractScenario";

describe.each(BACKEND_NAMES)("on %s", backendName => {
    let scenario;
    let clients;
    let ticket;

    beforeEach(async () => {
        scenario = await createScenario(backendName);
        ({ clients } = scenario);
        ticket = await raiseTicket(scenario);
    });

    const assignTicket = (client, role) =>
        updateTicket(client, ticket, "ticketAssignment", {
            assigneeId: scenario.users[role].id,
        });

    const resolveTicket = async text => {
        await assignTicket(clients.resolver, "resolver");
        await updateTicket(clients.resolver, ticket, "ticketStatus", {
            action: "start",
        });
        return updateTicket(clients.resolver, ticket, "ticketStatus", {
            action: "resolve",
            text,
        });
    };

    it("numbers a new ticket and records its first event", async () => {
        expect(await raiseTicket(scenario)).toMatchObject({
            number: 2,
            status: "open",
            raisedBy: scenario.users.auditor.id,
            assigneeId: null,
            events: [{ type: "status", toStatus: "open" }],
        });
    });

    it.each([9, 1001])(
        "refuses a description of %i characters",
        async length => {
            await expect(
                raiseTicket(scenario, { description: "x".repeat(length) }),
            ).rejects.toMatchObject({ status: 422, code: "validation_failed" });
        },
    );

    it("records one event for each change up to the resolution", async () => {
        expect(await resolveTicket("Hinge replaced.")).toMatchObject({
            status: "resolved",
            resolutionNote: "Hinge replaced.",
            events: [
                { toStatus: "open" },
                { type: "assignment" },
                { toStatus: "in_progress" },
                { fromStatus: "in_progress", toStatus: "resolved" },
            ],
        });
    });

    it("refuses a resolution without a note", async () => {
        await expect(resolveTicket()).rejects.toMatchObject({
            status: 422,
            code: "validation_failed",
        });
    });

    it("alerts the raiser of each change", async () => {
        await resolveTicket("Hinge replaced.");

        const { items } = await fetchLatestNotifications(clients.auditor);

        expect(items).toMatchObject(
            Array(3).fill({
                kind: "ticket",
                refType: "ticket",
                refId: ticket.id,
            }),
        );
    });

    it.each([
        ["close", "closed"],
        ["reopen", "in_progress"],
    ])("lets the raiser %s a resolved ticket", async (action, status) => {
        const resolvedTicket = await resolveTicket("Hinge replaced.");

        expect(
            await updateTicket(
                clients.auditor,
                resolvedTicket,
                "ticketStatus",
                { action },
            ),
        ).toMatchObject({ status });
    });

    it("refuses a close by the resolver", async () => {
        const resolvedTicket = await resolveTicket("Hinge replaced.");

        await expect(
            updateTicket(clients.resolver, resolvedTicket, "ticketStatus", {
                action: "close",
            }),
        ).rejects.toMatchObject({ status: 403, code: "forbidden" });
    });

    it("refuses to close an open ticket", async () => {
        await expect(
            updateTicket(clients.auditor, ticket, "ticketStatus", {
                action: "close",
            }),
        ).rejects.toMatchObject({ status: 409, code: "invalid_transition" });
    });

    it("refuses an assignee without the tickets module", async () => {
        await expect(assignTicket(clients.manager, "qc")).rejects.toMatchObject(
            { status: 409, code: "ticket_assignee_unavailable" },
        );
    });

    it("returns the winning ticket to an update of an outdated copy", async () => {
        const winningTicket = await assignTicket(clients.resolver, "resolver");

        await expect(
            assignTicket(clients.manager, "admin"),
        ).rejects.toMatchObject({
            status: 409,
            code: "edit_conflict",
            details: { records: { tickets: [winningTicket] } },
        });
    });

    it("removes a ticket from a resolver's phone when another user gets it", async () => {
        const { cursor } = await fetchPullPage(clients.resolver, "");
        await assignTicket(clients.manager, "admin");

        const { removedIds } = await fetchPullPage(clients.resolver, cursor);

        expect(removedIds.tickets).toEqual([ticket.id]);
    });

    it("filters the ticket list", async () => {
        await raiseTicket(scenario, { priority: "low" });

        expect(
            await fetchTicketPage(clients.resolver, { priority: "high" }),
        ).toMatchObject({ items: [{ id: ticket.id }], nextCursor: null });
    });

    it("returns a ticket by ID", async () => {
        expect(await fetchTicket(clients.resolver, ticket.id)).toMatchObject(
            ticket,
        );
    });

    it("returns 404 for an unknown ticket", async () => {
        await expect(
            fetchTicket(clients.resolver, createUuid()),
        ).rejects.toMatchObject({ status: 404, code: "not_found" });
    });

    it("refuses a ticket to a user without the tickets module", async () => {
        await expect(fetchTicket(clients.qc, ticket.id)).rejects.toMatchObject({
            status: 403,
            code: "forbidden",
        });
    });
});
