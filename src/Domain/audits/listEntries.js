import { sortBy, sortByTime } from "../arrays";
import {
    formatDraftProgress,
    isDraftObsolete,
    isFixDraft,
    needsFix,
} from "./draft";

/** Returns whether the entry waits for its auditor. */
export const isPendingEntry = ({ audit, syncState }) =>
    !audit || needsFix(audit) || syncState === "failed";

const createStatusFilter =
    (...statuses) =>
    ({ audit }) =>
        statuses.includes(audit?.status) && !audit.archivedAt;

export const ENTRY_FILTERS = {
    pending: { label: "Pending", isMatch: isPendingEntry },
    draft: { label: "Drafts", isMatch: ({ audit }) => !audit },
    rejected: { label: "Rejected", isMatch: createStatusFilter("rejected") },
    submitted: {
        label: "With QC",
        isMatch: createStatusFilter("submitted", "in_review"),
    },
    approved: { label: "Approved", isMatch: createStatusFilter("approved") },
};

const createDraftEntry = draft => ({
    id: `draft/${draft.id}`,
    auditId: draft.id,
    storeId: draft.storeId,
    templateId: draft.templateId,
    time: draft.startedAt,
    progress: formatDraftProgress(draft),
});

const createAuditEntry = (audit, syncState) => ({
    id: audit.id,
    auditId: audit.id,
    storeId: audit.storeId,
    templateId: audit.templateId,
    time: audit.submittedAt,
    audit,
    syncState,
});

/** Merges unsubmitted `drafts` and `audits`: pending entries first, then the newest. A draft's entry has no `audit`. */
export const listAuditEntries = (drafts, audits, getSyncState) => {
    // A current fix draft is reached through its audit.
    const listedDrafts = drafts.filter(
        draft =>
            !isFixDraft(draft) ||
            isDraftObsolete(
                draft,
                audits.find(audit => audit.id === draft.id),
            ),
    );
    const entries = [
        ...listedDrafts.map(createDraftEntry),
        ...audits.map(audit => createAuditEntry(audit, getSyncState(audit.id))),
    ];
    const newestFirst = sortByTime(entries, "time", { descending: true });
    return sortBy(newestFirst, entry => (isPendingEntry(entry) ? 0 : 1));
};
