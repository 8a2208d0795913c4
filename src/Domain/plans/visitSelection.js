import { MAX_SELECTED_VISIT_COUNT } from "../../Config/limits";
import { groupBy, sortBy } from "../arrays";
import { formatNumber } from "../text";
import { getVisitStatus } from "../visits/visitStatus";

// A deactivated `assignee` cannot finish a checked-in visit, so it counts as planned.
const getSelectionStatus = (visit, assignee, now) => {
    const status = getVisitStatus(visit, now);
    return status === "checked_in" && assignee?.active === false
        ? "planned"
        : status;
};

export const canCancelVisit = (visit, assignee, now) =>
    ["planned", "missed"].includes(getSelectionStatus(visit, assignee, now));

const matchesStatus = (view, visit, expectedStatus, now) => {
    const assignee = view.getRecord("users", visit.assigneeId);
    return expectedStatus
        ? getSelectionStatus(visit, assignee, now) === expectedStatus
        : canCancelVisit(visit, assignee, now);
};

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
                matchesStatus(view, visit, filters.status, now),
        );

/** Orders `visits` by date, then by auditor, then as planned. */
export const sortVisitsBySchedule = (view, visits) =>
    sortBy(
        [...groupBy(visits, visit => visit.beatPlanId).values()],
        ([{ date, assigneeId }]) =>
            `${date} ${view.getRecord("users", assigneeId)?.name}`,
    ).flatMap(planVisits => sortBy(planVisits, visit => visit.order));

export const validateVisitCount = visitCount => {
    if (visitCount === 0) {
        return "Select at least one visit.";
    }
    return visitCount > MAX_SELECTED_VISIT_COUNT
        ? `Select at most ${formatNumber(MAX_SELECTED_VISIT_COUNT)} visits at a time.`
        : undefined;
};
