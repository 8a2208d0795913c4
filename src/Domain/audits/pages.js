import { MAX_NOTE_LENGTH } from "../../Config/limits";
import { indexBy } from "../arrays";
import { getErrorMessage } from "../errorMessages";
import { formatCount } from "../text";
import { createTextValidator } from "../validation";
import { isFixDraft, isRejectedAnswer } from "./draft";
import { listAnsweredQuestions, listQuestions } from "./questions";

export const validateComment = createTextValidator({
    maxLength: MAX_NOTE_LENGTH,
});

/** Returns the `{ id, name, questions }` pages: one per category, or one for all rejected answers. */
export const listPages = (template, draft) => {
    if (isFixDraft(draft)) {
        const questions = listAnsweredQuestions(template, draft.answers)
            .filter(({ answer }) => isRejectedAnswer(answer))
            .map(({ question }) => question);
        return [{ id: draft.id, name: "Fix answers", questions }];
    }
    const questions = listQuestions(template);
    return template.categories.map(({ id, name }) => ({
        id,
        name,
        questions: questions.filter(question => question.categoryId === id),
    }));
};

/** Returns why `answer` blocks submission. `photoErrors` has the error of each unusable photo, by ID. */
export const validateAnswer = (question, answer, photoErrors) => {
    const needsPhoto = question.photoRequired && answer.photoIds.length === 0;
    if (!answer.value) {
        return needsPhoto
            ? "Choose an answer and add a photo."
            : "Choose Yes, No or N/A.";
    }
    if (needsPhoto) {
        return "Add at least one photo.";
    }
    if (answer.photoIds.length > question.maxPhotos) {
        return `Keep at most ${formatCount(question.maxPhotos, "photo")}.`;
    }
    const photoIndex = answer.photoIds.findIndex(id => photoErrors[id]);
    if (photoIndex !== -1) {
        return `Photo ${photoIndex + 1}: ${getErrorMessage(photoErrors[answer.photoIds[photoIndex]])}`;
    }
    return validateComment(answer.comment) && "Shorten the comment.";
};

/** Returns, for each page, the indexes of its questions that block submission. */
export const listInvalidIndexesByPage = (pages, answers, photoErrors) => {
    const answersByQuestionId = indexBy(answers, "questionId");
    return pages.map(({ questions }) =>
        questions.flatMap((question, index) =>
            validateAnswer(
                question,
                answersByQuestionId.get(question.id),
                photoErrors,
            )
                ? [index]
                : [],
        ),
    );
};
