import vectors from "../../../contract/vectors/templates.json";
import { buildCategory } from "../../../dev/testing/factories";
import {
    findPublishProblems,
    MAX_WEIGHT,
    MIN_WEIGHT,
    validateNewQuestions,
    validateTemplateSize,
} from "./rules";

it("has the server's weight limits", () => {
    expect({ min: MIN_WEIGHT, max: MAX_WEIGHT }).toEqual(vectors.weight);
});

it.each(vectors.publishing)(
    "finds the server's publish problems for $name",
    ({ categories, problems }) => {
        expect(
            findPublishProblems(categories).map(({ code, id }) => [code, id]),
        ).toEqual(problems);
    },
);

it.each([
    [50, undefined],
    [51, "A questionnaire holds at most 50 categories."],
])("validates %i categories", (length, expectedError) => {
    expect(
        validateTemplateSize(Array.from({ length }, () => buildCategory())),
    ).toBe(expectedError);
});

it.each([
    ["no question", [], "Enter a question."],
    ["a total of 500", Array(498).fill("Clean?"), undefined],
    [
        "a total of 501",
        Array(499).fill("Clean?"),
        "A questionnaire holds at most 500 questions. This would make 501.",
    ],
    [
        "an overlong question",
        ["Clean?", "a".repeat(1001)],
        "Question 2 of these is too long. Use at most 1,000 characters.",
    ],
])("validates new questions with %s", (_, texts, expectedError) => {
    expect(validateNewQuestions(texts, [buildCategory()])).toBe(expectedError);
});
