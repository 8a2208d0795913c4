import { expect } from "@playwright/test";
import { QcReviewPage } from "../../pages/QcReviewPage";
import { submitAudit } from "../../support/submitAudit";
import {
    captureScene,
    captureScreen,
    captureSheet,
} from "../support/captureScene";
import { test } from "../support/fixtures";

const REASON = "The photo is blurred. Please take it again.";

test("queue", async ({ openDemoApp }) => {
    const app = await openDemoApp("qc", QcReviewPage);
    await app.openTab("Review");
    await captureScene(app, "queue", { maxPageCount: 2 });
    await captureScreen(app, /Resubmitted/, "resubmission", {
        maxPageCount: 3,
    });

    await app.getButton(/Kalavasal.*flag/).click();
    await app.getByRole("radio", /^Flagged/).click();
    await captureScene(app, "flagged-photo", { maxPageCount: 2 });
    await app.pressButton("Go back");

    // Another user's review is the last row, which renders only once the list is scrolled to it.
    await app.getButton(/Kalavasal.*flag/).hover();
    await expect
        .poll(async () => {
            await app.page.mouse.wheel(0, 1000);
            return app.getButton(/Being reviewed/).count();
        })
        .toBe(1);
    await captureScreen(app, /Being reviewed/, "already-in-review");
});

test("decisions", async ({ openDemoApp }) => {
    const app = await openDemoApp("qc", QcReviewPage);
    await app.openOldestAudit();
    await captureScene(app, "review");

    await app.approveAnswer(1);
    await app.pressQuestionButton(2, "Reject");
    await captureSheet(app, "Reject answer", "reason-invalid");
    await app.rejectAnswer(2, REASON);
    await captureScene(app, "decisions", { maxPageCount: 3 });
    await captureSheet(app, "Approve the rest", "approve-rest");
    await captureSheet(app, "Finish review", "finish-undecided");
});

test("conflict", async ({ createApiClient, createOrganisation, openApp }) => {
    const organisation = await createOrganisation({ plans: [{}] });
    const { users, visits } = organisation;
    await submitAudit(createApiClient(users.auditor), organisation, visits[0], [
        "yes",
        "no",
    ]);
    const managerClient = createApiClient(users.manager);
    const [audit] = await managerClient.pullRecords("audits");
    const app = await openApp(users.qc, QcReviewPage);
    await app.openOldestAudit();
    await app.rejectAnswer(1, REASON);

    const decisions = audit.answers.map(({ questionId }) => ({
        questionId,
        qcState: "approved",
        qcReason: null,
    }));
    await managerClient.sendItem({
        entity: "reviewFinish",
        op: "update",
        entityId: audit.id,
        payload: { submissionNumber: 1, decisions },
    });
    await app.getText("Your decisions weren't applied").waitFor();
    await captureScene(app, "conflict");

    await app.pressButton("Dismiss");
    await app.getText("Nothing to review").waitFor();
    await app.phone.openLink(`aislemark://reviews/${audit.id}`);
    await app.getText("This review is finished").waitFor();
    await captureScene(app, "finished");
});
