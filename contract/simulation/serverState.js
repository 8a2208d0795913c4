// Reads the server without the app's Sync, Storage or `applyItem` code.
import { fetchAuditHistory } from "../../src/Api/auditHistory";
import { fetchAudit } from "../../src/Api/audits";
import { pullRecords } from "../support/pullRecords";
import { getInputKey } from "./ledger";

/** Resolves the organisation's records by collection, and the server's `acknowledgements`. */
export const readServerState = async ({ organisation, network }) => {
    const client = organisation.createClient(organisation.users.admin.token);
    const { items } = await fetchAuditHistory(client, {});
    return {
        checkIns: [],
        tickets: [],
        visits: [],
        ...(await pullRecords(client)),
        audits: await Promise.all(
            items.map(({ id }) => fetchAudit(client, id)),
        ),
        acknowledgements: network.acknowledgements,
    };
};

export const hasValues = (record, values) =>
    Object.entries(values).every(
        ([key, value]) => JSON.stringify(record[key]) === JSON.stringify(value),
    );

const findRecord = (records, id) => records.find(record => record.id === id);

const countDistinct = values => new Set(values).size;

/** Returns the current answers of `audit` and those that a resubmission replaced. */
export const listAnswerVersions = audit =>
    (audit?.answers ?? []).flatMap(answer => [
        ...answer.history.map(version => ({
            ...version,
            questionId: answer.questionId,
        })),
        answer,
    ]);

const countAnswers = (server, auditId, values) =>
    listAnswerVersions(findRecord(server.audits, auditId)).filter(answer =>
        hasValues(answer, values),
    ).length;

const listAcknowledgements = (server, input) =>
    server.acknowledgements.filter(
        ({ item }) => getInputKey(item) === getInputKey(input),
    );

const countTicketEvents = (server, { entityId, payload }, values = {}) =>
    (
        findRecord(server.tickets, payload.ticketId ?? entityId)?.events ?? []
    ).filter(
        event =>
            Date.parse(event.deviceAt) === Date.parse(payload.deviceAt) &&
            hasValues(event, values),
    ).length;

const countNotes = (server, input) =>
    countTicketEvents(server, input, {
        text: input.payload.text,
        photoIds: input.payload.photoIds,
    });

// A later edit overwrites the name, so this counts the versions that the server has returned.
const countRenames = (server, { payload }, collection) =>
    countDistinct(
        server.acknowledgements
            .flatMap(({ records }) => records[collection] ?? [])
            .filter(record => record.name === payload.name)
            .map(record => record.updatedAt),
    );

const countReviews = (server, { entityId, payload }, userId) => {
    const { decisions, submissionNumber } = payload;
    const rejection = decisions.find(decision => decision.qcReason);
    return rejection
        ? countAnswers(server, entityId, {
              questionId: rejection.questionId,
              qcReason: rejection.qcReason,
          })
        : server.audits.filter(audit =>
              hasValues(audit, {
                  id: entityId,
                  status: "approved",
                  reviewerId: userId,
                  submissionNumber,
              }),
          ).length;
};

// Assigning a ticket to its current assignee is accepted without an event.
const countAssignments = (server, input) =>
    countTicketEvents(server, input, {
        assigneeId: input.payload.assigneeId,
    }) ||
    Number(
        listAcknowledgements(server, input).length > 0 &&
            findRecord(server.tickets, input.entityId).events.some(
                event => event.assigneeId === input.payload.assigneeId,
            ),
    );

// A reassignment cancels the visit, unless the auditor has started it.
const countReassignments = (server, input) =>
    findRecord(server.visits, input.payload.visitIds[0])?.status === "planned"
        ? 0
        : countDistinct(
              listAcknowledgements(server, input).map(({ item }) => item.id),
          );

const EFFECT_COUNTERS = {
    checkIn: (
        server,
        { entityId, payload: { visitId, lat, lng, accuracyM } },
    ) =>
        server.checkIns.filter(checkIn =>
            hasValues(checkIn, { id: entityId, visitId, lat, lng, accuracyM }),
        ).length,
    draftAnswer: (server, { entityId, payload }) =>
        countAnswers(server, entityId, payload),
    audit: (server, { entityId, payload }) =>
        Math.min(
            ...payload.answers.map(answer =>
                countAnswers(server, entityId, answer),
            ),
        ),
    reviewFinish: countReviews,
    ticket: (server, input) => {
        const { changes, photoIds } = input.payload;
        return countTicketEvents(
            server,
            input,
            changes ? { changes } : { photoIds },
        );
    },
    ticketComment: countNotes,
    ticketStatus: countNotes,
    ticketAssignment: countAssignments,
    store: (server, input) => countRenames(server, input, "stores"),
    user: (server, input) => countRenames(server, input, "users"),
    visitSelection: countReassignments,
};

/** Returns how many times the server has applied the `input` of the user `userId`. */
export const countServerEffects = (server, input, userId) =>
    EFFECT_COUNTERS[input.entity](server, input, userId);
