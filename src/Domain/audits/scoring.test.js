import vectors from "../../../contract/vectors/scores.json";
import {
    buildAnswer,
    buildCategory,
    buildQuestion,
} from "../../../dev/testing/factories";
import { calculateScores } from "./scoring";

const scoreVector = vector => {
    const categories = vector.categories.map(questions =>
        buildCategory({ questions: questions.map(buildQuestion) }),
    );
    const answers = categories
        .flatMap(({ questions }) => questions)
        .map(question => buildAnswer(question, { value: question.value }));
    return calculateScores(categories, answers);
};

it.each(vectors)("$name", vector => {
    const { categoryPcts, ...expectedTotals } = vector.expected;

    const scores = scoreVector(vector);

    expect(scores).toMatchObject(expectedTotals);
    expect(scores.categoryScores.map(({ pct }) => pct)).toEqual(categoryPcts);
});
