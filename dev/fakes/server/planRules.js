import { MAX_REPEAT_WEEK_COUNT } from "../../../src/Config/limits";
import { groupBy, sortBy } from "../../../src/Domain/arrays";
import { formatShortDate } from "../../../src/Domain/dates";
import {
    applySelection,
    createPlans,
    updatePlan,
} from "../../../src/Domain/plans/planOperations";
import { findBatchRefusal } from "../../../src/Domain/plans/planRefusals";
import { inferSchedule } from "../../../src/Domain/plans/planSchedule";
import { assertAccepted, createApiError } from "./apiErrors";
import { createNotifications } from "./createNotifications";
import { checkEditConflict, markRecordEdited } from "./editConflicts";

const checkBatch = (database, batch) => {
    const refusal = findBatchRefusal(database, batch);
    if (refusal) {
        throw createApiError(
            refusal.code === "not_found" ? 404 : 422,
            refusal.code,
        );
    }
};

const checkCreate = ({ item, database }) => {
    const { weekCount } = inferSchedule([...item.payload.dates].sort());
    assertAccepted(
        weekCount <= MAX_REPEAT_WEEK_COUNT,
        422,
        "plan_repeat_limit",
    );
    checkBatch(database, createPlans(database, item.payload));
};

const checkUpdate = ({ item, user, database }) => {
    checkEditConflict({ item, user, database }, "beatPlans");
    const plan = database.getRecord("beatPlans", item.entityId);
    checkBatch(
        database,
        updatePlan(database, { ...item.payload, plan }, Date.now()),
    );
};

const checkSelection = ({ item, database }) =>
    checkBatch(database, applySelection(database, item.payload, Date.now()));

const completeBatch = ({ user, database }, notificationTitle) => {
    const changedRows = database.listRows(database.getRevision() - 1);
    const plans = sortBy(
        changedRows
            .filter(row => row.collection === "beatPlans")
            .map(row => row.record),
        plan => plan.date,
    );
    plans.forEach(plan =>
        markRecordEdited(
            { item: { entityId: plan.id }, user, database },
            "beatPlans",
        ),
    );
    for (const [assigneeId, [firstPlan]] of groupBy(
        plans,
        plan => plan.assigneeId,
    )) {
        createNotifications(database, {
            actorId: user.id,
            recipientIds: [assigneeId],
            kind: "assignment",
            refType: "beat_plan",
            refId: firstPlan.id,
            title: notificationTitle,
            body: formatShortDate(firstPlan.date),
        });
    }
};

const createRule = (checkItem, notificationTitle) => ({
    modules: ["beat_plans"],
    checkItem,
    completeItem: context => completeBatch(context, notificationTitle),
});

export const PLAN_RULES = {
    "beatPlan/create": createRule(checkCreate, "New beat plan"),
    "beatPlan/update": createRule(checkUpdate, "Beat plan changed"),
    "visitSelection/create": createRule(checkSelection, "Beat plan changed"),
};
