import templates from "../../../dev/seed/templates.json";
import { AuditRunPage } from "../../pages/AuditRunPage";
import { submitAudit } from "../../support/submitAudit";
import {
    captureNoResults,
    captureScene,
    captureScreen,
    captureSheet,
} from "../support/captureScene";
import { test } from "../support/fixtures";

const [DAILY_STANDARDS] = templates;
// Seven questions on two pages. Question 5 requires a photo.
const TEMPLATE = {
    ...DAILY_STANDARDS,
    categories: DAILY_STANDARDS.categories.slice(0, 2),
};
const PREVIOUS_ANSWERS = ["yes", "no", "yes", "no", "yes", "yes", "yes"];

test("audit run", async ({ createApiClient, createOrganisation, openApp }) => {
    const organisation = await createOrganisation({
        templates: [TEMPLATE],
        plans: [{ dayOffset: -6 }, {}],
    });
    const { users, visits } = organisation;
    await submitAudit(
        createApiClient(users.auditor),
        organisation,
        visits[0],
        PREVIOUS_ANSWERS,
    );
    const app = await openApp(users.auditor, AuditRunPage);
    await app.startAuditAtNextStop();
    await captureScene(app, "run-unanswered");

    await app.answerQuestion(2, "No");
    await app.addPhoto(2, /sign/i);
    await app.answerQuestion(3, "Yes");
    await app.answerQuestion(1, "Yes");
    await captureScene(app, "run", { maxPageCount: 3 });
    await captureSheet(app, "Page overview", "run-pages");
    await captureSheet(app, /^Photo 1/, "photo-viewer");
    await captureScreen(app, "Raise ticket", "ticket-from-finding");

    await app.phone.setDevice({ camera: "blocked" });
    await app.getButton("Add photo").first().click();
    await captureScene(app, "photo-source");
    await app.pressButton("Take photo");
    await captureScene(app, "camera-blocked");
    await app.pressButton("Not now");

    await app.phone.setDevice({ camera: "granted", network: "offline" });
    await app.addComment(2, "The left panel is cracked and unlit.");
    await captureScene(app, "run-comment-offline");

    await app.pressButton(/^Next/);
    await app.answerQuestion(4, "Yes");
    await app.answerQuestion(5, "No");
    await app.pressButton("Submit");
    await captureScene(app, "run-invalid");

    await app.addPhoto(5);
    await app.answerQuestion(6, "Yes");
    await app.answerQuestion(7, "N/A");
    await app.submitAudit();
    await captureScene(app, "summary-waiting-to-sync");
});

test("auditor's audits", async ({ openDemoApp }) => {
    const app = await openDemoApp("auditor", AuditRunPage);
    await app.startAuditAtNextStop();
    await app.pressButton("Page overview");
    await captureSheet(app, "Delete draft", "delete-draft");
    await app.pressButton("Go back");
    await captureScene(app, "home-with-draft");

    await app.openTab("Audits");
    await captureScene(app, "list");
    await captureNoResults(app, "list-no-results");

    await app.openTab("Home");
    await app
        .getButton(/rejected by QC/)
        .first()
        .click();
    await captureScene(app, "summary-rejected", { maxPageCount: 5 });

    await app.pressButton("Fix and resubmit");
    await app.getScoreBar().waitFor();
    await captureScene(app, "fix");
    await captureSheet(app, "Resubmit", "fix-unchanged");
});

test("history", async ({ openDemoApp }) => {
    const app = await openDemoApp("manager");
    await app.openTab("Audits");
    await captureScene(app, "history");
    await captureScreen(app, /%/, "summary-for-manager");
    await captureSheet(app, /^Period: /, "history-period");
    await captureSheet(app, /^Store: /, "history-store");
    await captureNoResults(app, "history-no-results");
});
