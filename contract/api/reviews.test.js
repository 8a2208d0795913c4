import { fetchAudit } from "../../src/Api/audits";
import { fetchLatestNotifications } from "../../src/Api/notifications";
import {
    BACKEND_NAMES,
    buildAnswerInput,
    createScenario,
    sendItem,
    submitAudit,
} from "../support/contractScenario";
import { pullRecords } from "../support/pullRecords";

const APPROVAL = { qcState: "approved", qcReason: null };
const REJECTION = { qcState: "rejected", qcReason: "Look again." };

describe.each(BACKEND_NAMES)("on %s", backendName => {
    let clients;
    let questionIds;
    let audit;

    beforeEach(async () => {
        const scenario = await createScenario(backendName);
        ({ clients, questionIds } = scenario);
        audit = await submitAudit(scenario);
    });

    const finishReview = (client, decisions) =>
        sendItem(
            client,
            "reviewFinish",
            "update",
            {
                submissionNumber: 1,
                decisions: decisions.map((decision, index) => ({
                    questionId: questionIds[index],
                    ...decision,
                })),
            },
            audit.id,
        );

    const resubmitAnswer = questionId =>
        sendItem(
            clients.auditor,
            "audit",
            "update",
            {
                submissionNumber: 1,
                answers: [buildAnswerInput(questionId, "yes")],
            },
            audit.id,
        );

    it("sends a submitted audit to reviewers", async () => {
        expect((await pullRecords(clients.qc)).audits).toMatchObject([
            { id: audit.id },
        ]);
    });

    it("sets in_review when a review starts", async () => {
        const { records } = await sendItem(
            clients.qc,
            "reviewStart",
            "update",
            { submissionNumber: 1 },
            audit.id,
        );

        expect(records.audits).toMatchObject([{ status: "in_review" }]);
    });

    it.each([
        ["approved", APPROVAL],
        ["rejected", REJECTION],
    ])("sets %s from the decisions", async (status, decision) => {
        await finishReview(clients.qc, [APPROVAL, decision]);

        expect(await fetchAudit(clients.auditor, audit.id)).toMatchObject({
            status,
            answers: [APPROVAL, decision],
        });
    });

    it("removes a finished audit from the reviewer's phone", async () => {
        const { removedIds } = await finishReview(clients.qc, [
            APPROVAL,
            APPROVAL,
        ]);

        expect(removedIds.audits).toEqual([audit.id]);
    });

    it("alerts the auditor of a rejection", async () => {
        await finishReview(clients.qc, [APPROVAL, REJECTION]);

        const { items } = await fetchLatestNotifications(clients.auditor);

        expect(items).toMatchObject([
            {
                kind: "approval",
                refType: "audit",
                refId: audit.id,
                title: "Audit rejected",
            },
        ]);
    });

    it.each([
        [
            "a rejection without a reason",
            "qc",
            [{ ...REJECTION, qcReason: null }],
            422,
            "validation_failed",
        ],
        [
            "an approval of only one question",
            "qc",
            [APPROVAL],
            422,
            "invalid_decisions",
        ],
        [
            "a review by the auditor",
            "auditor",
            [APPROVAL, APPROVAL],
            403,
            "forbidden",
        ],
    ])("refuses %s", async (_, role, decisions, status, code) => {
        await expect(
            finishReview(clients[role], decisions),
        ).rejects.toMatchObject({ status, code });
    });

    it("refuses a review that another user has finished", async () => {
        await finishReview(clients.manager, [APPROVAL, APPROVAL]);

        await expect(
            finishReview(clients.qc, [APPROVAL, REJECTION]),
        ).rejects.toMatchObject({
            status: 409,
            code: "review_already_finished",
        });
    });

    it("scores a resubmission and keeps the rejected answer as history", async () => {
        await finishReview(clients.qc, [APPROVAL, REJECTION]);

        const { records } = await resubmitAnswer(questionIds[1]);

        expect(records.audits).toMatchObject([
            {
                status: "submitted",
                submissionNumber: 2,
                scorePct: 100,
                answers: [
                    APPROVAL,
                    {
                        qcState: "pending",
                        history: [
                            { value: "no", qcReason: REJECTION.qcReason },
                        ],
                    },
                ],
            },
        ]);
    });

    it("refuses to change an approved answer", async () => {
        await finishReview(clients.qc, [APPROVAL, REJECTION]);

        await expect(resubmitAnswer(questionIds[0])).rejects.toMatchObject({
            status: 422,
            code: "answer_not_rejected",
        });
    });

    it("refuses a resubmission before a rejection", async () => {
        await expect(resubmitAnswer(questionIds[1])).rejects.toMatchObject({
            status: 409,
            code: "invalid_transition",
        });
    });
});
