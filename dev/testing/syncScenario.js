// Drives the production sync engine against the fake server, without screens.
import { v4 as createUuid } from "uuid";
import { buildStore } from "./factories";
import { installFakeTimers } from "./fakeTimers";
import { createTestPhone, signInAndSync, startController } from "./testPhone";

// The first call sets the time of the fixtures that are built at import time.
installFakeTimers();
beforeEach(installFakeTimers);

/** Advances the fake clock, and lets the requests and writes that it starts finish. */
export const advanceTime = async (durationMs = 0) => {
    await jest.advanceTimersByTimeAsync(durationMs);
    await jest.advanceTimersByTimeAsync(0);
};

/** Resolves a signed-in, synced phone whose server has `store`. */
export const createSyncScenario = async ({
    user,
    otherUsers,
    store = buildStore(),
    records,
} = {}) => {
    const phone = createTestPhone({
        user,
        otherUsers,
        records: { stores: [store], ...records },
    });
    return { ...phone, store, ...(await signInAndSync(phone)) };
};

/** Resolves the session of a new process. The previous process is not stopped. */
export const startSession = async phone => {
    const controller = await startController(phone);
    await advanceTime();
    return controller.store.getState().session;
};

export const enqueueStoreCreate = ({ outbox }, { id, ...payload }, options) =>
    outbox.enqueueItem({
        entity: "store",
        op: "create",
        entityId: id,
        payload,
        ...options,
    });

export const enqueueStoreUpdate = async (
    { database, outbox },
    storeId,
    values,
    options,
) => {
    const baseUpdatedAt =
        (await database.getRecord("stores", storeId))?.updatedAt ?? null;
    const payload = { ...values, baseUpdatedAt };
    await outbox.enqueueItem({
        entity: "store",
        op: "update",
        entityId: storeId,
        payload,
        ...options,
    });
};

/** Queues a ticket with `photoCount` new photos, and resolves their IDs. */
export const enqueueTicket = async (
    { session, services, store },
    { photoCount = 0 } = {},
) => {
    const owner = { collection: "tickets", id: createUuid() };
    const addPhoto = () => {
        const uri = services.files.addTemporaryFile("photo.jpg", "content");
        return session.localPhotos.addPhoto(
            { uri, width: 8, height: 6, bytes: 7 },
            "camera",
            owner,
        );
    };
    const photoIds = await Promise.all(
        Array.from({ length: photoCount }, addPhoto),
    );
    await session.outbox.enqueueItem({
        entity: "ticket",
        op: "create",
        entityId: owner.id,
        payload: {
            storeId: store.id,
            category: "Other",
            priority: "low",
            description: "The door does not close.",
            deviceAt: new Date().toISOString(),
            photoIds,
        },
        photoIds,
    });
    return photoIds;
};

export const getServerRecords = ({ server }, collection) =>
    server.database.getRecords(collection);

export const getOutboxItems = session => session.database.getRecords("outbox");

/** Resolves the records that a screen would show. */
export const getVisibleRecords = async (session, collection) =>
    (await session.recordView.openView([collection])).getRecords(collection);

export const createErrorResponse = status =>
    Response.json(
        { code: "test_error", message: "Injected by a test." },
        { status },
    );

/** An interceptor that never answers. */
export const waitForAbort = ({ signal }) =>
    new Promise((resolve, reject) =>
        signal.addEventListener("abort", () => reject(signal.reason)),
    );
