import AuditorCompletionRow from "./AuditorCompletionRow";
import CategoryScoreRow from "./CategoryScoreRow";
import FailedQuestionRow from "./FailedQuestionRow";
import StoreScoreRow from "./StoreScoreRow";
import UnauditedStoreRow from "./UnauditedStoreRow";

/** The ranked lists in display order, by their name in `/insights/<name>`. */
export const RANKINGS = {
    stores: {
        title: "Lowest-scoring stores",
        emptyMessage: "No store has a score in this period.",
        needsScores: true,
        ItemRow: StoreScoreRow,
    },
    questions: {
        title: "Most-failed questions",
        emptyMessage: "No question failed in this period.",
        needsScores: true,
        ItemRow: FailedQuestionRow,
    },
    categories: {
        title: "Category scores",
        emptyMessage: "No category has a score in this period.",
        needsScores: true,
        ItemRow: CategoryScoreRow,
    },
    auditors: {
        title: "Visits by auditor",
        emptyMessage: "No visits were due in this period.",
        ItemRow: AuditorCompletionRow,
    },
    "unaudited-stores": {
        title: "Not audited in 30 days",
        emptyMessage: "Every store has a recent audit.",
        ItemRow: UnauditedStoreRow,
    },
};
