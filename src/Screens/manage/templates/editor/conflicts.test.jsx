import { screen } from "@testing-library/react-native";
import {
    buildCategory,
    buildQuestion,
} from "../../../../../dev/testing/factories";
import { enterText, pressButton } from "../../../../../dev/testing/renderApp";
import {
    buildSecondVersion,
    getLatestVersion,
    openTemplateEditor,
    publishedTemplate,
} from "../../../../../dev/testing/templateScenario";

const secondDraft = buildSecondVersion({
    categories: [
        buildCategory({ questions: [buildQuestion({ text: "Sign lit?" })] }),
    ],
});
const publication = {
    records: { templates: [{ ...secondDraft, published: true }] },
};

/** Saves a new name after another user's `serverChanges`. */
const saveConflictingEdit = async ({ templates, serverChanges }) => {
    const phone = await openTemplateEditor({ templates });
    await enterText("Name", "Weekly standards");
    phone.server.database.writeChanges(serverChanges);
    await pressButton("Save draft");
    return phone;
};

it("quotes the other manager's questions", async () => {
    await saveConflictingEdit({
        templates: [publishedTemplate],
        serverChanges: publication,
    });

    await pressButton("Review");

    expect(screen.getByText(/Not in yours: “Sign lit\?”/)).toBeOnTheScreen();
});

it.each([
    {
        event: "starts the same version",
        templates: [publishedTemplate],
        serverChanges: { records: { templates: [secondDraft] } },
        expectedVersion: 2,
    },
    {
        event: "publishes the draft",
        templates: [publishedTemplate, secondDraft],
        serverChanges: publication,
        expectedVersion: 3,
    },
    {
        event: "deletes the draft",
        templates: [publishedTemplate, secondDraft],
        serverChanges: { removedIds: { templates: [secondDraft.id] } },
        expectedVersion: 2,
    },
    {
        event: "deletes the only version",
        templates: [{ ...publishedTemplate, published: false }],
        serverChanges: { removedIds: { templates: [publishedTemplate.id] } },
        expectedVersion: 1,
    },
])(
    "saves the kept input as version $expectedVersion after another manager $event",
    async ({ expectedVersion, ...scenario }) => {
        const phone = await saveConflictingEdit(scenario);

        await pressButton("Review");
        await pressButton("Save draft");

        expect(getLatestVersion(phone)).toMatchObject({
            name: "Weekly standards",
            version: expectedVersion,
            published: false,
        });
    },
);
