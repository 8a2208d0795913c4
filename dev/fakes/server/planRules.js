import { applySelection, createPlans, updatePlan } from "../../../src/Domain/plans/planOperations";
import { findBatchRefusal } from "../../../src/Domain/plans/planRefusals";
import { createApiError } from "./createApiError";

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

export const PLAN_RULES = {
    "beatPlan/create": { modules, checkItem: ({ item, database }) => checkBatch(database, createPlans(database, item.payload)) },
    "beatPlan/update": { modules, checkItem: checkPlanUpdate },
    "visitSelection/create": { modules, checkItem: ({ item, database }) => checkBatch(database, applySelection(database, item.payload, Date.now())) },
};
