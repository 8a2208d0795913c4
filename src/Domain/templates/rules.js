import {
    MAX_CATEGORY_COUNT,
    MAX_NOTE_LENGTH,
    MAX_QUESTION_COUNT,
} from "../../Config/limits";
import { createTextValidator } from "../validation";

// contract/vectors/templates.json keeps the weights and the publish problems equal to the server's.
export const MIN_WEIGHT = 1;
export const MAX_WEIGHT = 10;

export const countQuestions = categories =>
    categories.reduce((sum, { questions }) => sum + questions.length, 0);

const findCategoryProblems = ({ id, questions }) =>
    questions.length === 0
        ? [{ code: "empty_category", id }]
        : questions
              .filter(
                  question =>
                      question.photoRequired && question.maxPhotos === 0,
              )
              .map(question => ({
                  code: "required_photo_not_allowed",
                  id: question.id,
              }));

/** Returns the `code` of each problem, with the `id` of its category or question if it has one. */
export const findPublishProblems = categories =>
    categories.length === 0
        ? [{ code: "empty_template", id: null }]
        : categories.flatMap(findCategoryProblems);

export const validateTemplateName = createTextValidator({
    requiredMessage: "Enter a name for the questionnaire.",
});

export const validateCategoryName = createTextValidator({
    requiredMessage: "Enter a name for the category.",
});

export const validateQuestionText = createTextValidator({
    requiredMessage: "Enter a question.",
    maxLength: MAX_NOTE_LENGTH,
});

const validateQuestionCount = questionCount =>
    questionCount > MAX_QUESTION_COUNT
        ? `A questionnaire holds at most ${MAX_QUESTION_COUNT} questions. This would make ${questionCount}.`
        : undefined;

export const validateTemplateSize = categories =>
    categories.length > MAX_CATEGORY_COUNT
        ? `A questionnaire holds at most ${MAX_CATEGORY_COUNT} categories.`
        : validateQuestionCount(countQuestions(categories));

/** Validates the `texts` of questions that are to be added to `categories`. */
export const validateNewQuestions = (texts, categories) => {
    if (texts.length === 0) {
        return validateQuestionText("");
    }
    const invalidIndex = texts.findIndex(validateQuestionText);
    return invalidIndex >= 0
        ? `Question ${invalidIndex + 1} of these is too long. ${validateQuestionText(texts[invalidIndex])}`
        : validateQuestionCount(countQuestions(categories) + texts.length);
};
