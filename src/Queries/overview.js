import { fetchOverview } from "../Api/overview";
import { sortByTime } from "../Domain/arrays";
import { isAwaitingReview } from "../Domain/review/rules";
import { useLocalQuery } from "./useLocalQuery";
import { useSnapshotQuery } from "./useServerQuery";

const omitAudits = (overview, auditIds) => {
    const audits = overview.oldestRejectedAudits.filter(
        ({ id }) => !auditIds.includes(id),
    );
    const omittedCount = overview.oldestRejectedAudits.length - audits.length;
    return {
        ...overview,
        oldestRejectedAudits: audits,
        rejectedAuditCount: overview.rejectedAuditCount - omittedCount,
    };
};

/** The last `GET /overview`, without the audits whose archiving is queued. */
export const useOverview = () => {
    const query = useSnapshotQuery({
        snapshotId: "overview",
        fetchData: fetchOverview,
        staleTime: 0,
    });
    const { data: archivedIds = [] } = useLocalQuery({
        queryKey: ["outbox", "archivedAuditIds", query.fetchedAt],
        collections: ["outbox"],
        read: view =>
            view
                .getRecords("outbox")
                .filter(
                    item =>
                        item.entity === "auditArchive" &&
                        item.state !== "failed",
                )
                .map(item => item.entityId),
        // An acknowledged item leaves the outbox before the next snapshot arrives, so IDs accumulate until then.
        structuralSharing: (earlierIds = [], ids) => [
            ...new Set([...earlierIds, ...ids]),
        ],
    });
    return {
        ...query,
        data: query.data && omitAudits(query.data, archivedIds),
    };
};

/** The audits that await QC, oldest first. */
export const useReviewBacklog = () =>
    useLocalQuery({
        queryKey: ["audits", "reviewBacklog"],
        collections: ["audits"],
        read: view =>
            sortByTime(
                view.getRecords("audits").filter(isAwaitingReview),
                "receivedAt",
            ),
    });
