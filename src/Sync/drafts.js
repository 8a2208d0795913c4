import { AppError } from "../Domain/AppError";
import { resolveReferences } from "./references";

const applyDefaults = draft => ({ photoIds: [], references: [], ...draft });

/**
 * Work in progress, which stays on the phone until an outbox item submits it. Each draft has `id`,
 * `kind`, `photoIds`, and `references`: the `{ collection, id }` of the records that it needs.
 */
export const createDrafts = database => {
    const assertEditable = async draftId => {
        const items = await database.getRecords("outbox");
        if (items.some(item => item.draftId === draftId)) {
            throw new AppError(
                "draft_locked",
                `An outbox item submits draft ${draftId}.`,
            );
        }
    };

    return {
        /** Stores `draft`, unless one with its ID exists. */
        createDraft: draft =>
            database.updateRecords(() =>
                database.hasRecord("drafts", draft.id)
                    ? {}
                    : { records: { drafts: [applyDefaults(draft)] } },
            ),

        /** Stores `draft`, replacing one with its ID. */
        upsertDraft: draft =>
            database.updateRecords(async () => {
                await assertEditable(draft.id);
                return { records: { drafts: [applyDefaults(draft)] } };
            }),

        /** Replaces the draft with `getUpdatedDraft(draft)`. */
        updateDraft: (draftId, getUpdatedDraft) =>
            database.updateRecords(async () => {
                await assertEditable(draftId);
                const draft = await database.getRecord("drafts", draftId);
                if (!draft) {
                    throw new AppError(
                        "draft_locked",
                        `Draft ${draftId} no longer exists.`,
                    );
                }
                return { records: { drafts: [getUpdatedDraft(draft)] } };
            }),

        deleteDraft: draftId =>
            database.updateRecords(async () => {
                await assertEditable(draftId);
                return resolveReferences(database, {
                    removedIds: { drafts: [draftId] },
                });
            }),
    };
};
