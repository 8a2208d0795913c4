import { AppError } from "../Domain/AppError";
import {
    createAuditDraft,
    createFixDraft,
    getAuditId,
    isDraftObsolete,
} from "../Domain/audits/draft";
import { createSubmissionItem } from "../Domain/audits/submission";
import { isDraftSubmitted } from "../Domain/drafts";
import { getLatestPublishedTemplates } from "../Domain/templates/versions";
import { findPassedCheckIn } from "../Domain/visits/checkIn";
import { createAuditEditorStore } from "../State/auditEditorStore";
import { useSession } from "./session";
import { useLocalQuery, useLocalRecord } from "./useLocalQuery";

// Another upload of the same file cannot succeed.
const UNUSABLE_PHOTO_CODES = ["photo_missing", "invalid_photo"];

const getPhotoErrors = (view, photoIds) =>
    Object.fromEntries(
        photoIds
            .map(id => [id, view.getRecord("photos", id)?.lastError])
            .filter(([, error]) => UNUSABLE_PHOTO_CODES.includes(error?.code)),
    );

export const useAuditDraft = auditId => useLocalRecord("drafts", auditId);

/** Returns a function that creates the visit's draft, unless it exists, and resolves the audit's ID. */
export const useCreateAuditDraft = () => {
    const { drafts, recordView } = useSession();
    return async visit => {
        const auditId = getAuditId(visit.id);
        const view = await recordView.openView([
            "audits",
            "checkIns",
            "drafts",
            "templates",
        ]);
        if (
            view.getRecord("drafts", auditId) ||
            view.getRecord("audits", auditId)
        ) {
            return auditId;
        }
        const checkIn = findPassedCheckIn(view, visit.id);
        if (!checkIn) {
            throw new AppError(
                "check_in_required",
                `Visit ${visit.id} has no passed check-in.`,
            );
        }
        const familyId = view.getRecord(
            "templates",
            visit.templateId,
        )?.familyId;
        const template = getLatestPublishedTemplates(
            view.getRecords("templates"),
        ).find(other => other.familyId === familyId);
        if (!template) {
            throw new AppError(
                "template_not_pulled",
                `Template ${visit.templateId} is not in the local database.`,
            );
        }
        await drafts.createDraft(
            createAuditDraft({
                visit,
                checkIn,
                template,
                startedAt: new Date().toISOString(),
            }),
        );
        return auditId;
    };
};

export const useCreateFixDraft = () => {
    const { drafts } = useSession();
    return audit =>
        drafts.createDraft(createFixDraft(audit, new Date().toISOString()));
};

/** The records around a draft. `data` excludes the answers, so it is unchanged while the user works. */
export const useDraftRecords = auditId =>
    useLocalQuery({
        queryKey: ["drafts", "auditRecords", auditId],
        collections: [
            "drafts",
            "audits",
            "outbox",
            "photos",
            "stores",
            "templates",
        ],
        read: view => {
            const draft = view.getRecord("drafts", auditId);
            const audit = view.getRecord("audits", auditId);
            if (!draft || isDraftSubmitted(view, auditId)) {
                return (draft || audit) && { isSubmitted: true };
            }
            return {
                audit,
                store: view.getRecord("stores", draft.storeId),
                template: view.getRecord("templates", draft.templateId),
                photoErrors: getPhotoErrors(view, draft.photoIds),
                isObsolete: isDraftObsolete(draft, audit),
            };
        },
    });

/** `data` is the draft's editor store. Screens that are open on the same draft share it. */
export const useAuditEditor = auditId => {
    const { drafts } = useSession();
    return useLocalQuery({
        queryKey: ["drafts", "auditEditor", auditId],
        collections: ["drafts"],
        read: view =>
            createAuditEditorStore(view.getRecord("drafts", auditId), draft =>
                drafts.updateDraft(auditId, () => draft),
            ),
        // The editor is the draft's only writer, so no write invalidates it.
        meta: { collections: [] },
        structuralSharing: false,
    });
};

export const useSubmitAuditDraft = () => {
    const { outbox, recordView } = useSession();
    return async draft => {
        const view = await recordView.openView(["checkIns"]);
        // The user may have discarded the draft's check-in, and checked in again.
        const checkIn = findPassedCheckIn(view, draft.visitId);
        await outbox.enqueueItem(
            createSubmissionItem(
                { ...draft, checkInId: checkIn?.id ?? draft.checkInId },
                new Date().toISOString(),
            ),
        );
    };
};
