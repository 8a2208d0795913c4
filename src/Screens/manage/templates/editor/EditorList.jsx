import { useMemo, useState } from "react";
import Button from "../../../../Components/Button";
import RecordList from "../../../../Components/RecordList";
import { toggleValue } from "../../../../Domain/arrays";
import { PROBLEM_MESSAGES } from "../../../../Domain/templates/display";
import CategoryRow from "./CategoryRow";
import { createEditorRows, isRowVisible } from "./editorRows";
import { EDITOR_SHEETS } from "./editorSheets";
import OutlineBar from "./OutlineBar";
import PublishProblemsSheet from "./PublishProblemsSheet";
import QuestionRow from "./QuestionRow";

const getRowType = row => row.type;

/** The categories and questions of `editor` as one virtualised list, with the sheets that edit them. */
const EditorList = ({
    listRef,
    editor,
    header,
    problems,
    isProblemSheetOpen,
    onCloseProblemSheet,
}) => {
    const [collapsedIds, setCollapsedIds] = useState([]);
    const [sheet, setSheet] = useState(null);
    const rows = useMemo(
        () => createEditorRows(editor.categories),
        [editor.categories],
    );
    const visibleRows = useMemo(
        () => rows.filter(row => isRowVisible(row, collapsedIds)),
        [rows, collapsedIds],
    );
    const Sheet = EDITOR_SHEETS[sheet?.name];

    const openSheet = (name, row) => setSheet({ name, row });

    const openProblem = (sheetName, row) => {
        onCloseProblemSheet();
        openSheet(sheetName, row);
        if (row) {
            const rowId = isRowVisible(row, collapsedIds)
                ? row.id
                : row.category.id;
            listRef.current.scrollToIndex({
                index: visibleRows.findIndex(({ id }) => id === rowId),
            });
        }
    };

    const renderRow = row => {
        const rowProps = {
            row,
            error: PROBLEM_MESSAGES[
                problems.find(({ id }) => id === row.id)?.code
            ],
            onMove: editor.moveRow,
            onOpenSheet: openSheet,
        };
        switch (row.type) {
            case "category":
                return (
                    <CategoryRow
                        {...rowProps}
                        isCollapsed={collapsedIds.includes(row.id)}
                        onToggle={() =>
                            setCollapsedIds(toggleValue(collapsedIds, row.id))
                        }
                    />
                );
            case "question":
                return <QuestionRow {...rowProps} />;
            case "addQuestions":
                return (
                    <Button
                        variant="text"
                        icon="plus"
                        label="Add or paste questions"
                        aria-label={`Add or paste questions in ${row.category.name}`}
                        onPress={() => openSheet("addQuestions", row)}
                    />
                );
            default:
                return (
                    <Button
                        variant="secondary"
                        icon="folder-plus-outline"
                        label="Add category"
                        onPress={() => openSheet("addCategory")}
                    />
                );
        }
    };

    return (
        <>
            <RecordList
                ref={listRef}
                items={visibleRows}
                getItemType={getRowType}
                renderItem={renderRow}
                header={
                    <>
                        {header}
                        <OutlineBar
                            categories={editor.categories}
                            collapsedIds={collapsedIds}
                            onChange={setCollapsedIds}
                        />
                    </>
                }
            />
            {Sheet && (
                <Sheet
                    editor={editor}
                    row={sheet.row}
                    onOpenSheet={openSheet}
                    onClose={() => setSheet(null)}
                />
            )}
            {isProblemSheetOpen && (
                <PublishProblemsSheet
                    problems={problems}
                    rows={rows}
                    onSelect={openProblem}
                    onClose={onCloseProblemSheet}
                />
            )}
        </>
    );
};

export default EditorList;
