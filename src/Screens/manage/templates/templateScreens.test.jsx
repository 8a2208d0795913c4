import { screen } from "@testing-library/react-native";
import {
    buildCategory,
    buildStore,
    buildTemplate,
    buildUser,
    buildVisit,
} from "../../../../dev/testing/factories";
import {
    enterText,
    pressButton,
    pressElement,
    pressRadio,
} from "../../../../dev/testing/renderApp";
import {
    buildSecondVersion,
    getLatestVersion,
    openTemplateDetail,
    openTemplateList,
    publishedTemplate,
} from "../../../../dev/testing/templateScenario";
import { listQuestions } from "../../../Domain/audits/questions";

const ARCHIVED_AT = "2026-01-05T09:00:00Z";

describe("list", () => {
    const templates = [
        publishedTemplate,
        buildTemplate({ name: "Old promotion", archivedAt: ARCHIVED_AT }),
    ];

    it("filters by search text", async () => {
        await openTemplateList({ templates });

        await enterText("Search questionnaires", "daily");

        expect(screen.getByText("Daily standards")).toBeOnTheScreen();
        expect(screen.queryByText("Old promotion")).toBeNull();
    });

    it("filters by status", async () => {
        await openTemplateList({ templates });

        await pressRadio("Archived");

        expect(screen.getByText("Old promotion")).toBeOnTheScreen();
        expect(screen.queryByText("Daily standards")).toBeNull();
    });
});

describe("detail", () => {
    it("summarises each version's changes", async () => {
        const categories = [publishedTemplate.categories[0], buildCategory()];

        await openTemplateDetail({
            templates: [publishedTemplate, buildSecondVersion({ categories })],
        });

        expect(
            screen.getByText("4 questions · 2 added · 1 removed"),
        ).toBeOnTheScreen();
    });

    it("offers the planned visits after archiving", async () => {
        const store = buildStore();
        const visit = buildVisit({
            assignee: buildUser(),
            store,
            template: publishedTemplate,
        });
        const phone = await openTemplateDetail({
            stores: [store],
            visits: [visit],
        });

        await pressButton(/Archive questionnaire/);
        await pressButton("Archive");

        expect(getLatestVersion(phone).archivedAt).not.toBeNull();
        expect(
            screen.getByRole("checkbox", { name: /Station Road/ }),
        ).toBeChecked();
    });

    it("restores an archived questionnaire", async () => {
        const phone = await openTemplateDetail({
            templates: [{ ...publishedTemplate, archivedAt: ARCHIVED_AT }],
        });

        await pressButton("Restore questionnaire");

        expect(getLatestVersion(phone).archivedAt).toBeNull();
    });

    it("deletes the draft and keeps the published version", async () => {
        const phone = await openTemplateDetail({
            templates: [publishedTemplate, buildSecondVersion()],
        });

        await pressButton(/Delete draft/);
        await pressButton("Delete");

        expect(getLatestVersion(phone).version).toBe(1);
    });

    it("duplicates into a new family with new question IDs", async () => {
        const { server } = await openTemplateDetail();

        await pressButton(/Duplicate/);
        await pressButton("Save draft");

        const [original, copy] = server.database.getRecords("templates");
        expect(copy).toMatchObject({
            name: "Copy of Daily standards",
            familyId: copy.id,
        });
        expect(listQuestions(copy)[0].text).toBe("Exits clear?");
        expect(listQuestions(copy)[0].id).not.toBe(
            listQuestions(original)[0].id,
        );
    });
});

describe("preview", () => {
    beforeEach(async () => {
        await openTemplateDetail();
        await pressButton(/Preview/);
    });

    it("scores trial answers", async () => {
        await pressElement(screen.getAllByRole("radio", { name: "Yes" })[0]);
        await pressElement(screen.getAllByRole("radio", { name: "No" })[1]);

        expect(screen.getByText("50.0%")).toBeOnTheScreen();
    });

    it("states the photo limit instead of opening the picker", async () => {
        await pressButton("Next: Checkout");
        await pressButton("Add photo");

        expect(
            screen.getByText("Auditors can add up to 3 photos here."),
        ).toBeOnTheScreen();
    });
});
