import { hasModule } from "../access";
import { indexBy } from "../arrays";
import { isRejectedAnswer } from "../audits/draft";

export const isAwaitingReview = audit =>
    ["submitted", "in_review"].includes(audit.status) && !audit.archivedAt;

export const canReviewAudit = (user, audit) =>
    hasModule(user, "qc") &&
    audit.auditorId !== user.id &&
    isAwaitingReview(audit);

/** An audit that is marked `isRemoved` has left the queue, and its stored status is outdated. */
export const isSubmissionOpen = (audit, submissionNumber) =>
    Boolean(audit) &&
    !audit.isRemoved &&
    isAwaitingReview(audit) &&
    audit.submissionNumber === submissionNumber;

export const isUndecided = decision => decision.qcState === "pending";

export const countDecisions = decisions => ({
    totalCount: decisions.length,
    undecidedCount: decisions.filter(isUndecided).length,
    rejectedCount: decisions.filter(isRejectedAnswer).length,
});

/** Returns the status that Finish sets, or null while `decisions` do not allow Finish. */
export const getReviewOutcome = decisions => {
    if (decisions.some(isRejectedAnswer)) {
        return "rejected";
    }
    return decisions.some(isUndecided) ? null : "approved";
};

export const applyDecisions = (answers, decisions) => {
    const decisionsByQuestionId = indexBy(decisions, "questionId");
    return answers.map(answer => ({
        ...answer,
        ...decisionsByQuestionId.get(answer.questionId),
    }));
};
