import { UsersPage } from "../../pages/UsersPage";
import {
    captureNoResults,
    captureScene,
    captureScreen,
    captureSheet,
} from "../support/captureScene";
import { test } from "../support/fixtures";

test("users and settings", async ({ openDemoApp }) => {
    const app = await openDemoApp("admin", UsersPage);
    await app.openTab("Manage");
    await captureScene(app, "manage", { maxPageCount: 2 });
    await captureScreen(app, /^Settings/, "settings", { maxPageCount: 3 });

    await app.openList();
    await captureScene(app, "list");
    await captureNoResults(app, "list-no-results");

    await app.pressButton("Invite user");
    await captureScene(app, "form", { maxPageCount: 3 });
    await captureSheet(app, /^Role: /, "form-role");
    await captureScreen(app, "Send invitation", "form-invalid");

    await app.pressButton(/^Arun Kumar/);
    await captureScene(app, "detail");
    await captureSheet(app, /^Deactivate user/, "deactivate");
    await app.deactivateUser();
    await app.getText("Hand over their work").waitFor();
    await captureScene(app, "detail-deactivated");
    await captureSheet(app, /open tickets/, "hand-over");
});

test("conflict", async ({ createOrganisation, openApp }) => {
    const { users } = await createOrganisation();
    const app = await openApp(users.manager, UsersPage);
    await app.openUser(users.auditor);
    await app.enterName("Priya R.");

    const otherApp = await openApp(users.admin, UsersPage);
    await otherApp.openUser(users.auditor);
    await otherApp.enterName("Priya Raman Iyer");
    await Promise.all([
        otherApp.page.waitForResponse("/outbox"),
        otherApp.pressButton("Save user"),
    ]);

    await app.pressButton("Save user");
    await app.getButton("Review").waitFor();
    await captureScene(app, "detail-conflict");
    await app.pressButton("Review");
    await captureScene(app, "form-conflict");
});
