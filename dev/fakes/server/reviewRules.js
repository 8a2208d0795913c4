import { isRejectedAnswer } from "../../../src/Domain/audits/draft";
import {
    applyDecisions,
    getReviewOutcome,
    isSubmissionOpen,
} from "../../../src/Domain/review/rules";
import { formatCount, joinDetails } from "../../../src/Domain/text";
import { assertAccepted, requireRecord } from "./apiErrors";
import { createNotifications } from "./createNotifications";

const checkReviewer = ({ item, user, database }) => {
    const audit = requireRecord(database, "audits", item.entityId);
    assertAccepted(audit.auditorId !== user.id, 403, "forbidden");
};

const hasValidReason = decision =>
    isRejectedAnswer(decision)
        ? Boolean(decision.qcReason?.trim())
        : decision.qcReason === null;

const checkFinish = ({ item, user, database }) => {
    const { submissionNumber, decisions } = item.payload;
    assertAccepted(decisions.every(hasValidReason), 422, "validation_failed");
    checkReviewer({ item, user, database });
    const audit = database.getRecord("audits", item.entityId);
    assertAccepted(!audit.archivedAt, 409, "audit_archived");
    assertAccepted(
        isSubmissionOpen(audit, submissionNumber),
        409,
        "review_already_finished",
    );
    const decidedIds = decisions.map(decision => decision.questionId);
    const decidedAnswers = audit.answers.filter(answer =>
        decidedIds.includes(answer.questionId),
    );
    assertAccepted(
        decidedAnswers.length === decisions.length &&
            getReviewOutcome(applyDecisions(audit.answers, decisions)),
        422,
        "invalid_decisions",
    );
};

const completeFinish = ({ item, user, database }) => {
    const audit = database.getRecord("audits", item.entityId);
    const rejectedCount = audit.answers.filter(isRejectedAnswer).length;
    database.writeChanges({ removedIds: { auditEvidence: [audit.id] } });
    createNotifications(database, {
        actorId: user.id,
        recipientIds: [audit.auditorId],
        kind: "approval",
        refType: "audit",
        refId: audit.id,
        title: `Audit ${audit.status}`,
        body: joinDetails(
            database.getRecord("stores", audit.storeId).name,
            rejectedCount > 0
                ? `${formatCount(rejectedCount, "answer")} to fix`
                : `Reviewed by ${user.name}`,
        ),
    });
};

export const REVIEW_RULES = {
    "reviewStart/update": { modules: ["qc"], checkItem: checkReviewer },
    "reviewFinish/update": {
        modules: ["qc"],
        checkItem: checkFinish,
        completeItem: completeFinish,
    },
};
