import {
    advanceTime,
    createErrorResponse,
    createSyncScenario,
    enqueueTicket,
    getOutboxItems,
    getServerRecords,
    startSession,
} from "../../dev/testing/syncScenario";
import { DAY_MS, HOUR_MS } from "../Config/durations";

const TOTAL_BACKOFF_MS = 62_000;

let phone;
let server;
let services;

beforeEach(async () => {
    phone = await createSyncScenario();
    ({ server, services } = phone);
});

const getPhotos = () => phone.session.database.getRecords("photos");

const exhaustUploadAttempts = async () => {
    server.setInterceptor("/photos", () => createErrorResponse(500));
    await enqueueTicket(phone, { photoCount: 1 });
    await advanceTime(TOTAL_BACKOFF_MS);
    server.setInterceptor("/photos", null);
};

const enqueuePhotoOffline = async () => {
    services.network.setConnected(false);
    await enqueueTicket(phone, { photoCount: 1 });
    await advanceTime();
};

const reconnectPhone = async () => {
    services.network.setConnected(false);
    services.network.setConnected(true);
    await advanceTime();
};

it("uploads four photos at a time", async () => {
    server.setMode("slow");

    await enqueueTicket(phone, { photoCount: 5 });
    await advanceTime();

    expect(phone.session.syncStatus.getState().uploadingPhotoIds).toHaveLength(
        4,
    );
});

it("does not send an item before its photos are uploaded", async () => {
    await exhaustUploadAttempts();

    expect(await getOutboxItems(phone.session)).toMatchObject([
        { state: "pending", attempts: 0 },
    ]);
});

it("retries after 2, 4, 8, 16 and 32 s", async () => {
    const startTime = Date.now();
    const attemptSeconds = [];
    server.setInterceptor("/photos", () => {
        attemptSeconds.push((Date.now() - startTime) / 1000);
        return createErrorResponse(500);
    });

    await enqueueTicket(phone, { photoCount: 1 });
    await advanceTime(HOUR_MS);

    expect(attemptSeconds).toEqual([0, 2, 6, 14, 30, 62]);
});

it("marks a photo failed after the fifth retry", async () => {
    await exhaustUploadAttempts();

    expect(await getPhotos()).toMatchObject([{ uploadState: "failed" }]);
});

it("sends other items while a photo has failed", async () => {
    await exhaustUploadAttempts();

    await enqueueTicket(phone, { photoCount: 1 });
    await advanceTime();

    expect(getServerRecords(phone, "tickets")).toHaveLength(1);
});

it("consumes no attempts while offline", async () => {
    await enqueuePhotoOffline();

    await advanceTime(HOUR_MS);

    expect(await getPhotos()).toMatchObject([
        { uploadState: "local", attempts: 0 },
    ]);
});

it("queues a transiently failed photo again on reconnect", async () => {
    await exhaustUploadAttempts();

    await reconnectPhone();

    expect(getServerRecords(phone, "tickets")).toHaveLength(1);
});

it("queues a transiently failed photo again when a pull succeeds after a failed one", async () => {
    server.setInterceptor("/sync", () => createErrorResponse(500));
    await exhaustUploadAttempts();

    server.setInterceptor("/sync", null);
    await advanceTime(32_000);

    expect(getServerRecords(phone, "tickets")).toHaveLength(1);
});

it("does not queue a refused photo again on reconnect", async () => {
    server.setMode("refusing");
    await enqueueTicket(phone, { photoCount: 1 });
    await advanceTime();
    server.setMode("online");

    await reconnectPhone();

    expect(await getPhotos()).toMatchObject([
        { uploadState: "failed", attempts: 1 },
    ]);
});

it.each(["/photos", "/outbox"])(
    "keeps the file across a restart when POST %s is refused",
    async path => {
        server.setInterceptor(path, () => createErrorResponse(422));
        await enqueueTicket(phone, { photoCount: 1 });
        await advanceTime();
        jest.setSystemTime(Date.now() + 8 * DAY_MS);
        await phone.controller.suspendSession();

        await startSession(phone);

        expect(services.files.listPaths()).toHaveLength(1);
    },
);

it("fails a photo whose file is missing", async () => {
    await enqueuePhotoOffline();
    await services.files.removeFile(services.files.listPaths()[0]);

    await reconnectPhone();

    expect(await getPhotos()).toMatchObject([
        { uploadState: "failed", lastError: { code: "photo_missing" } },
    ]);
});

it("uploads a queued photo after the documents directory has moved", async () => {
    await enqueuePhotoOffline();
    services.files.moveDocumentsDirectory();

    await reconnectPhone();

    expect(server.photoFilesById.size).toBe(1);
});

it("uploads a photo again when the server no longer has it", async () => {
    server.setInterceptor("/outbox", (request, respond) => {
        server.setInterceptor("/outbox", null);
        server.photoFilesById.clear();
        return respond(request);
    });

    await enqueueTicket(phone, { photoCount: 1 });
    await advanceTime();

    expect(getServerRecords(phone, "tickets")).toHaveLength(1);
});

it("deletes the file of an acknowledged photo after 7 days", async () => {
    await enqueueTicket(phone, { photoCount: 1 });
    await advanceTime();
    await phone.controller.suspendSession();
    jest.setSystemTime(Date.now() + 8 * DAY_MS);

    await startSession(phone);

    expect(services.files.listPaths()).toEqual([]);
});
