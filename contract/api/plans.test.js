import { addCalendarDays } from "../../src/Domain/dates";
import {
    BACKEND_NAMES,
    createScenario,
    sendItem,
} from "../support/contractScenario";

const FIRST_DATE = "2091-01-08";

describe.each(BACKEND_NAMES)("on %s", backendName => {
    /** Plans one visit on the first and one on the last of `dayCount` days. */
    const sendRepeatedPlan = async dayCount => {
        const { clients, visit } = await createScenario(backendName);
        const { assigneeId, storeId, templateId } = visit;
        return sendItem(clients.manager, "beatPlan", "create", {
            assigneeId,
            dates: [FIRST_DATE, addCalendarDays(FIRST_DATE, dayCount - 1)],
            visits: [{ storeId, templateId }],
        });
    };

    it("accepts a plan that spans 12 weeks", async () => {
        const { records } = await sendRepeatedPlan(84);

        expect(records.visits).toHaveLength(2);
    });

    it("refuses a plan that spans over 12 weeks", async () => {
        await expect(sendRepeatedPlan(85)).rejects.toMatchObject({
            status: 422,
            code: "plan_repeat_limit",
        });
    });
});
