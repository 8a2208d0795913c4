import { v4 as createUuid } from "uuid";
import { postPhoto } from "../../src/Api/photos";
import { postOutboxItem } from "../../src/Api/sync";
import { createCheckInPayload } from "../../src/Domain/visits/checkIn";
import { createJpeg } from "./createJpeg";
import { createFakeOrganisation } from "./fakeBackend";
import { createFlaskOrganisation } from "./flaskBackend";

const ORGANISATION_FACTORIES = {
    "the fake server": createFakeOrganisation,
    Flask: () => createFlaskOrganisation({ plans: [{}] }),
};

export const BACKEND_NAMES = Object.keys(ORGANISATION_FACTORIES);

/** Resolves an organisation with one `store`, `template` and `visit`, and `clients` by role. */
export const createScenario = async backendName => {
    const organisation = await ORGANISATION_FACTORIES[backendName]();
    const {
        users,
        stores: [store],
        templates: [template],
        visits: [visit],
        createClient,
    } = organisation;
    return {
        ...organisation,
        store,
        template,
        visit,
        questionIds: template.categories[0].questions.map(({ id }) => id),
        clients: Object.fromEntries(
            Object.entries(users).map(([role, { token }]) => [
                role,
                createClient(token),
            ]),
        ),
    };
};

export const buildItem = (entity, op, payload, entityId = createUuid()) => ({
    id: createUuid(),
    entity,
    op,
    entityId,
    payload,
});

export const sendItem = (client, ...itemArguments) =>
    postOutboxItem(client, buildItem(...itemArguments));

export const uploadPhoto = async (
    client,
    { id = createUuid(), content } = {},
) => {
    const file = new File([content ?? (await createJpeg(id))], "photo.jpg", {
        type: "image/jpeg",
    });
    return {
        id,
        ...(await postPhoto(
            client,
            { id, source: "camera", takenAt: new Date().toISOString() },
            file,
        )),
    };
};

export const buildCheckInItem = ({ visit, store }, position) =>
    buildItem(
        "checkIn",
        "create",
        createCheckInPayload({
            visit,
            store,
            position: { ...store, accuracyM: 10, isMocked: false, ...position },
            now: Date.now(),
        }),
    );

export const buildAnswerInput = (questionId, value) => ({
    questionId,
    value,
    comment: null,
    photoIds: [],
});

/** Checks in, and resolves the item of an audit whose major answer is Yes and minor answer No. */
export const prepareAuditItem = async (scenario, position) => {
    const { clients, visit, template, questionIds } = scenario;
    const checkInItem = buildCheckInItem(scenario, position);
    await postOutboxItem(clients.auditor, checkInItem);
    return buildItem("audit", "create", {
        visitId: visit.id,
        checkInId: checkInItem.entityId,
        templateId: template.id,
        startedAt: checkInItem.payload.at,
        submittedAt: new Date().toISOString(),
        answers: [
            buildAnswerInput(questionIds[0], "yes"),
            buildAnswerInput(questionIds[1], "no"),
        ],
    });
};

export const submitAudit = async scenario =>
    (
        await postOutboxItem(
            scenario.clients.auditor,
            await prepareAuditItem(scenario),
        )
    ).records.audits[0];

export const buildTicketItem = ({ store }, values) =>
    buildItem("ticket", "create", {
        storeId: store.id,
        category: "Other",
        priority: "high",
        description: "The door does not close.",
        deviceAt: new Date().toISOString(),
        ...values,
    });

export const raiseTicket = async (scenario, values) =>
    (
        await postOutboxItem(
            scenario.clients.auditor,
            buildTicketItem(scenario, values),
        )
    ).records.tickets[0];

/** Resolves the ticket after the update. `ticket` is the copy that the user saw. */
export const updateTicket = async (client, ticket, entity, values) => {
    const payload = {
        ...values,
        baseUpdatedAt: ticket.updatedAt,
        deviceAt: new Date().toISOString(),
    };
    return (await sendItem(client, entity, "update", payload, ticket.id))
        .records.tickets[0];
};
