import { indexBy } from "../arrays";

/** Returns the questions of `template` in order, each with its `number`, `categoryId` and `categoryName`. */
export const listQuestions = template =>
    template.categories
        .flatMap(({ id, name, questions }) =>
            questions.map(question => ({
                ...question,
                categoryId: id,
                categoryName: name,
            })),
        )
        .map((question, index) => ({ ...question, number: index + 1 }));

/** Returns `{ id, question, answer }` for each question of `template`, in order. */
export const listAnsweredQuestions = (template, answers) => {
    const answersByQuestionId = indexBy(answers, "questionId");
    return listQuestions(template).map(question => ({
        id: question.id,
        question,
        answer: answersByQuestionId.get(question.id),
    }));
};
