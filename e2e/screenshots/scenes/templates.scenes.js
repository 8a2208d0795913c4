import { TemplatesPage } from "../../pages/TemplatesPage";
import {
    captureNoResults,
    captureScene,
    captureScreen,
    captureSheet,
} from "../support/captureScene";
import { test } from "../support/fixtures";

test("published questionnaire", async ({ openDemoApp }) => {
    const app = await openDemoApp("manager");
    await app.pressButton(/^Questionnaires: /);
    await captureScene(app, "list");
    await captureNoResults(app, "list-no-results");

    await app.pressButton(/^Daily standards/);
    await captureScene(app, "detail", { maxPageCount: 2 });
    await captureScreen(app, /^Preview/, "preview");
    await captureSheet(app, /^Archive/, "archive");

    await app.pressButton("Edit as new version");
    await captureScene(app, "editor", { maxPageCount: 2 });
    await captureSheet(app, "Actions for Question 1", "editor-actions");
    await captureSheet(app, /^Is the entrance clean/, "editor-question", {
        maxPageCount: 2,
    });
});

test("new questionnaire", async ({ openDemoApp }) => {
    const app = await openDemoApp("manager", TemplatesPage);
    await app.pressButton(/^Questionnaires: /);
    await app.pressButton("New questionnaire");
    await app.pressButton("Publish");
    await captureScene(app, "editor-invalid");

    await app.getField("Name").fill("Night closing");
    await captureSheet(app, "Publish", "publish-problems");
    await captureSheet(app, "Add category", "editor-category");
    await app.pasteQuestions(["Are the tills locked?", "Is the alarm set?"]);
    await captureSheet(app, "Publish", "publish");
});
