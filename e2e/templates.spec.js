import { AuditRunPage } from "./pages/AuditRunPage";
import { TemplatesPage } from "./pages/TemplatesPage";
import { expect, test } from "./support/fixtures";

test("a visit that was already planned is audited with the newly published version", async ({
    createOrganisation,
    createApiClient,
    openPhone,
}) => {
    const { users } = await createOrganisation({ plans: [{}] });
    const editor = new TemplatesPage(await openPhone(users.manager));

    await editor.openNewVersion();
    await editor.pasteQuestions(["• Is the alarm tested?"]);
    await editor.publishVersion(2);
    await expect
        .poll(() => createApiClient(users.auditor).pullRecords("templates"))
        .toHaveLength(2);
    const run = new AuditRunPage(await openPhone(users.auditor));
    await run.startAuditAtNextStop();

    await expect(run.getText("Is the alarm tested?")).toBeVisible();
});

test("the second manager to publish a version is told, and keeps their questions", async ({
    createOrganisation,
    createApiClient,
    openPhone,
}) => {
    const { users } = await createOrganisation();
    const pullVersions = () =>
        createApiClient(users.auditor).pullRecords("templates");
    const firstEditor = new TemplatesPage(await openPhone(users.admin));
    const secondEditor = new TemplatesPage(await openPhone(users.manager));
    await secondEditor.openNewVersion();
    await secondEditor.pasteQuestions(["Is the alarm tested?"]);
    await firstEditor.openNewVersion();
    await firstEditor.pasteQuestions(["Is the sign lit?"]);
    await firstEditor.publishVersion(2);
    await expect.poll(pullVersions).toHaveLength(2);

    await secondEditor.publishVersion(2);
    await secondEditor.pressButton("Review");
    await expect(
        secondEditor.getText(/Not in yours: “Is the sign lit\?”/),
    ).toBeVisible();
    await secondEditor.publishVersion(3);

    await expect.poll(pullVersions).toHaveLength(3);
    const { categories } = (await pullVersions()).find(
        ({ version }) => version === 3,
    );
    expect(categories[0].questions.at(-1).text).toBe("Is the alarm tested?");
});
