import { v4 as createUuid } from "uuid";

export const createCategory = name => ({
    id: createUuid(),
    name,
    questions: [],
});

/** Returns a question with `values` and a new ID. */
export const createQuestion = values => ({ ...values, id: createUuid() });

/** The copy has new IDs, so its results are not counted as the original's. */
export const copyCategory = category => ({
    ...createCategory(category.name),
    questions: category.questions.map(createQuestion),
});

// `elements` are categories, or the questions of one category.

export const replaceElement = (elements, element) =>
    elements.map(other => (other.id === element.id ? element : other));

export const removeElement = (elements, id) =>
    elements.filter(element => element.id !== id);

export const insertElementAfter = (elements, id, element) =>
    elements.flatMap(other => (other.id === id ? [other, element] : [other]));

export const replaceQuestions = (categories, category, questions) =>
    replaceElement(categories, { ...category, questions });

/** Moves `question`, with its ID, to the end of the category `categoryId`. */
export const moveQuestionToCategory = (categories, question, categoryId) =>
    categories.map(category => {
        const questions = removeElement(category.questions, question.id);
        return {
            ...category,
            questions:
                category.id === categoryId
                    ? [...questions, question]
                    : questions,
        };
    });
