import { formatShortDate } from "../dates";
import { formatCount, joinDetails } from "../text";
import { applySelection, createPlans, updatePlan } from "./planOperations";

const COLLECTIONS = ["beatPlans", "visits", "templates", "users"];
const ICON = "calendar-edit-outline";
const ACTION_VERBS = { cancel: "Cancel", reassign: "Reassign", copy: "Copy" };

const formatPlanTitle = (view, assigneeId) => {
    const assignee = view.getRecord("users", assigneeId);
    return assignee ? `Plan for ${assignee.name}` : "Beat plan";
};

// A refused item changes nothing, so that its correction starts from the visits that really exist.
const applyPlanUpdate = (
    { id, entityId, payload, userId, createdAt, state },
    view,
) => {
    const plan = view.getRecord("beatPlans", entityId);
    return plan && state !== "failed"
        ? updatePlan(
              view,
              { ...payload, plan },
              Date.parse(createdAt),
          ).buildChangeSet({ batchId: id, userId })
        : {};
};

/** The `entityId` of a create names its batch of plans and visits, not one record. */
const createBatchApplier =
    runOperation =>
    ({ entityId, payload, userId, createdAt, state }, view) =>
        state === "failed"
            ? {}
            : runOperation(view, payload, Date.parse(createdAt)).buildChangeSet(
                  { batchId: entityId, userId },
              );

export const PLAN_OUTBOX_ENTITIES = [
    {
        entity: "beatPlan",
        op: "create",
        collections: COLLECTIONS,
        applyItem: createBatchApplier(createPlans),
        describeItem: ({ payload: { assigneeId, dates, visits } }, view) => ({
            icon: ICON,
            title: formatPlanTitle(view, assigneeId),
            subtitle: joinDetails(
                dates.length > 1
                    ? `${dates.length} days from ${formatShortDate(dates[0])}`
                    : formatShortDate(dates[0]),
                formatCount(visits.length * dates.length, "visit"),
            ),
        }),
    },
    {
        entity: "beatPlan",
        op: "update",
        collections: COLLECTIONS,
        applyItem: applyPlanUpdate,
        describeItem: ({ entityId, payload: { visits } }, view) => {
            const plan = view.getRecord("beatPlans", entityId);
            return {
                icon: ICON,
                title: formatPlanTitle(view, plan?.assigneeId),
                subtitle: joinDetails(
                    plan && formatShortDate(plan.date),
                    visits.length > 0 ? "Edited" : "Deleted",
                ),
            };
        },
    },
    {
        entity: "visitSelection",
        op: "create",
        collections: COLLECTIONS,
        applyItem: createBatchApplier(applySelection),
        describeItem: (
            { payload: { action, visitIds, assigneeId, date } },
            view,
        ) => ({
            icon: ICON,
            title: `${ACTION_VERBS[action]} ${formatCount(visitIds.length, "visit")}`,
            subtitle: joinDetails(
                view.getRecord("users", assigneeId)?.name,
                date && formatShortDate(date),
            ),
        }),
    },
];
