import { v4 as createUuid } from "uuid";
import {
    fetchLatestNotifications,
    putPushToken,
} from "../../src/Api/notifications";
import { addCalendarDays } from "../../src/Domain/dates";
import {
    BACKEND_NAMES,
    createScenario,
    raiseTicket,
    sendItem,
} from "../support/contractScenario";

describe.each(BACKEND_NAMES)("on %s", backendName => {
    let scenario;
    let clients;

    beforeEach(async () => {
        scenario = await createScenario(backendName);
        ({ clients } = scenario);
    });

    const listNotifications = async client =>
        (await fetchLatestNotifications(client)).items;

    it("alerts the auditor of a beat plan for tomorrow", async () => {
        const { users, store, template, visit } = scenario;
        const planDate = addCalendarDays(visit.date, 1);

        await sendItem(clients.manager, "beatPlan", "create", {
            assigneeId: users.auditor.id,
            dates: [planDate],
            visits: [{ storeId: store.id, templateId: template.id }],
        });

        expect(await listNotifications(clients.auditor)).toMatchObject([
            {
                kind: "assignment",
                refType: "beat_plan",
                planDate,
                readAt: null,
            },
        ]);
    });

    it.each([
        ["manager", 1],
        ["resolver", 1],
        ["auditor", 0],
        ["qc", 0],
    ])(
        "gives the role %s %i alerts for an auditor's new ticket",
        async (role, expectedCount) => {
            await raiseTicket(scenario);

            expect(await listNotifications(clients[role])).toHaveLength(
                expectedCount,
            );
        },
    );

    it("marks a notification as read", async () => {
        await raiseTicket(scenario);
        const [{ id }] = await listNotifications(clients.manager);

        await sendItem(
            clients.manager,
            "notification",
            "update",
            { includesEarlier: false },
            id,
        );

        expect(await listNotifications(clients.manager)).toMatchObject([
            { id, readAt: expect.any(String) },
        ]);
    });

    it("accepts a push token", async () => {
        await expect(
            putPushToken(clients.auditor, createUuid()),
        ).resolves.toBeUndefined();
    });
});
