// Each operation returns the batch that results from an outbox payload.
import { addCalendarDays } from "../dates";
import { createPlanBatch, getPlanKey } from "./planBatch";

const getUncancelledVisits = (view, visitIds) =>
    visitIds
        .map(id => view.getRecord("visits", id))
        .filter(visit => visit && !visit.isRemoved);

export const createPlans = (view, { assigneeId, dates, visits }) => {
    const batch = createPlanBatch(view);
    batch.appendVisits(
        dates.flatMap(date =>
            visits.map(visit => ({ ...visit, assigneeId, date })),
        ),
    );
    return batch;
};

export const updatePlan = (view, { plan, visits, removedVisitIds }, now) => {
    const { assigneeId, date } = plan;
    const batch = createPlanBatch(view);
    batch.cancelVisits(getUncancelledVisits(view, removedVisitIds), now);
    batch.reorderVisits(
        plan,
        batch.appendVisits(
            visits.map(visit => ({ ...visit, assigneeId, date })),
        ),
    );
    return batch;
};

export const applySelection = (
    view,
    { action, visitIds, assigneeId, date, dayOffset },
    now,
) => {
    const buildTargetRequest = visit => ({
        assigneeId: assigneeId ?? visit.assigneeId,
        date: dayOffset
            ? addCalendarDays(visit.date, dayOffset)
            : (date ?? visit.date),
        storeId: visit.storeId,
        templateId: visit.templateId,
    });
    const isMoved = visit =>
        getPlanKey(visit) !== getPlanKey(buildTargetRequest(visit));

    const batch = createPlanBatch(view);
    const visits = getUncancelledVisits(view, visitIds);
    if (action === "cancel") {
        batch.cancelVisits(visits, now);
    } else {
        const sourceVisits =
            action === "copy"
                ? visits
                : batch.cancelVisits(visits.filter(isMoved), now);
        batch.appendVisits(sourceVisits.map(buildTargetRequest));
    }
    return batch;
};
