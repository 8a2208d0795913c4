import { isFixDraft, listEditableAnswers } from "./draft";

const createAnswerInput = ({ questionId, value, comment, photoIds }) => ({
    questionId,
    value,
    comment: comment?.trim() || null,
    photoIds,
});

/** Returns the `enqueueItem` input that submits `draft`. */
export const createSubmissionItem = (draft, submittedAt) => {
    const {
        id,
        visitId,
        checkInId,
        templateId,
        startedAt,
        submissionNumber,
        photoIds,
    } = draft;
    const answers = listEditableAnswers(draft).map(createAnswerInput);
    const item = { entity: "audit", entityId: id, draftId: id, photoIds };
    return isFixDraft(draft)
        ? { ...item, op: "update", payload: { submissionNumber, answers } }
        : {
              ...item,
              op: "create",
              payload: {
                  visitId,
                  checkInId,
                  templateId,
                  startedAt,
                  submittedAt,
                  answers,
              },
              dependsOn: [checkInId, templateId],
          };
};
