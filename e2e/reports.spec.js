import { readFile } from "node:fs/promises";
import { AuditRunPage } from "./pages/AuditRunPage";
import { expect, test } from "./support/fixtures";

const COMMENT = "<b>தரை ஈரமாக உள்ளது</b> & slippery";

test("an auditor with no connection shares the report of a queued audit", async ({
    createOrganisation,
    openPhone,
    page: reportPage,
}) => {
    const { users } = await createOrganisation({ plans: [{}] });
    const run = new AuditRunPage(await openPhone(users.auditor));
    await run.getButton("Check in").waitFor();
    await run.phone.setDevice({ network: "offline" });
    await run.startAuditAtNextStop();
    await run.answerQuestion(1, "Yes");
    await run.answerQuestion(2, "No");
    await run.addComment(2, COMMENT);
    await run.addPhoto(2);
    await run.submitAudit();

    const { path } = await run.phone.captureSharedFile(() =>
        run.pressButton("Share PDF report"),
    );

    await reportPage.setContent(await readFile(path, "utf8"));
    const finding = reportPage.getByRole("article");
    await expect(finding).toContainText(COMMENT);
    await expect(finding.getByRole("img")).not.toHaveJSProperty(
        "naturalWidth",
        0,
    );
    await expect(reportPage.getByText("Not synced yet")).toBeVisible();
    await expect(reportPage.getByText("Distance from the store")).toBeVisible();
});
