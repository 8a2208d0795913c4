import { screen } from "@testing-library/react-native";
import {
    buildCategory,
    buildQuestion,
} from "../../../../../dev/testing/factories";
import {
    enterText,
    getHeading,
    pressButton,
    pressRadio,
    pressSwitch,
    setConnected,
} from "../../../../../dev/testing/renderApp";
import {
    addQuestions,
    getLatestVersion,
    openTemplateEditor,
    openTemplateList,
    publishedTemplate,
} from "../../../../../dev/testing/templateScenario";

const [safetyCategory, checkoutCategory] = publishedTemplate.categories;
const [exitQuestion, floorQuestion] = safetyCategory.questions;

const selectRowAction = async (rowLabel, actionName) => {
    await pressButton(`Actions for ${rowLabel}`);
    await pressButton(actionName);
};

const saveCategories = async phone => {
    await pressButton("Save draft");
    return getLatestVersion(phone).categories;
};

it("adds one question for each pasted line", async () => {
    const phone = await openTemplateEditor();

    await addQuestions("Checkout", "1. Queue short?\n2. Bags stocked?");

    const [, { questions }] = await saveCategories(phone);
    expect(questions.map(({ text }) => text)).toEqual([
        "Tills open?",
        "Queue short?",
        "Bags stocked?",
    ]);
});

it("keeps the ID of an edited question in the new version", async () => {
    const phone = await openTemplateEditor();

    await pressButton(/Exits clear/);
    await enterText("Question", "Exits unlocked?");
    await pressRadio("Major finding");
    await pressSwitch("Photo required");
    await pressButton("Increase weight");
    await pressButton("Decrease photo limit");
    await pressButton("Done");

    const [{ questions }] = await saveCategories(phone);
    expect(questions[0]).toEqual({
        id: exitQuestion.id,
        text: "Exits unlocked?",
        severity: "major",
        weight: 6,
        photoRequired: true,
        maxPhotos: 2,
    });
});

it("reorders questions and categories", async () => {
    const phone = await openTemplateEditor();

    await pressButton("Move Question 1 down");
    await pressButton("Move Checkout up");

    expect(await saveCategories(phone)).toEqual([
        checkoutCategory,
        { ...safetyCategory, questions: [floorQuestion, exitQuestion] },
    ]);
});

it("moves a question to another category", async () => {
    const phone = await openTemplateEditor();

    await selectRowAction("Question 1", /Move to another category/);
    await pressRadio(/Checkout/);

    expect(await saveCategories(phone)).toMatchObject([
        { questions: [floorQuestion] },
        { questions: [...checkoutCategory.questions, exitQuestion] },
    ]);
});

it("duplicates a category with new question IDs", async () => {
    const phone = await openTemplateEditor();

    await selectRowAction("Safety", /Duplicate/);

    const [, copy] = await saveCategories(phone);
    expect(copy).toMatchObject({
        name: "Copy of Safety",
        questions: [{ text: "Exits clear?" }, { text: "Floor dry?" }],
    });
    expect(copy.questions[0].id).not.toBe(exitQuestion.id);
});

it("undoes the deletion of a category", async () => {
    await openTemplateEditor();
    await selectRowAction("Safety", /Delete with its questions/);

    await pressButton("Undo");

    expect(screen.getByText("Exits clear?")).toBeOnTheScreen();
});

it("opens the correction of a publish problem", async () => {
    await openTemplateList({ templates: [] });
    await pressButton("New questionnaire");
    await enterText("Name", "Opening checks");

    await pressButton("Publish");
    await pressButton(/Add a question, or delete this category/);

    expect(getHeading("Add to General")).toBeOnTheScreen();
});

it("sends a draft and its publication from offline as one version", async () => {
    const phone = await openTemplateEditor();
    await setConnected(phone, false);
    await addQuestions("Safety", "Alarm tested?");
    await pressButton("Save draft");
    await pressButton("Edit draft");
    await pressButton("Publish");
    await pressButton("Publish version 2");

    await setConnected(phone, true);

    expect(getLatestVersion(phone)).toMatchObject({
        version: 2,
        published: true,
    });
});

describe("with 500 questions", () => {
    beforeEach(() => {
        const questions = Array.from({ length: 500 }, () => buildQuestion());
        return openTemplateEditor({
            templates: [
                {
                    ...publishedTemplate,
                    categories: [buildCategory({ questions })],
                },
            ],
        });
    });

    it("renders only the questions near the viewport", () => {
        expect(screen.getAllByText("Is the floor clean?").length).toBeLessThan(
            50,
        );
    });

    it("refuses a duplicate and names the limit", async () => {
        await selectRowAction("Question 1", /Duplicate/);

        expect(screen.getByText(/at most 500 questions/)).toBeOnTheScreen();
    });
});
