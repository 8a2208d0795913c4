import { isUndecided } from "./rules";

/** Each `isMatch` takes an item `{ id, answer, flags }` and the set of undecided question IDs. */
const ANSWER_FILTERS = {
    all: { label: "All", isMatch: () => true },
    undecided: {
        label: "Undecided",
        isMatch: ({ id }, undecidedIds) => undecidedIds.has(id),
    },
    failed: { label: "Failed", isMatch: ({ answer }) => answer.value === "no" },
    flagged: { label: "Flagged", isMatch: ({ flags }) => flags.length > 0 },
};

export const listFilterOptions = items =>
    Object.entries(ANSWER_FILTERS)
        .filter(
            ([name, { isMatch }]) => name !== "flagged" || items.some(isMatch),
        )
        .map(([value, { label }]) => ({ value, label }));

/** Captures the undecided IDs now, so that a card stays listed after its decision and can be undone. */
export const createAnswerFilter = (name, decisions) => {
    const undecidedIds = new Set(
        decisions.filter(isUndecided).map(({ questionId }) => questionId),
    );
    return {
        name,
        isMatch: item => ANSWER_FILTERS[name].isMatch(item, undecidedIds),
    };
};
