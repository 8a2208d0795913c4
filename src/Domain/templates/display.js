import { MAX_NAME_LENGTH } from "../../Config/limits";
import { indexBy } from "../arrays";
import { listQuestions } from "../audits/questions";
import { formatCount, joinDetails } from "../text";
import { countQuestions } from "./rules";

const COMPARED_KEYS = [
    "text",
    "severity",
    "weight",
    "photoRequired",
    "maxPhotos",
    "categoryId",
];
const MAX_QUOTED_QUESTION_COUNT = 3;

export const PROBLEM_MESSAGES = {
    empty_template: "Add a category with at least one question.",
    empty_category: "Add a question, or delete this category.",
    required_photo_not_allowed:
        "A photo is required, but the photo limit is 0.",
};

export const formatCopyName = name =>
    [...`Copy of ${name}`].slice(0, MAX_NAME_LENGTH).join("");

export const formatTemplateSize = categories =>
    `${formatCount(countQuestions(categories), "question")} in ${formatCount(categories.length, "category", "categories")}`;

export const formatQuestionSettings = ({ weight, photoRequired, maxPhotos }) =>
    joinDetails(
        `Weight ${weight}`,
        photoRequired && "Photo required",
        maxPhotos > 0
            ? `Up to ${formatCount(maxPhotos, "photo")}`
            : "No photos",
    );

const compareQuestions = (template, baseTemplate) => {
    const baseQuestionsById = indexBy(listQuestions(baseTemplate), "id");
    const questions = listQuestions(template);
    const keptQuestions = questions.filter(({ id }) =>
        baseQuestionsById.has(id),
    );
    return {
        added: questions.filter(({ id }) => !baseQuestionsById.has(id)),
        changed: keptQuestions.filter(question =>
            COMPARED_KEYS.some(
                key =>
                    question[key] !== baseQuestionsById.get(question.id)[key],
            ),
        ),
        removedCount: baseQuestionsById.size - keptQuestions.length,
    };
};

/** Returns "2 added · 1 changed · 1 removed", or "" if the questions are the same. */
export const formatQuestionChanges = (template, baseTemplate) => {
    const { added, changed, removedCount } = compareQuestions(
        template,
        baseTemplate,
    );
    return joinDetails(
        added.length > 0 && `${added.length} added`,
        changed.length > 0 && `${changed.length} changed`,
        removedCount > 0 && `${removedCount} removed`,
    );
};

const quoteQuestions = questions => {
    const quotations = questions
        .slice(0, MAX_QUOTED_QUESTION_COUNT)
        .map(({ text }) => `“${text}”`)
        .join(", ");
    const omittedCount = questions.length - MAX_QUOTED_QUESTION_COUNT;
    return omittedCount > 0
        ? `${quotations} and ${omittedCount} more`
        : quotations;
};

/** Returns the `{ label: text }` by which a conflict notice compares `template` with `ownTemplate`. */
export const describeTemplateValues = (template, ownTemplate) => {
    const { added, changed } = compareQuestions(template, ownTemplate);
    return {
        Name: template.name,
        Size: formatTemplateSize(template.categories),
        "Not in yours": quoteQuestions(added),
        "Different from yours": quoteQuestions(changed),
    };
};
