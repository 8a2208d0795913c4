import { groupBy, sortBy } from "../arrays";
import { getVisitStatus } from "../visits/visitStatus";

export const canCancelVisit = (visit, now) =>
    ["planned", "missed"].includes(getVisitStatus(visit, now));

const matchesFilter = (value, expectedValue) =>
    !expectedValue || value === expectedValue;

/**
 * Returns the planned and missed visits that match the optional `filters`: `assigneeId`, `storeId`,
 * `templateFamilyId`, `status`, and the inclusive `fromDate` and `toDate`.
 */
export const findSelectableVisits = (view, filters, now) =>
    view
        .getRecords("visits")
        .filter(
            visit =>
                matchesFilter(visit.assigneeId, filters.assigneeId) &&
                matchesFilter(visit.storeId, filters.storeId) &&
                (!filters.templateFamilyId ||
                    view.getRecord("templates", visit.templateId)?.familyId ===
                        filters.templateFamilyId) &&
                (!filters.fromDate || visit.date >= filters.fromDate) &&
                (!filters.toDate || visit.date <= filters.toDate) &&
                (filters.status
                    ? getVisitStatus(visit, now) === filters.status
                    : canCancelVisit(visit, now)),
        );

/** Orders `visits` by date, then by auditor, then as planned. */
export const sortVisitsBySchedule = (view, visits) =>
    sortBy(
        [...groupBy(visits, visit => visit.beatPlanId).values()],
        ([{ date, assigneeId }]) =>
            `${date} ${view.getRecord("users", assigneeId)?.name}`,
    ).flatMap(planVisits => sortBy(planVisits, visit => visit.order));
