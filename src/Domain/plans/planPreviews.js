// A preview is `{ isValid, message, addedCount? }`: what saving would do, or why it cannot.
import { formatShortDate } from "../dates";
import { formatCount, formatNumber, joinDetails } from "../text";
import { getVisitStatus } from "../visits/visitStatus";
import { applySelection, createPlans } from "./planOperations";
import { findBatchRefusal } from "./planRefusals";

const createInvalidPreview = message => ({ isValid: false, message });

const previewBatch = (view, batch, requestedCount) => {
    const refusal = findBatchRefusal(view, batch);
    if (refusal) {
        return createInvalidPreview(refusal.message);
    }
    const requests = batch.getAddedRequests();
    if (requests.length === 0) {
        return createInvalidPreview("These visits are already planned there.");
    }
    const dates = [...new Set(requests.map(request => request.date))].sort();
    const period =
        dates.length > 1
            ? `${dates.length} days, ${formatShortDate(dates[0])} to ${formatShortDate(dates.at(-1))}`
            : formatShortDate(dates[0]);
    const duplicateCount = requestedCount - requests.length;
    return {
        isValid: true,
        addedCount: requests.length,
        message: joinDetails(
            `${formatCount(requests.length, "visit")} on ${period}`,
            duplicateCount > 0 &&
                `${formatNumber(duplicateCount)} already planned`,
        ),
    };
};

export const previewNewPlan = (view, payload, today) => {
    const { assigneeId, dates, visits } = payload;
    if (!assigneeId) {
        return createInvalidPreview("Choose an auditor.");
    }
    if (dates.length === 0) {
        return createInvalidPreview("Choose at least one day to repeat on.");
    }
    if (dates[0] < today) {
        return createInvalidPreview("Choose today or a later date.");
    }
    if (visits.length === 0) {
        return createInvalidPreview("Add at least one store.");
    }
    return previewBatch(
        view,
        createPlans(view, payload),
        dates.length * visits.length,
    );
};

/** Previews the reassign or copy `change` of `visits`. */
export const previewSelection = (view, visits, change, now) => {
    const hasNewDate = Boolean(change.date ?? change.dayOffset);
    if (
        !hasNewDate &&
        visits.some(visit => getVisitStatus(visit, now) === "missed")
    ) {
        return createInvalidPreview("Missed visits need a new date.");
    }
    if (!hasNewDate && !change.assigneeId) {
        return createInvalidPreview("Choose another auditor or date.");
    }
    return previewBatch(
        view,
        applySelection(
            view,
            { ...change, visitIds: visits.map(visit => visit.id) },
            now,
        ),
        visits.length,
    );
};
