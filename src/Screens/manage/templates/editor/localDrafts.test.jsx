import { act, screen } from "@testing-library/react-native";
import {
    enterText,
    pressButton,
    restartApp,
    settleApp,
} from "../../../../../dev/testing/renderApp";
import {
    addQuestions,
    buildSecondVersion,
    getLatestVersion,
    openTemplateEditor,
    openTemplateList,
    publishedTemplate,
} from "../../../../../dev/testing/templateScenario";
import { SECOND_MS } from "../../../../Config/durations";

const restartToList = async phone => {
    await restartApp(phone);
    await pressButton(/^Questionnaires: /);
};

const editTemplate = async records => {
    const phone = await openTemplateEditor(records);
    await addQuestions("Safety", "Alarm set?");
    return phone;
};

it("restores the input when the editor reopens after a restart", async () => {
    const phone = await editTemplate();
    await enterText("Name", "Weekly standards");
    await settleApp(SECOND_MS);

    await restartToList(phone);
    await pressButton(/Daily standards/);
    await pressButton("Edit as new version");

    expect(screen.getByLabelText("Name")).toHaveDisplayValue(
        "Weekly standards",
    );
    expect(screen.getByText(/Alarm set\?/)).toBeOnTheScreen();
});

it("writes a debounced name when the app enters the background", async () => {
    const phone = await editTemplate();
    await enterText("Name", "Weekly standards");

    act(() => phone.services.appState.setActive(false));
    await settleApp();
    await restartToList(phone);

    expect(
        screen.getByText("Unsaved changes: Weekly standards"),
    ).toBeOnTheScreen();
});

it("saves a never-saved questionnaire that is restored from the list", async () => {
    const phone = await openTemplateList({ templates: [] });
    await pressButton("New questionnaire");
    await enterText("Name", "Night closing");
    await addQuestions("General", "Alarm set?");

    await restartToList(phone);
    await pressButton("Continue editing");
    await pressButton("Save draft");

    expect(phone.server.database.getRecords("templates")).toMatchObject([
        {
            name: "Night closing",
            categories: [{ questions: [{ text: "Alarm set?" }] }],
        },
    ]);
});

it("reports a conflict with a change that was pulled before the restore", async () => {
    const secondDraft = buildSecondVersion();
    const phone = await editTemplate({
        templates: [publishedTemplate, secondDraft],
    });
    phone.server.putRecords({
        templates: [{ ...secondDraft, name: "Their name" }],
    });

    await restartToList(phone);
    await pressButton("Continue editing");
    await pressButton("Save draft");
    await pressButton("Review");

    expect(
        screen.getByText("Someone else changed this first"),
    ).toBeOnTheScreen();
    expect(getLatestVersion(phone).name).toBe("Their name");
});

it("restores the input after another manager deletes the only version", async () => {
    const phone = await editTemplate({
        templates: [{ ...publishedTemplate, published: false }],
    });
    phone.server.database.writeChanges({
        removedIds: { templates: [publishedTemplate.id] },
    });

    await restartToList(phone);
    await pressButton("Continue editing");
    await pressButton("Save draft");

    expect(getLatestVersion(phone).categories[0].questions).toHaveLength(3);
});

it.each([
    { action: "saving", closeEditor: () => pressButton("Save draft") },
    {
        action: "discarding",
        closeEditor: async () => {
            await pressButton("Go back");
            await pressButton("Discard");
        },
    },
])("deletes the local draft on $action", async ({ closeEditor }) => {
    const phone = await editTemplate();
    await enterText("Name", "Weekly standards");

    await closeEditor();
    await settleApp(SECOND_MS);
    await restartToList(phone);

    expect(screen.queryByText(/^Unsaved changes/)).toBeNull();
});

it("deletes the local draft when every change is undone", async () => {
    const phone = await editTemplate();

    await pressButton("Undo");
    await restartToList(phone);

    expect(screen.queryByText(/^Unsaved changes/)).toBeNull();
});
