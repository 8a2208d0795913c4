import { createAuditItemDescriber } from "../audits/outboxEntities";
import { applyDecisions, getReviewOutcome, isSubmissionOpen } from "./rules";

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

export const REVIEW_OUTBOX_ENTITIES = [
    {
        entity: "reviewStart",
        op: "update",
        collections: ["audits", "stores"],
        applyItem: applyStart,
        describeItem: createAuditItemDescriber("eye-outline", "Review started"),
    },
    {
        entity: "reviewFinish",
        op: "update",
        collections: ["audits", "stores"],
        applyItem: applyFinish,
        describeItem: createAuditItemDescriber(
            "clipboard-search-outline",
            "QC review",
        ),
    },
];
