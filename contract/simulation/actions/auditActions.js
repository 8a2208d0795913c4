import { v4 as createUuid } from "uuid";
import {
    createAuditDraft,
    createFixDraft,
    getAuditId,
    listEditableAnswers,
    needsFix,
    updateDraftAnswer,
} from "../../../src/Domain/audits/draft";
import { createSubmissionItem } from "../../../src/Domain/audits/submission";
import { isDraftSubmitted } from "../../../src/Domain/drafts";
import {
    createFinishItem,
    createReviewDraft,
    createStartItem,
    getReviewDraftId,
} from "../../../src/Domain/review/draft";
import { canReviewAudit } from "../../../src/Domain/review/rules";
import {
    createCheckInPayload,
    findPassedCheckIn,
} from "../../../src/Domain/visits/checkIn";

const listOwnVisits = ({ listRecords, user }, status) =>
    listRecords("visits").filter(
        visit => visit.assigneeId === user.id && visit.status === status,
    );

const checkInAtStore = ({ view, enqueueItem, pickVariant }, visit) => {
    const store = view.getRecord("stores", visit.storeId);
    const position = {
        ...store,
        accuracyM: pickVariant([5, 10, 20, 40, 300]),
        isMocked: false,
    };
    return enqueueItem({
        entity: "checkIn",
        op: "create",
        entityId: createUuid(),
        payload: createCheckInPayload({
            visit,
            store,
            position,
            now: Date.now(),
        }),
        references: [{ collection: "visits", id: visit.id }],
    });
};

/** Answers the draft's remaining questions one write at a time, and submits it. */
const completeDraft = async (context, { id }) => {
    const { session, ledger } = context;
    const readDraft = () => session.database.getRecord("drafts", id);
    const answers = listEditableAnswers(await readDraft());
    for (const { questionId } of answers.filter(answer => !answer.isEdited)) {
        const payload = {
            questionId,
            value: context.pickVariant(["yes", "no", "na"]),
            comment: context.createUniqueText(),
            photoIds: await context.addPhotos({ collection: "audits", id }),
        };
        await ledger.recordSave(
            {
                entity: "draftAnswer",
                entityId: id,
                payload,
                photoIds: payload.photoIds,
            },
            () =>
                session.drafts.updateDraft(id, draft =>
                    updateDraftAnswer(draft, questionId, () => payload),
                ),
        );
    }
    await context.enqueueItem(
        createSubmissionItem(await readDraft(), new Date().toISOString()),
    );
};

const runDraft = async (context, draft) => {
    await context.session.drafts.createDraft(draft);
    await completeDraft(context, draft);
};

// Two approvals of one submission are equal inputs, which the ledger could not tell apart.
const canStartReview = ({ ledger, view }, audit) =>
    view.getRecord("drafts", getReviewDraftId(audit.id))
        ? !isDraftSubmitted(view, getReviewDraftId(audit.id))
        : !ledger
              .listEntries()
              .some(
                  ({ input }) =>
                      input.entity === "reviewFinish" &&
                      input.entityId === audit.id &&
                      input.payload.submissionNumber === audit.submissionNumber,
              );

const reviewAudit = async (context, audit) => {
    const { drafts, database } = context.session;
    const draft = createReviewDraft(audit);
    const rejectedIndex = context.pickVariant([0, 1, 0, null]);
    const decisions = draft.decisions.map(({ questionId }, index) =>
        index === rejectedIndex
            ? {
                  questionId,
                  qcState: "rejected",
                  qcReason: context.createUniqueText(),
              }
            : { questionId, qcState: "approved", qcReason: null },
    );
    await drafts.createDraft({ ...draft, decisions });
    await context.session.outbox.enqueueItem(createStartItem(draft));
    await context.enqueueItem(
        createFinishItem(await database.getRecord("drafts", draft.id)),
    );
};

export const AUDIT_ACTIONS = [
    {
        name: "checkIn",
        weight: 4,
        listTargets: context => listOwnVisits(context, "planned"),
        runAction: checkInAtStore,
    },
    {
        name: "runAudit",
        weight: 12,
        listTargets: context =>
            listOwnVisits(context, "checked_in").filter(
                visit =>
                    findPassedCheckIn(context.view, visit.id) &&
                    !context.view.getRecord("drafts", getAuditId(visit.id)),
            ),
        runAction: (context, visit) =>
            runDraft(
                context,
                createAuditDraft({
                    visit,
                    checkIn: findPassedCheckIn(context.view, visit.id),
                    template: context.view.getRecord(
                        "templates",
                        visit.templateId,
                    ),
                    startedAt: new Date().toISOString(),
                }),
            ),
    },
    {
        name: "resumeDraft",
        weight: 6,
        listTargets: ({ listRecords, view }) =>
            listRecords("drafts").filter(
                draft =>
                    draft.kind === "audit" && !isDraftSubmitted(view, draft.id),
            ),
        runAction: completeDraft,
    },
    {
        name: "reviewAudit",
        weight: 10,
        listTargets: context =>
            context
                .listRecords("audits")
                .filter(
                    audit =>
                        canReviewAudit(context.user, audit) &&
                        canStartReview(context, audit),
                ),
        runAction: reviewAudit,
    },
    {
        name: "fixAudit",
        weight: 30,
        listTargets: ({ listRecords, user, view }) =>
            listRecords("audits").filter(
                audit =>
                    audit.auditorId === user.id &&
                    needsFix(audit) &&
                    !view.getRecord("drafts", audit.id),
            ),
        runAction: (context, audit) =>
            runDraft(context, createFixDraft(audit, new Date().toISOString())),
    },
];
