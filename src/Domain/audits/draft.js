import { v5 as deriveUuid } from "uuid";

/** Derived from the visit, so that a visit has at most one draft. The audit keeps its draft's ID. */
export const getAuditId = visitId =>
    deriveUuid(`aislemark://visits/${visitId}/audit`, deriveUuid.URL);

export const createEmptyAnswer = questionId => ({
    questionId,
    value: null,
    comment: null,
    photoIds: [],
});

export const isRejectedAnswer = answer => answer.qcState === "rejected";

export const needsFix = audit =>
    audit.status === "rejected" && !audit.archivedAt;

/** A fix draft edits the rejected answers of the submission `submissionNumber`. */
export const isFixDraft = draft => draft.submissionNumber !== undefined;

export const listEditableAnswers = draft =>
    isFixDraft(draft) ? draft.answers.filter(isRejectedAnswer) : draft.answers;

const replaceAnswers = (draft, answers) => ({
    ...draft,
    answers,
    photoIds: listEditableAnswers({ ...draft, answers }).flatMap(
        answer => answer.photoIds,
    ),
});

export const createAuditDraft = ({ visit, checkIn, template, startedAt }) => ({
    id: getAuditId(visit.id),
    kind: "audit",
    visitId: visit.id,
    checkInId: checkIn.id,
    storeId: visit.storeId,
    templateId: template.id,
    startedAt,
    pageIndex: 0,
    answers: template.categories.flatMap(({ questions }) =>
        questions.map(({ id }) => createEmptyAnswer(id)),
    ),
    references: [
        { collection: "visits", id: visit.id },
        { collection: "checkIns", id: checkIn.id },
        { collection: "stores", id: visit.storeId },
        { collection: "templates", id: template.id },
    ],
});

export const createFixDraft = (audit, startedAt) =>
    replaceAnswers(
        {
            id: audit.id,
            kind: "audit",
            storeId: audit.storeId,
            templateId: audit.templateId,
            submissionNumber: audit.submissionNumber,
            startedAt,
            pageIndex: 0,
            references: [{ collection: "audits", id: audit.id }],
        },
        audit.answers,
    );

/** Merges `getValues(answer)` into the answer to `questionId`. */
export const updateDraftAnswer = (draft, questionId, getValues) =>
    replaceAnswers(
        draft,
        draft.answers.map(answer =>
            answer.questionId === questionId
                ? { ...answer, ...getValues(answer), isEdited: true }
                : answer,
        ),
    );

/** Returns whether `audit` was submitted from another phone, or archived, after the draft began. */
export const isDraftObsolete = (draft, audit) =>
    Boolean(audit) &&
    !(needsFix(audit) && audit.submissionNumber === draft.submissionNumber);

/** Returns "14 of 24 answered", or "1 of 2 changed" for a fix draft. */
export const formatDraftProgress = draft => {
    const answers = listEditableAnswers(draft);
    return isFixDraft(draft)
        ? `${answers.filter(answer => answer.isEdited).length} of ${answers.length} changed`
        : `${answers.filter(answer => answer.value).length} of ${answers.length} answered`;
};
