import { MAX_PLAN_VISIT_COUNT } from "../../Config/limits";
import { groupBy, sortBy } from "../arrays";
import { addCalendarDays, parseDate } from "../dates";
import { getVisitKey } from "./planFormValues";
import { derivePlanId, deriveVisitId } from "./planIds";
import { canCancelVisit } from "./visitSelection";

export const getPlanKey = ({ assigneeId, date }) => `${assigneeId}/${date}`;

// The phone's time zone replaces the store's until the server's record arrives.
const getLocalDayBounds = date => ({
    startsAt: parseDate(date).toISOString(),
    endsAt: parseDate(addCalendarDays(date, 1)).toISOString(),
});

/** Returns a function that lists the records of `collection` with the given `assigneeId` and `date`. */
const createPlanLookup = (view, collection) => {
    const groupsByAssigneeId = new Map();
    return ({ assigneeId, date }) => {
        if (!groupsByAssigneeId.has(assigneeId)) {
            const records = view.findRecords(
                collection,
                "assigneeId",
                assigneeId,
            );
            groupsByAssigneeId.set(
                assigneeId,
                groupBy(records, record => record.date),
            );
        }
        return groupsByAssigneeId.get(assigneeId).get(date) ?? [];
    };
};

/** Returns the visits of `change` that are new or have a new `order`. */
const buildChangedVisits = (change, plan, batchId) => {
    const defaults = {
        ...getLocalDayBounds(plan.date),
        batchId,
        beatPlanId: plan.id,
        status: "planned",
    };
    return change.visits.flatMap((visit, order) => {
        if (visit.id) {
            return visit.order === order ? [] : { ...visit, order };
        }
        const newVisit = { ...defaults, ...visit, order };
        return { ...newVisit, id: deriveVisitId(newVisit) };
    });
};

/**
 * Changes plans in memory by the rules of the server's `PlanBatch`. A request is
 * `{ assigneeId, date, storeId, templateId }`.
 */
export const createPlanBatch = view => {
    const findStoredVisits = createPlanLookup(view, "visits");
    const changesByPlanKey = new Map();
    const addedRequests = [];
    const cancelledVisits = [];

    const openChange = ({ assigneeId, date }) => {
        const planKey = getPlanKey({ assigneeId, date });
        if (!changesByPlanKey.has(planKey)) {
            const visits = sortBy(
                findStoredVisits({ assigneeId, date }),
                visit => visit.order,
            );
            const visitsByKey = new Map(
                visits.map(visit => [getVisitKey(view, visit), visit]),
            );
            changesByPlanKey.set(planKey, {
                assigneeId,
                date,
                visits,
                visitsByKey,
            });
        }
        return changesByPlanKey.get(planKey);
    };

    const cancelVisit = visit => {
        const change = openChange(visit);
        change.visits = change.visits.filter(({ id }) => id !== visit.id);
        change.visitsByKey.delete(getVisitKey(view, visit));
        cancelledVisits.push(visit);
    };

    const appendVisit = request => {
        const { visits, visitsByKey } = openChange(request);
        const key = getVisitKey(view, request);
        if (!visitsByKey.has(key)) {
            visitsByKey.set(key, request);
            visits.push(request);
            addedRequests.push(request);
        }
        return visitsByKey.get(key);
    };

    /** A new visit keeps `batchId` until it is acknowledged, so later items can depend on its item. */
    const buildChangeSet = ({ batchId, userId }) => {
        const findStoredPlans = createPlanLookup(view, "beatPlans");
        const records = { beatPlans: [], visits: [] };
        for (const change of changesByPlanKey.values()) {
            const { assigneeId, date } = change;
            const plan = findStoredPlans(change).at(-1) ?? {
                id: derivePlanId(change),
                assigneeId,
                date,
                createdBy: userId,
            };
            records.beatPlans.push(plan);
            records.visits.push(...buildChangedVisits(change, plan, batchId));
        }
        return {
            records,
            removedIds: { visits: cancelledVisits.map(visit => visit.id) },
        };
    };

    return {
        /** Cancels and returns those of `visits` that are neither in progress nor audited. */
        cancelVisits: (visits, now) => {
            const cancellableVisits = visits.filter(visit =>
                canCancelVisit(
                    visit,
                    view.getRecord("users", visit.assigneeId),
                    now,
                ),
            );
            cancellableVisits.forEach(cancelVisit);
            return cancellableVisits;
        },
        /** Returns a visit per request: the plan's visit with the same key, or an appended one. */
        appendVisits: requests => requests.map(appendVisit),
        /** Puts `leadingVisits` first. The plan's other visits follow in their current order. */
        reorderVisits: (plan, leadingVisits) => {
            const change = openChange(plan);
            change.visits = [...new Set([...leadingVisits, ...change.visits])];
        },
        getAddedRequests: () => addedRequests,
        findOversizedPlan: () =>
            [...changesByPlanKey.values()].find(
                ({ visits }) => visits.length > MAX_PLAN_VISIT_COUNT,
            ),
        buildChangeSet,
    };
};
