import { findLatestVersion } from "../../src/Domain/templates/families";
import {
    buildCategory,
    buildQuestion,
    buildTemplate,
    buildUser,
} from "./factories";
import { enterText, pressButton, renderSignedInApp } from "./renderApp";

export const publishedTemplate = buildTemplate({
    name: "Daily standards",
    categories: [
        buildCategory({
            name: "Safety",
            questions: [
                buildQuestion({ text: "Exits clear?" }),
                buildQuestion({ text: "Floor dry?" }),
            ],
        }),
        buildCategory({
            name: "Checkout",
            questions: [buildQuestion({ text: "Tills open?" })],
        }),
    ],
});

export const buildSecondVersion = overrides =>
    buildTemplate({
        familyId: publishedTemplate.id,
        version: 2,
        published: false,
        categories: publishedTemplate.categories,
        ...overrides,
    });

/** Resolves a manager's phone with the questionnaire list open. */
export const openTemplateList = async records => {
    const phone = await renderSignedInApp({
        user: buildUser({ role: "manager" }),
        records: { templates: [publishedTemplate], ...records },
    });
    await pressButton(/^Questionnaires: /);
    return phone;
};

export const openTemplateDetail = async records => {
    const phone = await openTemplateList(records);
    await pressButton(/Daily standards/);
    return phone;
};

export const openTemplateEditor = async records => {
    const phone = await openTemplateDetail(records);
    await pressButton(/Edit (draft|as new version)/);
    return phone;
};

export const addQuestions = async (categoryName, text) => {
    await pressButton(`Add or paste questions in ${categoryName}`);
    await enterText("Questions", text);
    await pressButton(/^Add (question|\d+ questions)$/);
};

/** Returns the server's latest version of the family of `publishedTemplate`. */
export const getLatestVersion = ({ server }) =>
    findLatestVersion(server.database, publishedTemplate.id);
