import { AuditRunPage } from "../../pages/AuditRunPage";
import { addHours } from "date-fns";
import {
    captureScene,
    captureScreen,
    captureSheet,
} from "../support/captureScene";
import { test } from "../support/fixtures";

test("sync center", async ({ createOrganisation, openApp }) => {
    const { users } = await createOrganisation({ plans: [{}] });
    const app = await openApp(users.auditor, AuditRunPage);
    await captureScreen(app, /^Sync center/, "empty");

    await app.phone.setDevice({ network: "offline" });
    await app.startAuditAtNextStop();
    await app.answerQuestion(1, "No");
    await app.addPhoto(1);
    await app.answerQuestion(2, "Yes");
    await app.submitAudit();
    await app.pressButton("Go back");
    await captureScene(app, "home-offline");
    await captureScreen(app, /^Sync center/, "waiting");

    await app.pressButton("Account");
    await captureSheet(app, "Sign out", "sign-out-with-unsent-work");
    await app.pressButton("Go back");

    await app.phone.setDevice({ network: "refusing" });
    await app.getButton(/^Sync center: .* failed/).waitFor();
    await captureScene(app, "home-failed");
    await app.pressButton(/^Sync center/);
    await captureScene(app, "failed", { maxPageCount: 2 });
    await captureSheet(app, "Discard", "discard");
});

test("wrong clock", async ({ createOrganisation, openApp }) => {
    const app = await openApp((await createOrganisation()).users.auditor);
    await app.page.clock.install({ time: addHours(Date.now(), 1) });
    await app.page.reload();
    await app.getText(/clock is wrong/).waitFor();
    await captureScene(app, "wrong-clock");
});

test("storage failure", async ({ createOrganisation, openApp }) => {
    const breakStorage = () => {
        IDBDatabase.prototype.transaction = () => {
            throw new DOMException("The disk is full.", "QuotaExceededError");
        };
    };
    const { users } = await createOrganisation({ plans: [{}] });
    const app = await openApp(users.auditor, AuditRunPage);
    await app.startAuditAtNextStop();

    await app.page.evaluate(breakStorage);
    await app.answerQuestion(1, "Yes");
    await app.getButton("Save again").waitFor();
    await captureScene(app, "draft-not-saved");

    await app.page.addInitScript(breakStorage);
    await app.page.reload();
    await app.getButton("Try again").waitFor();
    await captureScene(app, "launch-error");
});
