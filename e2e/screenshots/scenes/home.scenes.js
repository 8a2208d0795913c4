import { SignInPage } from "../../pages/SignInPage";
import {
    captureScene,
    captureScreen,
    captureSheet,
} from "../support/captureScene";
import { holdRequest, respondWithServerError, test } from "../support/fixtures";

for (const role of ["auditor", "qc", "resolver", "manager", "admin"]) {
    test(role, async ({ openDemoApp }) => {
        await captureScene(await openDemoApp(role), role, { maxPageCount: 4 });
    });
}

test("manager's follow-up lists", async ({ openDemoApp }) => {
    const app = await openDemoApp("manager");
    await captureScreen(app, /^Couldn't check in/, "failed-check-ins");
    await captureScreen(app, /^New major findings/, "major-findings");
    await captureScreen(app, /^Overdue tickets/, "overdue-tickets");

    await app.pressButton(/^Rejected audits/);
    await captureScene(app, "rejected-audits");
    await captureSheet(app, /^Archive the audit/, "archive-audit");
});

test("no modules", async ({ createOrganisation, openApp }) => {
    const { users } = await createOrganisation({
        users: { auditor: { modules: [] } },
    });
    await captureScene(await openApp(users.auditor), "no-modules");
});

test("first sync", async ({ createOrganisation, openApp }) => {
    const { users } = await createOrganisation();
    const app = await openApp(null, SignInPage);
    await app.page.route("/sync*", holdRequest);
    await app.signIn(users.auditor);
    await captureScene(app, "loading", { isLoading: true });

    await app.page.route("/sync*", respondWithServerError);
    await app.page.reload();
    await app.getButton("Retry").waitFor();
    await captureScene(app, "error");
});
