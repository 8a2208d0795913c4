import { describePhotoDownload } from "../../src/Api/photos";
import { findBlockingItem, needsAttention } from "../../src/Domain/outboxOrder";
import { pullRecords } from "../support/pullRecords";
import { getInputKey } from "./ledger";
import {
    countServerEffects,
    hasValues,
    listAnswerVersions,
    readServerState,
} from "./serverState";

const LOCAL_COLLECTIONS = [
    "outbox",
    "drafts",
    "photos",
    "snapshots",
    "syncState",
];
const ALLOWED_COPY_COUNTS = { saved: [1], absent: [0], unknown: [0, 1] };

const isShownAsFailed = async (database, item) => {
    if (
        needsAttention(
            item,
            await database.getRecordsByIds("photos", item.photoIds),
        )
    ) {
        return true;
    }
    const blockingItem = findBlockingItem(
        item,
        await database.getRecords("outbox"),
    );
    return Boolean(blockingItem) && isShownAsFailed(database, blockingItem);
};

const countLocalCopies = async (database, input) => {
    if (input.entity === "draftAnswer") {
        const draft = await database.getRecord("drafts", input.entityId);
        // The unedited answers of a fix draft are copies of the server's.
        return (draft?.answers ?? []).filter(
            answer => answer.isEdited && hasValues(answer, input.payload),
        ).length;
    }
    const items = await database.getRecords("outbox");
    return items.filter(item => getInputKey(item) === getInputKey(input))
        .length;
};

const checkLocalPhotos = async (
    simulation,
    { files },
    database,
    photoIds = [],
) => {
    for (const id of photoIds) {
        const { path } = await database.getRecord("photos", id);
        const content = files.readBytes(await files.getFileUri(path));
        expect(content.equals(simulation.photoContentsById.get(id))).toBe(true);
    }
};

/** Saved input is on the server once, or on the phone as a draft or a failed item, never both. */
const checkSavedInputs = async (simulation, server, phone, database) => {
    const violations = [];
    for (const item of await database.getRecords("outbox")) {
        if (!(await isShownAsFailed(database, item))) {
            violations.push({ stuckItem: item });
        }
    }
    for (const { input, outcome } of simulation.ledgersByPhone
        .get(phone)
        .listEntries()) {
        const serverCount = countServerEffects(server, input, phone.user.id);
        const localCount = await countLocalCopies(database, input);
        if (!ALLOWED_COPY_COUNTS[outcome].includes(serverCount + localCount)) {
            violations.push({
                userName: phone.user.name,
                input,
                outcome,
                serverCount,
                localCount,
            });
        }
        if (localCount > 0) {
            await checkLocalPhotos(simulation, phone, database, input.photoIds);
        }
        simulation.logEvent(
            `input ${outcome}, ${serverCount} on the server, ${localCount} on the phone`,
        );
    }
    expect(violations).toEqual([]);
};

// Evidence `flags` are derived when their audit is pulled, from the check-ins received by then.
const indexRecords = collectionEntries =>
    Object.fromEntries(
        collectionEntries.flatMap(([collection, records]) =>
            records
                .filter(record => !record.isRemoved)
                .map(({ pullGeneration, flags, ...record }) => [
                    `${collection}/${record.id}`,
                    record,
                ]),
        ),
    );

const readReplica = async database =>
    indexRecords(
        await Promise.all(
            database
                .getCollectionNames()
                .filter(name => !LOCAL_COLLECTIONS.includes(name))
                .map(async name => [name, await database.getRecords(name)]),
        ),
    );

/** The phone's records, in storage and in memory, equal a new full pull by its user. */
const checkConvergence = async ({ organisation }, phone, database) => {
    const records = await pullRecords(
        organisation.createClient(phone.user.token),
    );
    const expectedRecords = indexRecords(Object.entries(records));
    expect(await readReplica(database)).toEqual(expectedRecords);
    expect(await readReplica(phone.getSession().database)).toEqual(
        expectedRecords,
    );
};

/** Every photo that a server record refers to downloads with the bytes that were captured. */
const checkServerPhotos = async (
    { organisation, photoContentsById, logEvent },
    server,
) => {
    const client = organisation.createClient(organisation.users.admin.token);
    const owners = [
        ...server.audits.flatMap(listAnswerVersions),
        ...server.tickets.flatMap(ticket => [ticket, ...ticket.events]),
    ];
    for (const id of new Set(owners.flatMap(owner => owner.photoIds ?? []))) {
        const { url, headers } = describePhotoDownload(client, id);
        const content = Buffer.from(
            await (await fetch(url, { headers })).arrayBuffer(),
        );
        expect({
            id,
            isIntact: content.equals(photoContentsById.get(id)),
        }).toEqual({ id, isIntact: true });
        logEvent("photo verified");
    }
};

export const checkInvariants = async simulation => {
    const server = await readServerState(simulation);
    for (const phone of simulation.phones) {
        const database = await phone.reopenDatabase();
        await checkSavedInputs(simulation, server, phone, database);
        await checkConvergence(simulation, phone, database);
    }
    await checkServerPhotos(simulation, server);
};
