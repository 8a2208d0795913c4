import fs from "node:fs/promises";
import { AppPage } from "./pages/AppPage";
import { expect, test } from "./support/fixtures";
import { submitAudit } from "./support/submitAudit";

let app;

test.beforeEach(async ({ createOrganisation, createApiClient, openPhone }) => {
    const organisation = await createOrganisation({
        stores: [
            { name: "கோயில் தெரு", code: "007", region: "North & East" },
            { name: "Old Town", region: "South" },
        ],
        plans: [{}],
    });
    const { users, visits } = organisation;
    const apiClient = createApiClient(users.auditor);
    await submitAudit(apiClient, organisation, visits[0], ["no", "no"]);
    await submitAudit(apiClient, organisation, visits[1], ["yes", "yes"]);
    app = new AppPage(await openPhone(users.manager));
    await app.openTab("Insights");
    await expect(app.getButton(/Average score/)).toContainText("50.0%");
});

test("a manager opens the audits behind a most-failed question", async () => {
    await app.pressButton(/Are all fire exits clear/);

    await expect(app.getButton(/Submitted/)).toHaveText([/கோயில் தெரு/]);
});

test("a manager exports the findings of one region", async () => {
    await app.pressButton("Filters");
    await app.pressButton(/^Region/);
    await app.getByRole("radio", "North & East").click();
    await app.pressButton("Apply");
    await app.pressButton("Export");
    const { path } = await app.phone.captureSharedFile(() =>
        app.pressButton(/Findings/),
    );

    const content = await fs.readFile(path, "utf8");

    expect(content).toContain('"\t007","கோயில் தெரு","North & East"');
    expect(content).toContain('"Safety","Are all fire exits clear?","Major"');
});

test("the last figures and their age remain after an offline restart", async () => {
    await app.phone.setDevice({ network: "offline" });
    await app.phone.restart();

    await app.openTab("Insights");

    await expect(app.getButton(/Average score/)).toContainText("50.0%");
    await expect(
        app.getText(/These figures are from \d+ min ago/),
    ).toBeVisible();
});
