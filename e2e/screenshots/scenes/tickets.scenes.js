import { TicketsPage } from "../../pages/TicketsPage";
import {
    captureNoResults,
    captureScene,
    captureScreen,
    captureSheet,
} from "../support/captureScene";
import { test } from "../support/fixtures";

test("list and form", async ({ openDemoApp }) => {
    const app = await openDemoApp("auditor", TicketsPage);
    await app.openTab("Tickets");
    await captureScene(app, "list", { maxPageCount: 2 });
    await captureSheet(app, /^Status: /, "list-status");
    await captureNoResults(app, "list-no-results");

    await app.pressButton("Raise ticket");
    await captureScene(app, "form", { maxPageCount: 2 });
    await captureSheet(app, /^Category: /, "form-category");
    await captureScreen(app, "Raise ticket", "form-invalid");

    await app.phone.setDevice({ network: "offline" });
    await app.getByRole("radio", "All").click();
    await captureScene(app, "list-offline");
});

test("resolved ticket", async ({ openDemoApp }) => {
    const app = await openDemoApp("auditor", TicketsPage);
    await app.openTab("Tickets");
    await app.page.getByRole("searchbox").fill("entrance sign");
    await app.openTicket("The entrance sign is cracked.");
    await captureScene(app, "detail-resolved", { maxPageCount: 3 });
    await captureSheet(app, /^Close/, "close");
    await captureScreen(app, "Reopen", "reopen");
});

test("ticket in progress", async ({ openDemoApp }) => {
    const app = await openDemoApp("resolver");
    await app.pressButton(/^Dairy chiller/);
    await captureScene(app, "detail", { maxPageCount: 3 });
    await captureScreen(app, "Comment", "comment");
    await app.pressButton("Resolve");
    await captureScreen(app, "Mark as resolved", "resolve-invalid");
});

test("manager's actions", async ({ openDemoApp }) => {
    const app = await openDemoApp("manager");
    await app.pressButton(/^Unassigned tickets/);
    await app
        .getButton(/Unassigned/)
        .first()
        .click();
    await captureScene(app, "detail-unassigned");
    await captureSheet(app, "Choose someone", "assign");
    await app.pressButton("More actions");
    await captureScene(app, "actions");
    await captureScreen(app, /^Edit/, "edit");
    await app.pressButton("More actions");
    await captureScreen(app, /^Archive/, "archive");
});

test("alert and conflict", async ({
    createApiClient,
    createOrganisation,
    openApp,
}) => {
    const { users, stores } = await createOrganisation();
    const managerClient = createApiClient(users.manager);
    const app = await openApp(users.resolver, TicketsPage);
    const deviceAt = new Date().toISOString();
    await managerClient.sendItem({
        entity: "ticket",
        op: "create",
        payload: {
            storeId: stores[0].id,
            category: "Electrical",
            priority: "high",
            description: "Two lights are out above aisle 4.",
            deviceAt,
        },
    });
    await app.getButton(/^New alert/).waitFor();
    await captureScene(app, "alert-banner");

    await app.getButton(/^New alert/).waitFor({ state: "detached" });
    await app.pressButton(/^Two lights/);
    await app.phone.setDevice({ network: "offline" });
    await app.pressButton("Take ticket");
    await app.pressButton("Start work");
    await app.pressButton("Resolve");
    await app.submitResolution("Replaced both tubes.");
    await captureScene(app, "detail-waiting-to-sync");

    const [ticket] = await managerClient.pullRecords("tickets");
    await managerClient.sendItem({
        entity: "ticketAssignment",
        op: "update",
        entityId: ticket.id,
        payload: {
            assigneeId: users.manager.id,
            baseUpdatedAt: ticket.updatedAt,
            deviceAt,
        },
    });
    await app.phone.setDevice({ network: "online" });
    await app.getButton("Post as comment").waitFor();
    await captureScene(app, "conflict", { maxPageCount: 2 });
});
