import { useState } from "react";
import { useSnackbar } from "../../../../Components/overlays/SnackbarProvider";
import { moveItem } from "../../../../Domain/arrays";
import {
    copyCategory,
    createCategory,
    createQuestion,
    insertElementAfter,
    moveQuestionToCategory,
    removeElement,
    replaceElement,
    replaceQuestions,
} from "../../../../Domain/templates/categoryEdits";
import { formatCopyName } from "../../../../Domain/templates/display";
import { validateTemplateSize } from "../../../../Domain/templates/rules";
import { formatCount } from "../../../../Domain/text";

const copyRowElement = ({ category, question }) =>
    question
        ? createQuestion(question)
        : { ...copyCategory(category), name: formatCopyName(category.name) };

/** Holds the edited categories and their undo history. A `row` is from `createEditorRows`. */
export const useCategoryEditor = initialCategories => {
    const showSnackbar = useSnackbar();
    // The entries share their unchanged elements, so the history needs no limit.
    const [history, setHistory] = useState([initialCategories]);
    const [categories, ...earlierEntries] = history;

    const commitChange = (changedCategories, message) => {
        const sizeError = validateTemplateSize(changedCategories);
        if (sizeError) {
            showSnackbar(sizeError, { isError: true });
            return;
        }
        setHistory([changedCategories, ...history]);
        if (message) {
            showSnackbar(message);
        }
    };

    const changeSiblings = ({ category, question }, getElements, message) =>
        commitChange(
            question
                ? replaceQuestions(
                      categories,
                      category,
                      getElements(category.questions),
                  )
                : getElements(categories),
            message,
        );

    return {
        categories,
        hasChanges: earlierEntries.length > 0,
        undoChange: () => setHistory(earlierEntries),
        addCategory: name =>
            commitChange([...categories, createCategory(name)]),
        addQuestions: ({ category }, questionValues) =>
            commitChange(
                replaceQuestions(categories, category, [
                    ...category.questions,
                    ...questionValues.map(createQuestion),
                ]),
                `${formatCount(questionValues.length, "question")} added`,
            ),
        updateRow: (row, values) =>
            changeSiblings(row, elements =>
                replaceElement(elements, { ...elements[row.index], ...values }),
            ),
        moveRow: (row, toIndex) =>
            changeSiblings(row, elements =>
                moveItem(elements, row.index, toIndex),
            ),
        duplicateRow: row =>
            changeSiblings(
                row,
                elements =>
                    insertElementAfter(elements, row.id, copyRowElement(row)),
                `${row.label} duplicated`,
            ),
        deleteRow: row =>
            changeSiblings(
                row,
                elements => removeElement(elements, row.id),
                `${row.label} deleted. Undo is at the top.`,
            ),
        moveToCategory: (row, categoryId) =>
            commitChange(
                moveQuestionToCategory(categories, row.question, categoryId),
                "Question moved",
            ),
    };
};
