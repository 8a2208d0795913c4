import { createItemDescriber } from "../audits/auditEntities";
import { getReviewOutcome, isSubmissionOpen } from "./rules";

const applyStart = ({ entityId, userId, payload }, view) => {
    const audit = view.getRecord("audits", entityId);
    if (
        !isSubmissionOpen(audit, payload.submissionNumber) ||
        audit.status !== "submitted"
    ) {
        return {};
    }
    return {
        records: {
            audits: [{ ...audit, status: "in_review", reviewerId: userId }],
        },
    };
};

export const applyDecisions = (answers, decisions) => {
    const decisionsByQuestionId = new Map(
        decisions.map(decision => [decision.questionId, decision]),
    );
    return answers.map(answer => ({
        ...answer,
        ...decisionsByQuestionId.get(answer.questionId),
    }));
};

const applyFinish = ({ entityId, userId, createdAt, payload }, view) => {
    const audit = view.getRecord("audits", entityId);
    if (!isSubmissionOpen(audit, payload.submissionNumber)) {
        return {};
    }
    const answers = applyDecisions(audit.answers, payload.decisions);
    const reviewedAudit = {
        ...audit,
        answers,
        status: getReviewOutcome(answers),
        reviewerId: userId,
        reviewedAt: createdAt,
    };
    return { records: { audits: [reviewedAudit] } };
};

export const REVIEW_ENTITIES = [
    {
        entity: "reviewStart",
        op: "update",
        collections: ["audits", "stores"],
        applyItem: applyStart,
        describeItem: createItemDescriber("eye-outline", "Review started"),
    },
    {
        entity: "reviewFinish",
        op: "update",
        collections: ["audits", "stores"],
        applyItem: applyFinish,
        describeItem: createItemDescriber(
            "clipboard-search-outline",
            "QC review",
        ),
    },
];
