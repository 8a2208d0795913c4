import { v4 as createUuid } from "uuid";
import { getCalendarDate } from "../../src/Domain/dates";
import { buildStore, buildTemplate, buildUser, buildVisit } from "./factories";

/** Builds a manager's team, in which `auditor` has one visit today per entry of `statuses`. */
export const buildPlanScenario = (statuses = []) => {
    const auditor = buildUser({ name: "Priya Raman" });
    const colleague = buildUser({ name: "Karthik Iyer" });
    const template = buildTemplate();
    const stores = [
        buildStore({ name: "Airport Road", region: "North" }),
        buildStore({ name: "Lake View", region: "South" }),
        buildStore({ name: "Temple Street", region: "North" }),
    ];
    const plan = {
        id: createUuid(),
        assigneeId: auditor.id,
        date: getCalendarDate(Date.now()),
    };
    const visits = statuses.map((status, order) =>
        buildVisit({
            assignee: auditor,
            store: stores[order],
            template,
            beatPlanId: plan.id,
            order,
            status,
        }),
    );
    return {
        user: buildUser({ name: "Meena Das", role: "manager" }),
        otherUsers: [auditor, colleague],
        auditor,
        colleague,
        records: {
            stores,
            templates: [template, buildTemplate({ name: "Food safety" })],
            beatPlans: [plan],
            visits,
        },
    };
};
