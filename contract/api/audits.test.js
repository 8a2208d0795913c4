import { v4 as createUuid } from "uuid";
import { fetchAuditHistory } from "../../src/Api/auditHistory";
import { fetchAudit } from "../../src/Api/audits";
import { fetchStoreHistories } from "../../src/Api/storeHistory";
import { postOutboxItem } from "../../src/Api/sync";
import {
    BACKEND_NAMES,
    buildCheckInItem,
    createScenario,
    prepareAuditItem,
    raiseTicket,
    sendItem,
    submitAudit,
} from "../support/contractScenario";
import { pullRecords } from "../support/pullRecords";

describe.each(BACKEND_NAMES)("on %s", backendName => {
    let scenario;
    let clients;

    beforeEach(async () => {
        scenario = await createScenario(backendName);
        ({ clients } = scenario);
    });

    it("marks the visit checked in after a check-in at the store", async () => {
        const { records } = await postOutboxItem(
            clients.auditor,
            buildCheckInItem(scenario),
        );

        expect(records).toMatchObject({
            checkIns: [{ passed: true, distanceM: 0 }],
            visits: [{ status: "checked_in" }],
        });
    });

    it("stores a check-in 400 m away as failed", async () => {
        const { records } = await postOutboxItem(
            clients.auditor,
            buildCheckInItem(scenario, { lat: scenario.store.lat + 0.0036 }),
        );

        expect(records).toEqual({
            checkIns: [
                expect.objectContaining({
                    passed: false,
                    distanceM: expect.closeTo(400, 0),
                }),
            ],
        });
    });

    it("refuses a check-in for another user's visit", async () => {
        await expect(
            postOutboxItem(clients.manager, buildCheckInItem(scenario)),
        ).rejects.toMatchObject({ status: 403, code: "forbidden" });
    });

    it("scores a submitted audit and completes its visit", async () => {
        const { records } = await postOutboxItem(
            clients.auditor,
            await prepareAuditItem(scenario),
        );

        expect(records).toMatchObject({
            audits: [
                {
                    status: "submitted",
                    scorePct: 50,
                    majorFails: 0,
                    minorFails: 1,
                    templateVersion: 1,
                    submissionNumber: 1,
                },
            ],
            visits: [{ status: "audited" }],
        });
    });

    it("refuses an audit whose check-in failed", async () => {
        const item = await prepareAuditItem(scenario, { accuracyM: 300 });

        await expect(
            postOutboxItem(clients.auditor, item),
        ).rejects.toMatchObject({ status: 422, code: "check_in_required" });
    });

    it("refuses an audit with an unanswered question", async () => {
        const { payload } = await prepareAuditItem(scenario);

        await expect(
            sendItem(clients.auditor, "audit", "create", {
                ...payload,
                answers: payload.answers.slice(1),
            }),
        ).rejects.toMatchObject({ status: 422, code: "invalid_answers" });
    });

    it("refuses an audit whose template is of another family than its visit's", async () => {
        const { records } = await sendItem(
            clients.manager,
            "template",
            "create",
            {
                name: "Night closing",
                categories: scenario.template.categories,
                published: true,
            },
        );
        const { payload } = await prepareAuditItem(scenario);

        await expect(
            sendItem(clients.auditor, "audit", "create", {
                ...payload,
                templateId: records.templates[0].id,
            }),
        ).rejects.toMatchObject({ status: 404, code: "not_found" });
    });

    it("accepts an audit with a later version of its visit's template", async () => {
        const { id, name, categories } = scenario.template;
        const templateId = createUuid();
        const { templates } = await pullRecords(clients.manager);
        await sendItem(
            clients.manager,
            "template",
            "update",
            {
                templateId,
                name,
                categories,
                published: true,
                baseUpdatedAt: templates[0].updatedAt,
            },
            id,
        );
        const { payload } = await prepareAuditItem(scenario);

        const { records } = await sendItem(clients.auditor, "audit", "create", {
            ...payload,
            templateId,
        });

        expect(records.audits).toMatchObject([{ templateVersion: 2 }]);
    });

    it("refuses a second audit of a visit", async () => {
        await submitAudit(scenario);

        await expect(submitAudit(scenario)).rejects.toMatchObject({
            status: 409,
            code: "visit_already_audited",
        });
    });

    it("accepts the audit of a visit that was cancelled meanwhile", async () => {
        await sendItem(clients.manager, "visitSelection", "create", {
            action: "cancel",
            visitIds: [scenario.visit.id],
        });

        expect(await submitAudit(scenario)).toMatchObject({
            status: "submitted",
        });
    });

    it("returns an audit with its check-in to a reviewer", async () => {
        const { id, answers } = await submitAudit(scenario);

        expect(await fetchAudit(clients.qc, id)).toMatchObject({
            answers,
            checkIn: { accuracyM: 10, storeRadiusM: scenario.store.radiusM },
        });
    });

    it("refuses an audit to a resolver", async () => {
        const { id } = await submitAudit(scenario);

        await expect(fetchAudit(clients.resolver, id)).rejects.toMatchObject({
            status: 403,
            code: "forbidden",
        });
    });

    it.each([
        ["submitted", 1],
        ["approved", 0],
    ])(
        "filters the history by the status %s",
        async (status, expectedCount) => {
            await submitAudit(scenario);

            const { items } = await fetchAuditHistory(clients.manager, {
                status,
            });

            expect(items).toHaveLength(expectedCount);
        },
    );

    it.each([
        ["auditor", 1, 1],
        ["qc", 1, 0],
        ["resolver", 0, 1],
    ])(
        "gives the role %s a store history of %i audits and %i tickets",
        async (role, auditCount, ticketCount) => {
            await submitAudit(scenario);
            await raiseTicket(scenario);

            const histories = await fetchStoreHistories(clients[role], [
                scenario.store.id,
            ]);

            expect(histories).toMatchObject([
                {
                    storeId: scenario.store.id,
                    audits: Array(auditCount).fill({
                        failedQuestionIds: [scenario.questionIds[1]],
                    }),
                    tickets: Array(ticketCount).fill({ status: "open" }),
                },
            ]);
        },
    );
});
