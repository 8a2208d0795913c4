import { groupBy, sortByTime } from "../arrays";
import { getVisitStatus } from "../visits/visitStatus";

/** Returns `visits` with their `store`, `template`, `assignee` and `checkIns` (oldest first). */
export const joinVisitRecords = (view, visits) => {
    const checkInsByVisitId = groupBy(
        view.getRecords("checkIns"),
        checkIn => checkIn.visitId,
    );
    return visits.map(visit => ({
        ...visit,
        store: view.getRecord("stores", visit.storeId),
        template: view.getRecord("templates", visit.templateId),
        assignee: view.getRecord("users", visit.assigneeId),
        checkIns: sortByTime(checkInsByVisitId.get(visit.id) ?? [], "at"),
    }));
};

export const hasOnlyFailedCheckIns = ({ checkIns }) =>
    checkIns.length > 0 && checkIns.every(checkIn => !checkIn.passed);

/** Counts `visits`, from `joinVisitRecords`, by their status at `now`. */
export const summariseProgress = (visits, now) => {
    const countStatus = status =>
        visits.filter(visit => getVisitStatus(visit, now) === status).length;
    return {
        visitCount: visits.length,
        assigneeCount: new Set(visits.map(visit => visit.assigneeId)).size,
        auditedCount: countStatus("audited"),
        checkedInCount: countStatus("checked_in"),
        plannedCount: countStatus("planned"),
        missedCount: countStatus("missed"),
        failedCheckInCount: visits.filter(hasOnlyFailedCheckIns).length,
    };
};
