import { groupBy, indexBy, sortBy } from "../arrays";
import { getVisitStatus, isVisitToday } from "./visitStatus";

export const VISIT_DETAIL_COLLECTIONS = [
    "visits",
    "stores",
    "templates",
    "checkIns",
    "audits",
    "drafts",
];

/**
 * Returns the visits of `userId`, each date's in planned order. Each also has its `store`,
 * `templateName`, `stopNumber` (from 1), `checkIn` (the passed one, or else the latest attempt),
 * `auditId` (once submitted) and `hasDraft`.
 */
export const readVisitDetails = (view, userId) => {
    const checkInsByVisitId = indexBy(
        sortBy(view.getRecords("checkIns"), checkIn =>
            checkIn.passed ? Infinity : Date.parse(checkIn.at),
        ),
        "visitId",
    );
    const auditsByVisitId = indexBy(view.getRecords("audits"), "visitId");
    const draftsByVisitId = indexBy(
        view.getRecords("drafts").filter(draft => draft.kind === "audit"),
        "visitId",
    );
    // A pull in progress can deliver a visit before a store that changed during that pull.
    const visits = view
        .getRecords("visits")
        .filter(
            visit =>
                visit.assigneeId === userId &&
                view.getRecord("stores", visit.storeId),
        );

    const addDetails = (visit, index) => ({
        ...visit,
        store: view.getRecord("stores", visit.storeId),
        templateName: view.getRecord("templates", visit.templateId)?.name,
        stopNumber: index + 1,
        checkIn: checkInsByVisitId.get(visit.id),
        auditId: auditsByVisitId.get(visit.id)?.id,
        hasDraft: draftsByVisitId.has(visit.id),
    });
    const visitsByDate = groupBy(
        sortBy(visits, visit => visit.order),
        visit => visit.date,
    );
    return [...visitsByDate.values()].flatMap(dateVisits =>
        dateVisits.map(addDetails),
    );
};

/** Returns "viewAudit", "continueAudit", "startAudit", "checkIn", or null outside the visit's date. */
export const getNextStep = (visit, now) => {
    if (visit.auditId) {
        return "viewAudit";
    }
    if (visit.hasDraft) {
        return "continueAudit";
    }
    if (!isVisitToday(visit, now)) {
        return null;
    }
    return visit.checkIn?.passed ? "startAudit" : "checkIn";
};

export const isVisitUnfinished = (visit, now) =>
    ["planned", "checked_in"].includes(getVisitStatus(visit, now));

/** Returns the visit in progress among `visits`, or else the first planned one. */
export const findNextVisit = (visits, now) =>
    visits.find(visit => getVisitStatus(visit, now) === "checked_in") ??
    visits.find(visit => isVisitUnfinished(visit, now));

/** Returns the visit `visitId`, or without `visitId` today's visit to `storeId`. */
export const findStoreVisit = (visits, { storeId, visitId }, now) => {
    if (visitId) {
        return visits.find(visit => visit.id === visitId);
    }
    const todayVisits = visits.filter(
        visit => visit.storeId === storeId && isVisitToday(visit, now),
    );
    return findNextVisit(todayVisits, now) ?? todayVisits[0];
};
