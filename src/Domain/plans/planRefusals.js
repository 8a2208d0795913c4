import { MAX_PLAN_VISIT_COUNT } from "../../Config/limits";
import { isActiveWithModule } from "../access";
import { formatShortDate } from "../dates";

export const canTakeVisits = (view, user) =>
    isActiveWithModule(view, user, "visits");

const findRequestRefusal = (view, request) => {
    const assignee = view.getRecord("users", request.assigneeId);
    const store = view.getRecord("stores", request.storeId);
    const template = view.getRecord("templates", request.templateId);
    if (!assignee || !store || !template) {
        return {
            code: "not_found",
            message:
                "An auditor, store or questionnaire here no longer exists.",
        };
    }
    if (!canTakeVisits(view, assignee)) {
        return {
            code: "assignee_cannot_visit",
            message: `${assignee.name} can't be given visits any more.`,
        };
    }
    if (!store.active) {
        return {
            code: "planned_store_inactive",
            message: `${store.name} is deactivated, so it can't be planned.`,
        };
    }
    return template.archivedAt
        ? {
              code: "planned_template_unavailable",
              message: `${template.name} is archived, so it can't be planned.`,
          }
        : undefined;
};

/** Returns the `{ code, message }` with which the server would refuse `batch`, if it would. */
export const findBatchRefusal = (view, batch) => {
    const oversizedPlan = batch.findOversizedPlan();
    if (oversizedPlan) {
        return {
            code: "plan_visit_limit",
            message: `A plan holds at most ${MAX_PLAN_VISIT_COUNT} visits, and ${formatShortDate(oversizedPlan.date)} would have ${oversizedPlan.visits.length}.`,
        };
    }
    return batch
        .getAddedRequests()
        .map(request => findRequestRefusal(view, request))
        .find(Boolean);
};
