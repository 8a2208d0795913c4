import { AuditRunPage } from "./pages/AuditRunPage";
import { AuditSummaryPage } from "./pages/AuditSummaryPage";
import { test as baseTest, expect } from "./support/fixtures";

const test = baseTest.extend({
    /** The default template has a major and a minor question, both of weight 5. */
    startAudit: ({ createOrganisation, createApiClient, openPhone }, provide) =>
        provide(async ({ template = {}, network = "online" } = {}) => {
            const { users } = await createOrganisation({
                templates: [template],
                plans: [{}],
            });
            const run = new AuditRunPage(await openPhone(users.auditor));
            await run.getButton("Check in").waitFor();
            await run.phone.setDevice({ network });
            await run.startAuditAtNextStop();
            return { run, reviewerClient: createApiClient(users.qc) };
        }),
});

test("acceptance check 1: Yes then No scores 50.0% with one minor fail", async ({
    startAudit,
}) => {
    const { run } = await startAudit();

    await run.answerQuestion(1, "Yes");
    await run.answerQuestion(2, "No");

    await expect(run.getText("50.0%")).toBeVisible();
    await expect(run.getText("1 minor")).toBeVisible();
    await expect(run.getText("0 major")).toBeVisible();
});

test("acceptance check 2: changing No to N/A scores 100%", async ({
    startAudit,
}) => {
    const { run } = await startAudit();
    await run.answerQuestion(1, "Yes");
    await run.answerQuestion(2, "No");
    await expect(run.getText("50.0%")).toBeVisible();

    await run.answerQuestion(2, "N/A");

    await expect(run.getText("100%")).toBeVisible();
});

test("acceptance check 4: a missing required photo blocks Submit and highlights its question", async ({
    startAudit,
}) => {
    const questions = [
        { text: "Is the floor dry?" },
        { text: "Are the lights on?" },
        { text: "Is the aisle clear?" },
        { text: "Is the exit clear?", photoRequired: true },
    ];
    const categories = [
        { name: "Safety", questions },
        { name: "Checkout", questions: [{ text: "Is the counter clean?" }] },
    ];
    const { run, reviewerClient } = await startAudit({
        template: { categories },
    });
    await run.answerQuestion(1, "Yes");
    await run.answerQuestion(2, "Yes");
    await run.answerQuestion(3, "Yes");
    await run.answerQuestion(4, "Yes");
    await run.pressButton("Next: Checkout");
    await run.answerQuestion(5, "Yes");

    await run.pressButton("Submit");

    const alert = run.getQuestion(4).getByRole("alert");
    await expect(alert).toContainText("Add at least one photo.");
    await expect(alert).toBeInViewport();
    expect(await reviewerClient.pullRecords("audits")).toEqual([]);
});

test("acceptance check 5: an offline audit with 3 photos survives a restart and syncs", async ({
    startAudit,
    request,
}) => {
    const { run, reviewerClient } = await startAudit({ network: "offline" });
    await run.answerQuestion(1, "Yes");
    await run.addPhoto(1, "Fire exit");
    await run.addPhoto(1, "Shelves");
    await run.answerQuestion(2, "No");
    await run.addComment(2, "No plasters");
    await run.addPhoto(2, "Shelves");
    await run.submitAudit();
    await expect(new AuditSummaryPage(run.phone).getSyncNotice()).toBeVisible();

    await run.phone.restart();
    await run.pressButton("Sync center: 2 to sync");
    await expect(run.getText("Pending")).toHaveCount(2);
    await expect(run.getText(/0 of 3 photos sent/)).toBeVisible();
    await run.phone.setDevice({ network: "online" });
    await expect(run.getText("Nothing to send")).toBeVisible();

    const [audit] = await reviewerClient.pullRecords("audits");
    expect(audit).toMatchObject({
        status: "submitted",
        scorePct: 50,
        answers: [{ value: "yes" }, { value: "no", comment: "No plasters" }],
    });
    const responses = await Promise.all(
        audit.answers
            .flatMap(answer => answer.photoIds)
            .map(id =>
                request.get(`/photos/${id}`, {
                    headers: reviewerClient.headers,
                }),
            ),
    );
    expect(responses.map(response => response.status())).toEqual([
        200, 200, 200,
    ]);
});
