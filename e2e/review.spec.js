import { AuditRunPage } from "./pages/AuditRunPage";
import { QcReviewPage } from "./pages/QcReviewPage";
import { test as baseTest, expect } from "./support/fixtures";

const REASON = "The kit is visibly empty. Please check again.";

const test = baseTest.extend({
    /** The auditor has the summary of a submitted audit open, and the reviewer its review. */
    scenario: async (
        { createOrganisation, createApiClient, openPhone },
        provide,
    ) => {
        const { users } = await createOrganisation({ plans: [{}] });
        const run = new AuditRunPage(await openPhone(users.auditor));
        const review = new QcReviewPage(await openPhone(users.qc));
        await run.startAuditAtNextStop();
        await run.answerQuestion(1, "Yes");
        await run.answerQuestion(2, "Yes");
        await run.submitAudit();
        await review.openOldestAudit();
        const managerClient = createApiClient(users.manager);
        const [audit] = await managerClient.pullRecords("audits");
        const fetchStatus = async () =>
            (await managerClient.get(`/audits/${audit.id}`)).status;
        await provide({
            users,
            audit,
            run,
            review,
            managerClient,
            fetchStatus,
        });
    },
});

test("the first decision moves the audit to in_review", async ({
    scenario: { run, review, fetchStatus },
}) => {
    expect(await fetchStatus()).toBe("submitted");

    await review.approveAnswer(1);

    await expect.poll(fetchStatus).toBe("in_review");
    await expect(run.getText("In review")).toBeVisible();
});

test("acceptance check 6: a rejection alerts the auditor, who fixes only that answer and resubmits", async ({
    scenario: { run, review, fetchStatus },
}) => {
    await review.approveAnswer(1);
    await review.rejectAnswer(2, REASON);
    await review.pressButton("Finish review");

    await run.pressButton(/^New alert: Audit rejected/);
    expect(await fetchStatus()).toBe("rejected");
    await run.pressButton("Fix and resubmit");
    await expect(run.getQuestion(2)).toContainText(REASON);
    await expect(run.getQuestion(1)).toHaveCount(0);

    await run.answerQuestion(2, "No");
    await run.submitAudit("Resubmit");

    await expect.poll(fetchStatus).toBe("submitted");
    await review.openOldestAudit();
    await expect(review.getByRole("group", "Earlier answer")).toContainText(
        REASON,
    );
});

test("acceptance check 7: approving every question approves the audit", async ({
    scenario: { run, review, fetchStatus },
}) => {
    await review.approveAnswer(1);
    await review.approveAnswer(2);

    await review.pressButton("Finish review");

    await expect(run.getButton(/^New alert: Audit approved/)).toBeVisible();
    expect(await fetchStatus()).toBe("approved");
    await expect(review.getText("Nothing to review")).toBeVisible();
});

test("an offline Finish that arrives second is explained and keeps its reason", async ({
    scenario: { users, audit, review, managerClient, fetchStatus },
}) => {
    await review.phone.setDevice({ network: "offline" });
    await review.approveAnswer(1);
    await review.rejectAnswer(2, REASON);
    await review.pressButton("Finish review");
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

    await review.phone.setDevice({ network: "online" });
    await review.pressButton("See what happened");

    await expect(
        review.getText(
            `${users.manager.name} finished first and approved this audit.`,
        ),
    ).toBeVisible();
    await expect(review.getText(REASON)).toBeVisible();
    expect(await fetchStatus()).toBe("approved");
});
