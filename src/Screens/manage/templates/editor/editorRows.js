/**
 * Flattens `categories` into the rows of the editor's list. A category or question row has the `id`
 * of its element, a `label`, and its `index` among `siblingCount` elements.
 */
export const createEditorRows = categories => {
    let questionNumber = 0;
    const categoryRows = categories.flatMap((category, categoryIndex) => [
        {
            type: "category",
            id: category.id,
            label: category.name,
            category,
            index: categoryIndex,
            siblingCount: categories.length,
        },
        ...category.questions.map((question, index) => {
            questionNumber += 1;
            return {
                type: "question",
                id: question.id,
                label: `Question ${questionNumber}`,
                category,
                question,
                index,
                siblingCount: category.questions.length,
            };
        }),
        { type: "addQuestions", id: `addQuestions/${category.id}`, category },
    ]);
    return [...categoryRows, { type: "addCategory", id: "addCategory" }];
};

export const isRowVisible = (row, collapsedIds) =>
    row.type === "category" || !collapsedIds.includes(row.category?.id);
