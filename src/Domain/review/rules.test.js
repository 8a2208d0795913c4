import { v4 as createUuid } from "uuid";
import vectors from "../../../contract/vectors/auditTransitions.json";
import {
    buildAnswer,
    buildAudit,
    buildCategory,
    buildQuestion,
    buildStore,
    buildTemplate,
    buildUser,
} from "../../../dev/testing/factories";
import { createTestPhone, signInAndSync } from "../../../dev/testing/testPhone";
import { postOutboxItem } from "../../Api/sync";
import { DEFAULT_MODULES } from "../access";
import { canReviewAudit, getReviewOutcome } from "./rules";

const store = buildStore();
const question = buildQuestion();
const template = buildTemplate({
    categories: [buildCategory({ questions: [question] })],
});
const questionId = question.id;
const ACTION_ITEMS = {
    start: { entity: "reviewStart" },
    approve: {
        entity: "reviewFinish",
        decisions: [{ questionId, qcState: "approved", qcReason: null }],
    },
    reject: {
        entity: "reviewFinish",
        decisions: [{ questionId, qcState: "rejected", qcReason: "Blurred" }],
    },
    resubmit: {
        entity: "audit",
        answers: [{ questionId, value: "yes", comment: null, photoIds: [] }],
    },
};

const buildCase = (actor, { action, from, to, httpStatus }) => {
    const user = buildUser({
        role: actor.role,
        modules: [...DEFAULT_MODULES[actor.role], ...actor.extraModules],
    });
    const qcState = ["approved", "rejected"].includes(from) ? from : "pending";
    const audit = buildAudit({
        auditor: actor.isAuditor ? user : buildUser(),
        store,
        template,
        status: from,
        answers: [buildAnswer(question, { qcState })],
    });
    const expected = actor.actions.includes(action)
        ? { httpStatus, status: to }
        : { httpStatus: 403, status: from };
    return { ...actor, action, from, user, audit, expected };
};
const cases = vectors.actors.flatMap(actor =>
    vectors.transitions.map(transition => buildCase(actor, transition)),
);

const sendAction = async ({ action, user, audit }) => {
    const phone = createTestPhone({
        user,
        records: { stores: [store], templates: [template], audits: [audit] },
    });
    const { session } = await signInAndSync(phone);
    const { entity, ...payload } = ACTION_ITEMS[action];
    const item = {
        id: createUuid(),
        entity,
        op: "update",
        entityId: audit.id,
        payload: { submissionNumber: 1, ...payload },
    };
    const httpStatus = await postOutboxItem(session.client, item).then(
        () => 200,
        error => error.status,
    );
    return {
        httpStatus,
        status: phone.server.database.getRecord("audits", audit.id).status,
    };
};

it.each(cases)(
    "follows the vector for $action from $from by $role $extraModules (own: $isAuditor)",
    async testCase => {
        expect(await sendAction(testCase)).toEqual(testCase.expected);
    },
);

it.each(cases.filter(({ action }) => action === "approve"))(
    "offers a review only if Finish is accepted: $from, $role $extraModules (own: $isAuditor)",
    ({ user, audit, expected }) => {
        expect(canReviewAudit(user, audit)).toBe(expected.httpStatus === 200);
    },
);

it.each(vectors.outcomes)(
    "gives $outcome for $qcStates",
    ({ qcStates, outcome }) => {
        expect(getReviewOutcome(qcStates.map(qcState => ({ qcState })))).toBe(
            outcome,
        );
    },
);
