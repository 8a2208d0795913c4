import { deduplicateById, sortBy } from "../arrays";

const getSubmissionTime = audit => Date.parse(audit.submittedAt);

/**
 * Returns the store's unarchived audit that precedes `audit` (or a draft) and has any version of the
 * same template. Where `knownAudits` has an ID twice, its later entry is the current one.
 */
export const findPreviousAudit = (audit, knownAudits, getFamilyId) => {
    const embeddedAudits = audit.previousAudit ? [audit.previousAudit] : [];
    const storeAudits = knownAudits.filter(
        other => other.storeId === audit.storeId,
    );
    const endTime = audit.submittedAt ? getSubmissionTime(audit) : Infinity;
    const earlierAudits = deduplicateById([
        ...embeddedAudits,
        ...storeAudits,
    ]).filter(
        other =>
            other.id !== audit.id &&
            !other.archivedAt &&
            getSubmissionTime(other) < endTime &&
            getFamilyId(other.templateId) === getFamilyId(audit.templateId),
    );
    return sortBy(earlierAudits, getSubmissionTime).at(-1);
};

export const isRepeatFinding = (answer, previousAudit) =>
    answer.value === "no" &&
    Boolean(previousAudit?.failedQuestionIds.includes(answer.questionId));

/** Returns "Up 6.1 points on the last audit", or undefined without two comparable scores. */
export const formatScoreChange = (audit, previousAudit) => {
    if (!audit.hasApplicableAnswers || !previousAudit?.hasApplicableAnswers) {
        return undefined;
    }
    const change = audit.scorePct - previousAudit.scorePct;
    return change === 0
        ? "Same as the last audit"
        : `${change > 0 ? "Up" : "Down"} ${Math.abs(change).toFixed(1)} points on the last audit`;
};
