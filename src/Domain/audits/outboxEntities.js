import { isRejectedAnswer } from "./draft";
import { calculateScores } from "./scoring";

const PENDING_REVIEW = { qcState: "pending", qcReason: null };
const AWAITING_REVIEW = {
    status: "submitted",
    reviewerId: null,
    reviewedAt: null,
};

const applySubmission = ({ entityId, userId, payload }, view) => {
    const visit = view.getRecord("visits", payload.visitId);
    const template = view.getRecord("templates", payload.templateId);
    if (view.getRecord("audits", entityId) || !visit || !template) {
        return {};
    }
    const isLate = Date.parse(payload.submittedAt) >= Date.parse(visit.endsAt);
    const audit = {
        ...payload,
        ...AWAITING_REVIEW,
        ...calculateScores(template.categories, payload.answers),
        id: entityId,
        storeId: visit.storeId,
        templateVersion: template.version,
        auditorId: userId,
        answers: payload.answers.map(answer => ({
            ...answer,
            ...PENDING_REVIEW,
            history: [],
        })),
        checkIn: view.getRecord("checkIns", payload.checkInId) ?? null,
        previousAudit: null,
        isLate,
        submissionNumber: 1,
        receivedAt: payload.submittedAt,
        archivedAt: null,
        archiveReason: null,
    };
    return {
        records: {
            audits: [audit],
            visits: [{ ...visit, status: isLate ? "missed" : "audited" }],
        },
    };
};

const reviseAnswer = (answer, newAnswers) => {
    const { questionId, value, comment, photoIds, qcReason, history } = answer;
    return {
        ...answer,
        ...newAnswers.find(newAnswer => newAnswer.questionId === questionId),
        ...PENDING_REVIEW,
        history: [...history, { value, comment, photoIds, qcReason }],
    };
};

const applyResubmission = ({ entityId, createdAt, payload }, view) => {
    const audit = view.getRecord("audits", entityId);
    const template = view.getRecord("templates", audit?.templateId);
    if (!template || audit.submissionNumber !== payload.submissionNumber) {
        return {};
    }
    const answers = audit.answers.map(answer =>
        isRejectedAnswer(answer)
            ? reviseAnswer(answer, payload.answers)
            : answer,
    );
    const resubmittedAudit = {
        ...audit,
        ...AWAITING_REVIEW,
        ...calculateScores(template.categories, answers),
        answers,
        submissionNumber: audit.submissionNumber + 1,
        receivedAt: createdAt,
    };
    return { records: { audits: [resubmittedAudit] } };
};

const applyArchive = ({ entityId, createdAt, payload }, view) => {
    const audit = view.getRecord("audits", entityId);
    return audit && !audit.archivedAt
        ? {
              records: {
                  audits: [
                      {
                          ...audit,
                          archivedAt: createdAt,
                          archiveReason: payload.reason,
                      },
                  ],
              },
          }
        : {};
};

export const createAuditItemDescriber = (icon, title) => (item, view) => ({
    icon,
    title,
    subtitle: view.getRecord(
        "stores",
        view.getRecord("audits", item.entityId)?.storeId,
    )?.name,
});

export const AUDIT_OUTBOX_ENTITIES = [
    {
        entity: "audit",
        op: "create",
        collections: ["audits", "visits", "checkIns", "templates", "stores"],
        applyItem: applySubmission,
        describeItem: createAuditItemDescriber(
            "clipboard-check-outline",
            "Audit",
        ),
    },
    {
        entity: "audit",
        op: "update",
        collections: ["audits", "templates", "stores"],
        applyItem: applyResubmission,
        describeItem: createAuditItemDescriber(
            "clipboard-edit-outline",
            "Fixed answers",
        ),
    },
    {
        entity: "auditArchive",
        op: "update",
        collections: ["audits", "stores"],
        applyItem: applyArchive,
        describeItem: createAuditItemDescriber(
            "archive-outline",
            "Archive audit",
        ),
    },
];
