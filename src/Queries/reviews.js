import { findSubmissionItem } from "../Domain/drafts";
import { isConflicted } from "../Domain/outboxOrder";
import {
    createFinishItem,
    createReviewDraft,
    createStartItem,
    getReviewDraftId,
} from "../Domain/review/draft";
import { listEvidenceFlags } from "../Domain/review/evidenceFlags";
import { canReviewAudit, isSubmissionOpen } from "../Domain/review/rules";
import { createReviewEditorStore } from "../State/reviewEditorStore";
import { createSerialQueue } from "../Storage/createSerialQueue";
import { useCurrentUser, useSession } from "./session";
import { useLocalQuery } from "./useLocalQuery";

const ENTRY_COLLECTIONS = [
    "audits",
    "auditEvidence",
    "stores",
    "templates",
    "users",
];

const readEntry = (view, audit, user) => ({
    id: audit.id,
    audit,
    store: view.getRecord("stores", audit.storeId),
    template: view.getRecord("templates", audit.templateId),
    auditor: view.getRecord("users", audit.auditorId),
    otherReviewer:
        audit.reviewerId === user.id
            ? undefined
            : view.getRecord("users", audit.reviewerId),
    flags: listEvidenceFlags(
        audit,
        view.getRecord("auditEvidence", audit.id)?.flags ?? [],
        storeId => view.getRecord("stores", storeId),
    ),
});

const listReviewableAudits = (view, user) =>
    view.getRecords("audits").filter(audit => canReviewAudit(user, audit));

const getDraftState = (view, draft) => {
    const finishItem = findSubmissionItem(view, draft.id);
    if (finishItem) {
        return isConflicted(finishItem) ? "superseded" : "closed";
    }
    return isSubmissionOpen(
        view.getRecord("audits", draft.auditId),
        draft.submissionNumber,
    )
        ? "open"
        : "superseded";
};

/** The audits that the user may review, unordered, each with its related records and its flags. */
export const useReviewQueue = () => {
    const user = useCurrentUser();
    return useLocalQuery({
        queryKey: ["audits", "reviewQueue"],
        collections: ENTRY_COLLECTIONS,
        read: view =>
            listReviewableAudits(view, user).map(audit =>
                readEntry(view, audit, user),
            ),
    });
};

export const useReviewQueueCount = () => {
    const user = useCurrentUser();
    return useLocalQuery({
        queryKey: ["audits", "reviewQueueCount"],
        collections: ["audits"],
        read: view => listReviewableAudits(view, user).length,
    });
};

/** The user's review drafts whose audit someone else has finished or archived. */
export const useSupersededReviews = () =>
    useLocalQuery({
        queryKey: ["drafts", "supersededReviews"],
        collections: ["drafts", "outbox", "audits", "stores"],
        read: view =>
            view
                .getRecords("drafts")
                .filter(
                    draft =>
                        draft.kind === "review" &&
                        getDraftState(view, draft) === "superseded",
                )
                .map(({ auditId, storeId }) => ({
                    auditId,
                    store: view.getRecord("stores", storeId),
                })),
    });

/**
 * `data.state` is "open" (with the queue's `entry`), "superseded" (with the `draft`) or "closed". An
 * open review's `data` excludes the decisions, so it is unchanged while the user works.
 */
export const useReviewState = auditId => {
    const user = useCurrentUser();
    return useLocalQuery({
        queryKey: ["drafts", "reviewState", auditId],
        collections: [...ENTRY_COLLECTIONS, "drafts", "outbox"],
        read: view => {
            const draft = view.getRecord("drafts", getReviewDraftId(auditId));
            const draftState = draft ? getDraftState(view, draft) : "open";
            if (draftState !== "open") {
                return { state: draftState, draft };
            }
            const audit = view.getRecord("audits", auditId);
            const template = view.getRecord("templates", audit?.templateId);
            return template && !audit.isRemoved && canReviewAudit(user, audit)
                ? { state: "open", entry: readEntry(view, audit, user) }
                : { state: "closed" };
        },
        // The first decision replaces the audit. Its equal answers and flags keep their identity, so no other card renders.
        structuralSharing: true,
    });
};

/** The first decision creates the draft, so that opening a review stores nothing. */
const writeReviewDraft = async ({ drafts, outbox, recordView }, draft) => {
    await drafts.upsertDraft(draft);
    const view = await recordView.openView(["audits"]);
    if (view.getRecord("audits", draft.auditId)?.status === "submitted") {
        await outbox.enqueueItem(createStartItem(draft));
    }
};

/** `data` is the editor store of the review of `audit`. */
export const useReviewEditor = audit => {
    const session = useSession();
    return useLocalQuery({
        queryKey: ["drafts", "reviewEditor", audit.id, audit.submissionNumber],
        collections: ["drafts"],
        read: view => {
            const enqueueWrite = createSerialQueue();
            return createReviewEditorStore(
                view.getRecord("drafts", getReviewDraftId(audit.id)) ??
                    createReviewDraft(audit),
                draft => enqueueWrite(() => writeReviewDraft(session, draft)),
            );
        },
        // The editor is the draft's only writer, so no write invalidates it.
        meta: { collections: [] },
        structuralSharing: false,
    });
};

export const useFinishReview = () => {
    const { outbox } = useSession();
    return draft => outbox.enqueueItem(createFinishItem(draft));
};

/** Returns a function that deletes a superseded draft, and its refused Finish if there is one. */
export const useDismissReview = () => {
    const { drafts, outbox, recordView } = useSession();
    return async draft => {
        const finishItem = findSubmissionItem(
            await recordView.openView(["outbox"]),
            draft.id,
        );
        if (finishItem) {
            await outbox.discardItem(finishItem.id);
        }
        await drafts.deleteDraft(draft.id);
    };
};
