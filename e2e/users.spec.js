import { randomUUID } from "node:crypto";
import { AppPage } from "./pages/AppPage";
import { SetPasswordPage } from "./pages/SetPasswordPage";
import { UsersPage } from "./pages/UsersPage";
import { expect, test } from "./support/fixtures";
import { waitForEmail } from "./support/waitForEmail";

const NEW_PASSWORD = "a new long password";

const pullUserName = async (client, userId) =>
    (await client.pullRecords("users")).find(({ id }) => id === userId).name;

test("an invited auditor sets a password from the e-mail and reaches Home", async ({
    createOrganisation,
    openPhone,
    listEmails,
}) => {
    const { users } = await createOrganisation();
    const email = `${randomUUID()}@example.com`;
    const usersPage = new UsersPage(await openPhone(users.manager));
    await usersPage.openList();
    await usersPage.inviteUser({ name: "Meena Das", email });

    const auditorPage = new SetPasswordPage(await openPhone());
    await auditorPage.openWithCode(email);
    await auditorPage.submitCode(
        await waitForEmail(listEmails, email),
        NEW_PASSWORD,
    );

    await expect(
        auditorPage.getByRole("heading", "Hello, Meena"),
    ).toBeVisible();
});

test("a user who forgot their password resets it with a code and reaches Home", async ({
    createOrganisation,
    openPhone,
    listEmails,
}) => {
    const { email } = (await createOrganisation()).users.auditor;
    const page = new SetPasswordPage(await openPhone());

    await page.requestCode(email);
    await page.submitCode(await waitForEmail(listEmails, email), NEW_PASSWORD);

    await expect(page.getByRole("heading", /^Hello/)).toBeVisible();
});

test("a deactivated user's phone returns to Sign-in", async ({
    createOrganisation,

    openPhone,
}) => {
    const { users } = await createOrganisation();
    const auditorPage = new AppPage(await openPhone(users.auditor));
    const usersPage = new UsersPage(await openPhone(users.manager));
    await usersPage.openUser(users.auditor);

    await usersPage.deactivateUser();

    await expect(auditorPage.getText(/Your session has ended/)).toBeVisible();
});

test("the second of two editors is told, and saves the input that was kept", async ({
    createOrganisation,
    createApiClient,
    openPhone,
}) => {
    const { users } = await createOrganisation();
    const getServerName = () =>
        pullUserName(createApiClient(users.admin), users.auditor.id);
    const firstPage = new UsersPage(await openPhone(users.admin));
    const secondPage = new UsersPage(await openPhone(users.manager));
    await secondPage.openUser(users.auditor);
    await secondPage.enterName("Second Name");
    await firstPage.openUser(users.auditor);
    await firstPage.enterName("First Name");
    await firstPage.pressButton("Save user");
    await expect.poll(getServerName).toBe("First Name");

    await secondPage.pressButton("Save user");
    await secondPage.pressButton("Review");
    await expect(secondPage.getText(/Name: First Name/)).toBeVisible();
    await secondPage.pressButton("Save user");

    await expect.poll(getServerName).toBe("Second Name");
});
