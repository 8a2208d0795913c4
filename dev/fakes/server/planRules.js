import { groupBy, sortBy } from "../../../src/Domain/arrays";
import { formatShortDate } from "../../../src/Domain/dates";
import { applySelection, createPlans, updatePlan } from "../../../src/Domain/plans/planOperations";
import { findBatchRefusal } from "../../../src/Domain/plans/planRefusals";
import { createApiError } from "./createApiError";
import { createNotifications } from "./notifications";

const modules = ["beat_plans"];

const checkBatch = (database, batch) => {
    const refusal = findBatchRefusal(database, batch);
    if (refusal) {
        throw createApiError(refusal.code === "not_found" ? 404 : 422, refusal.code);
    }
};

const checkPlanUpdate = ({ item, database }) => {
    const plan = database.getRecord("beatPlans", item.entityId);
    if (!plan) {
        throw createApiError(404, "not_found");
    }
    checkBatch(database, updatePlan(database, { ...item.payload, plan }, Date.now()));
};

const alertAssignees = (title, { user, database }) => {
    const changedPlans = database.listRows(database.getRevision() - 1).filter(row => row.collection === "beatPlans").map(row => row.record);
    for (const [assigneeId, [plan]] of groupBy(sortBy(changedPlans, ({ date }) => date), ({ assigneeId: id }) => id)) {
        createNotifications(database, { actorId: user.id, recipientIds: [assigneeId], kind: "assignment", refType: "beat_plan", refId: plan.id, title, body: formatShortDate(plan.date) });
    }
};

export const PLAN_RULES = {
    "beatPlan/create": { modules, checkItem: ({ item, database }) => checkBatch(database, createPlans(database, item.payload)), completeItem: context => alertAssignees("New beat plan", context) },
    "beatPlan/update": { modules, checkItem: checkPlanUpdate, completeItem: context => alertAssignees("Beat plan changed", context) },
    "visitSelection/create": { modules, checkItem: ({ item, database }) => checkBatch(database, applySelection(database, item.payload, Date.now())), completeItem: context => alertAssignees("Beat plan changed", context) },
};
