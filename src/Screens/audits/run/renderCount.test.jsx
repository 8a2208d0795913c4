import { screen } from "@testing-library/react-native";
import {
    answerQuestion,
    renderAuditRun,
} from "../../../../dev/testing/auditScenario";
import {
    buildCategory,
    buildQuestion,
    buildTemplate,
} from "../../../../dev/testing/factories";
import { renderedIds } from "../../../../dev/testing/renderProfiler";

// A function declaration, because Jest hoists the `jest.mock` calls above the imports.
function mockWithProfiler(modulePath, getId) {
    return jest
        .requireActual("../../../../dev/testing/renderProfiler")
        .wrapInProfiler(jest.requireActual(modulePath).default, getId);
}

jest.mock("../QuestionCard", () =>
    mockWithProfiler(
        "../QuestionCard",
        ({ question }) => `question ${question.number}`,
    ),
);
jest.mock("../ScoreBar", () =>
    mockWithProfiler("../ScoreBar", () => "score bar"),
);
jest.mock("./RunFooter", () => mockWithProfiler("./RunFooter", () => "footer"));

const questions = Array.from({ length: 300 }, () => buildQuestion());
const templates = [
    buildTemplate({ categories: [buildCategory({ questions })] }),
];

it("mounts only the cards near the viewport on a page of 300 questions", async () => {
    await renderAuditRun({ templates });

    expect(screen.getAllByLabelText(/^Question \d+$/).length).toBeLessThan(20);
});

it("renders only the answered card and the score bar on a page of 300 questions", async () => {
    await renderAuditRun({ templates });
    renderedIds.clear();

    await answerQuestion(2, "No");

    expect([...renderedIds].sort()).toEqual(["question 2", "score bar"]);
});
