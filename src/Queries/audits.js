import { fetchAudit, fetchRecentAuditCount } from "../Api/audits";
import { listAuditEntries } from "../Domain/audits/listEntries";
import { findPreviousAudit } from "../Domain/audits/previousAudit";
import { listUnsubmittedDrafts } from "../Domain/drafts";
import { useCurrentUser, useSession } from "./session";
import { useStoreHistory } from "./storeHistory";
import { getSyncState } from "./sync";
import { useLocalQuery } from "./useLocalQuery";
import { useRecordQuery, useSnapshotQuery } from "./useServerQuery";

export const useAudit = auditId =>
    useRecordQuery({
        collection: "audits",
        id: auditId,
        fetchRecord: fetchAudit,
    });

/** The user's drafts and audits, as `listAuditEntries` with their `store` and `templateName`. */
export const useOwnAuditEntries = () => {
    const user = useCurrentUser();
    return useLocalQuery({
        queryKey: ["audits", "ownEntries"],
        collections: [
            "audits",
            "drafts",
            "outbox",
            "photos",
            "stores",
            "templates",
        ],
        read: view => {
            const drafts = listUnsubmittedDrafts(view).filter(
                draft => draft.kind === "audit",
            );
            const audits = view
                .getRecords("audits")
                .filter(audit => audit.auditorId === user.id);
            return listAuditEntries(drafts, audits, auditId =>
                getSyncState(view, auditId),
            ).map(entry => ({
                ...entry,
                store: view.getRecord("stores", entry.storeId),
                templateName: view.getRecord("templates", entry.templateId)
                    ?.name,
            }));
        },
    });
};

/** Returns the summary of the audit before `audit`, which may be a draft, if the phone knows one. */
export const usePreviousAudit = audit => {
    const { data: history } = useStoreHistory(audit.storeId);
    const { data: localRecords } = useLocalQuery({
        queryKey: ["audits", "byStore", audit.storeId],
        collections: ["audits", "templates"],
        read: view => ({
            audits: view
                .getRecords("audits")
                .filter(other => other.storeId === audit.storeId),
            familyIds: Object.fromEntries(
                view
                    .getRecords("templates")
                    .map(({ id, familyId }) => [id, familyId]),
            ),
        }),
    });
    return (
        localRecords &&
        findPreviousAudit(
            audit,
            [...(history?.audits ?? []), ...localRecords.audits],
            templateId => localRecords.familyIds[templateId],
        )
    );
};

export const useRecentAuditCount = () =>
    useSnapshotQuery({
        snapshotId: "recentAuditCount",
        fetchData: fetchRecentAuditCount,
    });

export const useArchiveAudit = () => {
    const { outbox } = useSession();
    return ({ auditId, reason, replacedItemId }) =>
        outbox.enqueueItem({
            entity: "auditArchive",
            op: "update",
            entityId: auditId,
            payload: { reason },
            replacedItemId,
        });
};
