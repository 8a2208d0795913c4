import {
    captureScene,
    captureScreen,
    captureSheet,
} from "../support/captureScene";
import { test } from "../support/fixtures";

test("day and detail", async ({ openDemoApp }) => {
    const app = await openDemoApp("manager");
    await app.pressButton(/^Beat plans: /);
    await captureScene(app, "day", { maxPageCount: 2 });
    await captureScreen(app, /^Fatima Begum/, "detail-started");

    await app.page.getByRole("radio").nth(1).click();
    await captureScene(app, "day-upcoming");
    await app.pressButton(/^Fatima Begum/);
    await captureScene(app, "detail");
    await app.pressButton("Plan actions");
    await captureScene(app, "actions");
    await captureSheet(app, "Delete plan", "delete");

    await app.pressButton("Edit plan");
    await captureScene(app, "edit");
    await captureSheet(app, /^Actions for /, "edit-visit-actions");
});

test("new plan", async ({ openDemoApp }) => {
    const app = await openDemoApp("manager");
    await app.pressButton(/^Beat plans: /);
    await app.pressButton("New plan");
    await captureScene(app, "form");

    await app.pressButton("Auditor: Choose");
    await captureScene(app, "form-auditor");
    await app.getByRole("radio", "Priya Raman").click();
    await app.getByRole("switch", "Repeat weekly").click();
    await app.pressButton("Add stores");
    await app.getByRole("checkbox", /^Airport Road/).click();
    await captureScene(app, "form-stores");
    await app.pressButton("Add 1 store");
    await captureScene(app, "form-repeated", { maxPageCount: 2 });
});

test("visit selection", async ({ openDemoApp }) => {
    const app = await openDemoApp("manager");
    await app.pressButton(/^Beat plans: /);
    await app.pressButton("Select visits");
    await app.page.getByRole("checkbox").first().click();
    await captureScene(app, "selection");
    await captureSheet(app, /^Dates: /, "selection-dates");
    await app.pressButton("Change 1 visit");
    await captureScene(app, "selection-actions");
    await captureSheet(app, /^Reassign/, "selection-reassign");
});
