import { v5 as deriveUuid } from "uuid";
import { isRejectedAnswer } from "../audits/draft";

export const getReviewDraftId = auditId =>
    deriveUuid(`aislemark://reviews/${auditId}`, deriveUuid.URL);

/** Has one decision per answer. Approvals of an earlier submission carry over. */
export const createReviewDraft = audit => ({
    id: getReviewDraftId(audit.id),
    kind: "review",
    auditId: audit.id,
    storeId: audit.storeId,
    templateId: audit.templateId,
    submissionNumber: audit.submissionNumber,
    decisions: audit.answers.map(({ questionId, qcState }) => ({
        questionId,
        qcState,
        qcReason: null,
    })),
    photoIds: [],
    references: [{ collection: "audits", id: audit.id }],
});

/** Merges `values` into the decisions that match `isMatch`. The others keep their identity. */
export const updateDecisions = (draft, isMatch, values) => ({
    ...draft,
    decisions: draft.decisions.map(decision =>
        isMatch(decision) ? { ...decision, ...values } : decision,
    ),
});

export const createStartItem = ({ auditId, submissionNumber }) => ({
    entity: "reviewStart",
    op: "update",
    entityId: auditId,
    payload: { submissionNumber },
});

export const createFinishItem = ({
    id,
    auditId,
    submissionNumber,
    decisions,
}) => ({
    entity: "reviewFinish",
    op: "update",
    entityId: auditId,
    draftId: id,
    payload: {
        submissionNumber,
        // The draft keeps the reason of an undone rejection, to prefill the next one.
        decisions: decisions.map(decision =>
            isRejectedAnswer(decision)
                ? decision
                : { ...decision, qcReason: null },
        ),
    },
});
