import { SignInPage } from "../../pages/SignInPage";
import {
    captureScene,
    captureScreen,
    captureSheet,
} from "../support/captureScene";
import { holdRequest, respondWithServerError, test } from "../support/fixtures";

test("dashboard", async ({ openDemoApp }) => {
    const app = await openDemoApp("manager");
    await app.openTab("Insights");
    await captureScene(app, "dashboard", { maxPageCount: 9 });
    await captureSheet(app, "Export", "export");
    await captureSheet(app, /^Score trend/, "trend");
    await captureScreen(app, /^Visits done/, "visits");
    await captureScreen(app, /Lowest-scoring stores$/, "ranking-stores");
    await captureScreen(app, /Most-failed questions$/, "ranking-questions");

    await app.pressButton("Filters");
    await captureScene(app, "filters");
    await app.getByRole("radio", "Choose dates").click();
    await captureSheet(app, "Apply", "filters-invalid");

    await app.phone.setDevice({ network: "offline" });
    await app.page.reload();
    await app.openTab("Insights");
    await captureScene(app, "offline");
});

test("loading and error", async ({ createOrganisation, openApp }) => {
    const { users } = await createOrganisation();
    const app = await openApp(null, SignInPage);
    await app.page.route("/insights/**", holdRequest);
    await app.signIn(users.manager);
    await app.openTab("Insights");
    await captureScene(app, "loading", { isLoading: true });

    await app.page.route("/insights/**", respondWithServerError);
    await app.page.reload();
    await app.openTab("Insights");
    await app.getButton("Retry").waitFor();
    await captureScene(app, "error");
});
