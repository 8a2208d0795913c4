import { randomUUID } from "node:crypto";
import { DEFAULT_POSITION } from "../dev/fakes/fakeLocation";
import { AuditRunPage } from "./pages/AuditRunPage";
import { PlanFormPage } from "./pages/PlanFormPage";
import { SetPasswordPage } from "./pages/SetPasswordPage";
import { SignInPage } from "./pages/SignInPage";
import { StoresPage } from "./pages/StoresPage";
import { TemplatesPage } from "./pages/TemplatesPage";
import { UsersPage } from "./pages/UsersPage";
import { expect, test } from "./support/fixtures";
import { runFlaskCommand } from "./support/runFlaskCommand";
import { waitForEmail } from "./support/waitForEmail";

const TIME_ZONE = "Europe/London";
const STORES_CSV = [
    "Code,Name,Latitude,Longitude",
    `001,Temple Street,${DEFAULT_POSITION.lat},${DEFAULT_POSITION.lng}`,
    "002,Airport Road,9.8345,78.0934",
].join("\n");

const buildAccount = name => ({
    name,
    email: `${randomUUID()}@example.com`,
    password: randomUUID(),
});

test("a new customer goes from an empty organisation to a submitted audit", async ({
    request,
    openPhone,
    listEmails,
}) => {
    test.slow();
    const admin = buildAccount("Asha Rao");
    const auditor = buildAccount("Meena Das");
    const adminPhone = await openPhone(null, { timezoneId: TIME_ZONE });
    const auditorPhone = await openPhone(null, { timezoneId: TIME_ZONE });
    const adminApp = new SignInPage(adminPhone);

    await test.step("create the organisation and sign in", async () => {
        await runFlaskCommand(
            request,
            ["create-organisation"],
            [
                "Fresh Mart",
                TIME_ZONE,
                admin.name,
                admin.email,
                admin.password,
                admin.password,
            ],
        );
        await adminApp.signIn(admin);
    });

    await test.step("import stores", async () => {
        const stores = new StoresPage(adminPhone);
        await stores.pressButton("Next: add your stores");
        await stores.previewFile(STORES_CSV);
        await stores.confirmImport();
        await stores.pressButton("Go back");
    });

    await test.step("publish a questionnaire", async () => {
        const templates = new TemplatesPage(adminPhone);
        await templates.pressButton("Next: publish a questionnaire");
        await templates.publishNewTemplate("Opening checks", [
            "1. Are all fire exits clear?",
            "2. Is the floor clean?",
        ]);
        await templates.pressButton("Go back");
    });

    await test.step("invite an auditor", async () => {
        await adminApp.pressButton("Next: invite an auditor");
        await new UsersPage(adminPhone).sendInvitation(auditor);
    });

    await test.step("plan their week, from today", async () => {
        const plans = new PlanFormPage(adminPhone);
        await plans.pressButton(/^Beat plans: /);
        await plans.pressButton("New plan");
        await plans.repeatDaily();
        await plans.assignPlan(auditor.name, ["Temple Street", "Airport Road"]);
        await plans.getText(/^\d+ visits planned$/).waitFor();
        await plans.pressButton("Go back");
    });

    await test.step("the auditor sets a password from the e-mail", async () => {
        const setPassword = new SetPasswordPage(auditorPhone);
        await setPassword.openWithCode(auditor.email);
        await setPassword.submitCode(
            await waitForEmail(listEmails, auditor.email),
            auditor.password,
        );
    });

    await test.step("the auditor completes an audit", async () => {
        const run = new AuditRunPage(auditorPhone);
        await run.startAuditAtNextStop();
        await run.answerQuestion(1, "Yes");
        await run.answerQuestion(2, "No");
        await run.submitAudit();
    });

    await adminApp.openTab("Audits");
    await expect(adminApp.getButton(/Temple Street/)).toContainText("50.0%");
});
