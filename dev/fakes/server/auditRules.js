import { isManager } from "../../../src/Domain/access";
import { isRejectedAnswer } from "../../../src/Domain/audits/draft";
import { validateAnswer } from "../../../src/Domain/audits/pages";
import { listAnsweredQuestions } from "../../../src/Domain/audits/questions";
import { assertAccepted, requireRecord } from "./apiErrors";

const checkAnswers = (items, answers) => {
    const isValid = ({ question, answer }) =>
        answer && !validateAnswer(question, answer, {});
    assertAccepted(
        items.length === answers.length && items.every(isValid),
        422,
        "invalid_answers",
    );
};

const checkSubmission = ({ item: { payload }, user, database }) => {
    const visit = database.getRecord("visits", payload.visitId);
    const checkIn = database.getRecord("checkIns", payload.checkInId);
    const template = database.getRecord("templates", payload.templateId);
    assertAccepted(visit, 404, "not_found");
    assertAccepted(visit.assigneeId === user.id, 403, "forbidden");
    assertAccepted(
        database
            .getRecords("audits")
            .every(audit => audit.visitId !== visit.id),
        409,
        "visit_already_audited",
    );
    assertAccepted(
        checkIn?.passed && checkIn.visitId === visit.id,
        422,
        "check_in_required",
    );
    const { familyId } = database.getRecord("templates", visit.templateId);
    assertAccepted(
        template?.published && template.familyId === familyId,
        404,
        "not_found",
    );
    checkAnswers(
        listAnsweredQuestions(template, payload.answers),
        payload.answers,
    );
};

const checkResubmission = ({ item: { entityId, payload }, user, database }) => {
    const audit = requireRecord(database, "audits", entityId);
    assertAccepted(audit.auditorId === user.id, 403, "forbidden");
    assertAccepted(!audit.archivedAt, 409, "audit_archived");
    assertAccepted(
        audit.status === "rejected" &&
            audit.submissionNumber === payload.submissionNumber,
        409,
        "invalid_transition",
    );
    const rejectedIds = audit.answers
        .filter(isRejectedAnswer)
        .map(answer => answer.questionId);
    assertAccepted(
        payload.answers.every(answer =>
            rejectedIds.includes(answer.questionId),
        ),
        422,
        "answer_not_rejected",
    );
    const items = listAnsweredQuestions(
        database.getRecord("templates", audit.templateId),
        payload.answers,
    );
    checkAnswers(
        items.filter(({ id }) => rejectedIds.includes(id)),
        payload.answers,
    );
};

const checkArchive = ({ item, user, database }) => {
    assertAccepted(isManager(user), 403, "forbidden");
    requireRecord(database, "audits", item.entityId);
};

export const AUDIT_RULES = {
    "audit/create": { checkItem: checkSubmission },
    "audit/update": { checkItem: checkResubmission },
    "auditArchive/update": { modules: ["audits"], checkItem: checkArchive },
};
