import { pressQuestionButton } from "../../../../dev/testing/auditScenario";
import {
    buildCategory,
    buildQuestion,
    buildTemplate,
} from "../../../../dev/testing/factories";
import { renderedIds } from "../../../../dev/testing/renderProfiler";
import {
    rejectAnswer,
    renderReview,
} from "../../../../dev/testing/reviewScenario";

// A function declaration, because Jest hoists the `jest.mock` calls above the imports.
function mockWithProfiler(modulePath, getId) {
    return jest
        .requireActual("../../../../dev/testing/renderProfiler")
        .wrapInProfiler(jest.requireActual(modulePath).default, getId);
}

jest.mock("../../audits/summary/AnswerLine", () =>
    mockWithProfiler("../../audits/summary/AnswerLine", () => "answer content"),
);
jest.mock("./DecisionControls", () =>
    mockWithProfiler(
        "./DecisionControls",
        ({ question }) => `question ${question.number}`,
    ),
);
jest.mock("./ReviewProgressBar", () =>
    mockWithProfiler("./ReviewProgressBar", () => "header"),
);

const questions = Array.from({ length: 300 }, () => buildQuestion());
const template = buildTemplate({ categories: [buildCategory({ questions })] });

it.each([
    ["an approval", () => pressQuestionButton(2, "Approve")],
    ["a rejection", () => rejectAnswer(2, "Blurred")],
])(
    "renders only one of 300 cards and the header for %s",
    async (_, decideAnswer) => {
        await renderReview({ template });
        renderedIds.clear();

        await decideAnswer();

        expect([...renderedIds].sort()).toEqual(["header", "question 2"]);
    },
);
