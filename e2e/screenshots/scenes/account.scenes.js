import {
    captureScene,
    captureScreen,
    captureSheet,
} from "../support/captureScene";
import { test } from "../support/fixtures";

test("account", async ({ openDemoApp }) => {
    const app = await openDemoApp("auditor");
    await captureScreen(app, /^Notifications/, "notifications");

    await app.pressButton("Account");
    await captureScene(app, "account", { maxPageCount: 2 });

    await app.pressButton("Change password");
    await captureScene(app, "change-password");
    await app.getField("New password").fill("short");
    await app.pressButton("Save password");
    await captureScene(app, "change-password-invalid");
    await captureSheet(app, "Go back", "discard-changes");
});

test("links", async ({ createOrganisation, openApp }) => {
    const { id, users } = await createOrganisation();
    const app = await openApp(users.auditor);
    await captureScreen(app, "Notifications", "notifications-empty");

    await app.phone.openLink("aislemark://users");
    await captureScene(app, "not-permitted");

    await app.phone.openLink(`aislemark://tickets/${id}`);
    await app.getText("No longer available").waitFor();
    await captureScene(app, "not-found");

    await app.phone.openLink("aislemark://unknown");
    await captureScene(app, "invalid-link");
});
