import { AccountPage } from "./pages/AccountPage";
import { HomePage } from "./pages/HomePage";
import { SignInPage } from "./pages/SignInPage";
import { expect, test } from "./support/fixtures";

test("opens Home after a valid sign-in", async ({
    createOrganisation,
    openPhone,
}) => {
    const { users } = await createOrganisation();
    const phone = await openPhone();

    await new SignInPage(phone).submitCredentials(users.auditor);

    await expect(new HomePage(phone).getGreeting()).toHaveText("Hello, Priya");
});

test("shows an error for a wrong password", async ({
    createOrganisation,
    openPhone,
}) => {
    const { users } = await createOrganisation();
    const signInPage = new SignInPage(await openPhone());

    await signInPage.submitCredentials({ ...users.auditor, password: "wrong" });

    await expect(
        signInPage.getText("That e-mail or password isn't right."),
    ).toBeVisible();
});

test("refuses entry offline without a cached session", async ({
    createOrganisation,
    openPhone,
}) => {
    const { users } = await createOrganisation();
    const phone = await openPhone();
    const signInPage = new SignInPage(phone);
    await phone.setDevice({ network: "offline" });

    await signInPage.submitCredentials(users.auditor);

    await expect(signInPage.getText(/Can't reach the server/)).toBeVisible();
});

test("stays signed in after an offline restart", async ({
    createOrganisation,
    openPhone,
}) => {
    const { users } = await createOrganisation();
    const phone = await openPhone(users.auditor);
    const homePage = new HomePage(phone);

    await phone.setDevice({ network: "offline" });
    await phone.restart();

    await expect(homePage.getGreeting()).toHaveText("Hello, Priya");
    await expect(homePage.getText(/^Offline\./)).toBeVisible();
});

test("stays signed out after a sign-out and a restart", async ({
    createOrganisation,
    openPhone,
}) => {
    const { users } = await createOrganisation();
    const phone = await openPhone(users.auditor);
    await new HomePage(phone).openAccount();

    await new AccountPage(phone).signOut();
    await phone.restart();

    await expect(new SignInPage(phone).getButton("Sign in")).toBeVisible();
});

test("keeps a separate session on each phone", async ({
    createOrganisation,
    openPhone,
}) => {
    const { users } = await createOrganisation();
    const auditorPhone = await openPhone(users.auditor);
    await openPhone(users.manager);

    await auditorPhone.restart();

    await expect(new HomePage(auditorPhone).getGreeting()).toHaveText(
        "Hello, Priya",
    );
});
