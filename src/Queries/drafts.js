import { hasModule } from "../Domain/access";
import { listUnsubmittedDrafts } from "../Domain/drafts";
import { useCurrentUser, useSession } from "./session";
import { useLocalQuery } from "./useLocalQuery";

const MODULES_BY_DRAFT_KIND = {
    audit: "audits",
    review: "qc",
    template: "templates",
};

/** The drafts whose module the user has lost, except those that an outbox item submits. */
export const useInaccessibleDrafts = () => {
    const user = useCurrentUser();
    const kinds = Object.keys(MODULES_BY_DRAFT_KIND).filter(
        kind => !hasModule(user, MODULES_BY_DRAFT_KIND[kind]),
    );
    return useLocalQuery({
        queryKey: ["drafts", "inaccessible", kinds],
        collections: ["drafts", "outbox", "stores"],
        read: view =>
            listUnsubmittedDrafts(view)
                .filter(({ kind }) => kinds.includes(kind))
                .map(({ id, kind, storeId }) => ({
                    id,
                    kind,
                    store: view.getRecord("stores", storeId),
                })),
    });
};

export const useDeleteDraft = () => useSession().drafts.deleteDraft;
