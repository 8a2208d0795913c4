import ActionSheet from "../../../../Components/overlays/ActionSheet";
import PromptSheet from "../../../../Components/overlays/PromptSheet";
import SelectSheet from "../../../../Components/overlays/SelectSheet";
import { removeElement } from "../../../../Domain/templates/categoryEdits";
import { parseQuestionLines } from "../../../../Domain/templates/questionLines";
import {
    validateCategoryName,
    validateNewQuestions,
    validateQuestionText,
} from "../../../../Domain/templates/rules";
import { createCategoryOption } from "../categoryOption";
import QuestionFormSheet from "./QuestionFormSheet";

const NEW_QUESTION = {
    text: "",
    severity: "minor",
    weight: 5,
    photoRequired: false,
    maxPhotos: 3,
};

const CATEGORY_PROMPT_PROPS = {
    label: "Category name",
    fieldProps: {
        multiline: false,
        placeholder: "Shelves and pricing",
        hint: "Auditors see each category as one page.",
        validate: validateCategoryName,
    },
};

const getAddLabel = text => {
    const questionCount = parseQuestionLines(text).length;
    return questionCount > 1
        ? `Add ${questionCount} questions`
        : "Add question";
};

const AddCategorySheet = ({ editor, onClose }) => (
    <PromptSheet
        {...CATEGORY_PROMPT_PROPS}
        title="New category"
        submitLabel="Add"
        onSubmit={editor.addCategory}
        onClose={onClose}
    />
);

const RenameCategorySheet = ({ editor, row, onClose }) => (
    <PromptSheet
        {...CATEGORY_PROMPT_PROPS}
        title="Rename category"
        submitLabel="Rename"
        initialValue={row.category.name}
        onSubmit={name => editor.updateRow(row, { name })}
        onClose={onClose}
    />
);

const AddQuestionsSheet = ({ editor, row, onClose }) => (
    <QuestionFormSheet
        title={`Add to ${row.category.name}`}
        question={NEW_QUESTION}
        textFieldProps={{
            label: "Questions",
            placeholder: "Are all fire exits clear?",
            hint: "One per line. Paste a whole list: bullets and numbers are removed.",
            autoFocus: true,
            validate: text =>
                validateNewQuestions(
                    parseQuestionLines(text),
                    editor.categories,
                ),
        }}
        getSubmitLabel={getAddLabel}
        onSubmit={(lines, settings) =>
            editor.addQuestions(
                row,
                parseQuestionLines(lines).map(text => ({ text, ...settings })),
            )
        }
        onClose={onClose}
    />
);

const EditQuestionSheet = ({ editor, row, onClose }) => (
    <QuestionFormSheet
        title={row.label}
        question={row.question}
        textFieldProps={{ label: "Question", validate: validateQuestionText }}
        getSubmitLabel={() => "Done"}
        onSubmit={(text, settings) =>
            editor.updateRow(row, { text, ...settings })
        }
        onClose={onClose}
    />
);

const MoveQuestionSheet = ({ editor, row, onClose }) => (
    <SelectSheet
        title="Move to category"
        options={removeElement(editor.categories, row.category.id).map(
            createCategoryOption,
        )}
        onSelect={categoryId => editor.moveToCategory(row, categoryId)}
        onClose={onClose}
    />
);

const RowActionSheet = ({ editor, row, onOpenSheet, onClose }) => {
    const lastIndex = row.siblingCount - 1;
    const actions = [
        !row.question && {
            icon: "plus",
            label: "Add or paste questions",
            onPress: () => onOpenSheet("addQuestions", row),
        },
        row.question
            ? {
                  icon: "pencil-outline",
                  label: "Edit",
                  onPress: () => onOpenSheet("editQuestion", row),
              }
            : {
                  icon: "pencil-outline",
                  label: "Rename",
                  onPress: () => onOpenSheet("renameCategory", row),
              },
        {
            icon: "content-copy",
            label: "Duplicate",
            onPress: () => editor.duplicateRow(row),
        },
        row.index > 0 && {
            icon: "arrow-collapse-up",
            label: "Move to top",
            onPress: () => editor.moveRow(row, 0),
        },
        row.index < lastIndex && {
            icon: "arrow-collapse-down",
            label: "Move to bottom",
            onPress: () => editor.moveRow(row, lastIndex),
        },
        row.question &&
            editor.categories.length > 1 && {
                icon: "folder-move-outline",
                label: "Move to another category",
                onPress: () => onOpenSheet("moveQuestion", row),
            },
        {
            icon: "trash-can-outline",
            tone: "error",
            label: row.question ? "Delete" : "Delete with its questions",
            onPress: () => editor.deleteRow(row),
        },
    ].filter(Boolean);
    return (
        <ActionSheet title={row.label} actions={actions} onClose={onClose} />
    );
};

/** By name. Each takes `editor`, its `row`, `onOpenSheet(name, row)` and `onClose`. */
export const EDITOR_SHEETS = {
    addCategory: AddCategorySheet,
    renameCategory: RenameCategorySheet,
    addQuestions: AddQuestionsSheet,
    editQuestion: EditQuestionSheet,
    moveQuestion: MoveQuestionSheet,
    rowActions: RowActionSheet,
};
