import { TicketsPage } from "./pages/TicketsPage";
import { expect, test } from "./support/fixtures";

const DESCRIPTION = "Two lights are out above aisle 4.";
const NOTE = "Replaced both tubes.";

/** Resolves the raiser's and the resolver's phones, each with the same new ticket open. */
const openSharedTicket = async ({ users, stores }, openPhone) => {
    const raiser = new TicketsPage(await openPhone(users.auditor));
    await raiser.raiseTicket({
        storeName: stores[0].name,
        category: "Electrical",
        description: DESCRIPTION,
    });
    const resolver = new TicketsPage(await openPhone(users.resolver));
    await resolver.openTicket(DESCRIPTION);
    return { raiser, resolver };
};

test("acceptance check 8: a resolve needs a note, and alerts the raiser", async ({
    createOrganisation,
    openPhone,
}) => {
    const { raiser, resolver } = await openSharedTicket(
        await createOrganisation(),
        openPhone,
    );
    await raiser.phone.openLink("aislemark://notifications");
    await resolver.pressButton("Take ticket");
    await resolver.pressButton("Start work");
    await resolver.pressButton("Resolve");

    await resolver.submitResolution("");
    await expect(
        resolver.getText("Add a note to resolve this ticket."),
    ).toBeVisible();
    await resolver.submitResolution(NOTE);

    await expect(resolver.getText("Resolved")).toBeVisible();
    await expect(
        raiser.getText("Arun Kumar resolved ticket #1").first(),
    ).toBeVisible();
});

test("a change appears on another user's open ticket with no refresh", async ({
    createOrganisation,
    openPhone,
}) => {
    const { raiser, resolver } = await openSharedTicket(
        await createOrganisation(),
        openPhone,
    );

    await resolver.pressButton("Take ticket");

    await expect(raiser.getText("Arun Kumar took this ticket")).toBeVisible();
});

test("a resolution that lost to a reassignment is posted as a comment", async ({
    createOrganisation,
    createApiClient,
    openPhone,
}) => {
    const organisation = await createOrganisation();
    const { raiser, resolver } = await openSharedTicket(
        organisation,
        openPhone,
    );
    await resolver.phone.setDevice({ network: "offline" });
    await resolver.pressButton("Take ticket");
    await resolver.pressButton("Start work");
    await resolver.pressButton("Resolve");
    await resolver.submitResolution(NOTE);
    const managerClient = createApiClient(organisation.users.manager);
    const [ticket] = await managerClient.pullRecords("tickets");
    await managerClient.sendItem({
        entity: "ticketAssignment",
        op: "update",
        entityId: ticket.id,
        payload: {
            assigneeId: organisation.users.manager.id,
            baseUpdatedAt: ticket.updatedAt,
            deviceAt: new Date().toISOString(),
        },
    });

    await resolver.phone.setDevice({ network: "online" });
    await resolver.pressButton("Post as comment");
    await resolver.pressButton("Post comment");

    await expect(raiser.getText(NOTE)).toBeVisible();
    await expect(raiser.getText("Open")).toBeVisible();
});

test("acceptance check 10: without the module, Tickets never appears on an offline cold start", async ({
    createOrganisation,
    openPhone,
}) => {
    const { users } = await createOrganisation({
        users: { auditor: { modules: ["visits", "audits"] } },
    });
    const app = new TicketsPage(await openPhone(users.auditor));
    await app.getByRole("heading", "Your work").waitFor();
    await app.phone.setDevice({ network: "offline" });
    // Observes every render, since a tile that flashes would pass a check of the final screen.
    await app.page.addInitScript(() => {
        window.hasShownTickets = false;
        new MutationObserver(() => {
            window.hasShownTickets ||= /ticket/i.test(document.body?.innerText);
        }).observe(document, {
            childList: true,
            subtree: true,
            characterData: true,
        });
    });

    await app.phone.restart();

    await expect(app.getByRole("heading", "Your work")).toBeVisible();
    await expect(
        app.getText("Offline. Your work is saved on this phone."),
    ).toBeVisible();
    expect(await app.page.evaluate(() => window.hasShownTickets)).toBe(false);
});
