import {
    buildAnswer,
    buildAudit,
    buildQuestion,
    buildStore,
    buildTemplate,
    buildTicket,
    buildUser,
} from "../../dev/testing/factories";
import { advanceTime } from "../../dev/testing/syncScenario";
import { createTestPhone, signInAndSync } from "../../dev/testing/testPhone";
import { MAX_CACHED_PHOTO_COUNT } from "../Domain/photoCache";

const auditor = buildUser();
const reviewer = buildUser({ role: "qc" });
const store = buildStore();

const buildAuditWithPhotos = (photoIds, overrides) =>
    buildAudit({
        auditor,
        store,
        template: buildTemplate(),
        answers: [buildAnswer(buildQuestion(), { photoIds })],
        ...overrides,
    });

/** Signs in. The server has every photo except "missing". */
const startPhone = async (user = reviewer) => {
    const phone = createTestPhone({ user });
    const { files } = phone.services;
    files.downloadFile = jest.fn(async ({ url, fileName }) => ({
        uri: files.addTemporaryFile(fileName, "content"),
        status: url.includes("/missing") ? 404 : 200,
    }));
    const { session } = await signInAndSync(phone);
    return {
        files,
        listCachedIds: () =>
            files.listPaths().map(path => path.match(/([^/]+)\.jpg$/)[1]),
        pullRecords: async records => {
            phone.server.putRecords(records);
            await session.syncEngine.requestSync();
            await advanceTime();
        },
    };
};

it("caches the photos of the review queue", async () => {
    const { listCachedIds, pullRecords } = await startPhone();

    await pullRecords({ audits: [buildAuditWithPhotos(["a", "b"])] });

    expect(listCachedIds()).toEqual(["a", "b"]);
});

it("caches the photos of only the assigned tickets", async () => {
    const resolver = buildUser({ role: "resolver" });
    const { listCachedIds, pullRecords } = await startPhone(resolver);

    await pullRecords({
        tickets: [
            buildTicket({
                raiser: auditor,
                store,
                assigneeId: resolver.id,
                photoIds: ["a"],
                events: [{ photoIds: ["b"] }, {}],
            }),
            buildTicket({ raiser: auditor, store, photoIds: ["c"] }),
        ],
    });

    expect(listCachedIds()).toEqual(["a", "b"]);
});

it("caches only a manager's started reviews", async () => {
    const manager = buildUser({ role: "manager" });
    const { listCachedIds, pullRecords } = await startPhone(manager);

    await pullRecords({
        audits: [
            buildAuditWithPhotos(["a"]),
            buildAuditWithPhotos(["b"], {
                status: "in_review",
                reviewerId: manager.id,
            }),
        ],
    });

    expect(listCachedIds()).toEqual(["b"]);
});

it("prefers the oldest audits above MAX_CACHED_PHOTO_COUNT", async () => {
    const { listCachedIds, pullRecords } = await startPhone();
    const expectedIds = Array.from(
        { length: MAX_CACHED_PHOTO_COUNT },
        (_, index) => `old-${index}`,
    );

    await pullRecords({
        audits: [
            buildAuditWithPhotos(["new"]),
            buildAuditWithPhotos(expectedIds, {
                receivedAt: "2020-01-01T00:00:00Z",
            }),
        ],
    });

    expect(listCachedIds()).toEqual(expectedIds);
});

it("deletes the photos of an audit that has left the queue", async () => {
    const { listCachedIds, pullRecords } = await startPhone();
    const audit = buildAuditWithPhotos(["a"]);
    await pullRecords({ audits: [audit, buildAuditWithPhotos(["b"])] });

    await pullRecords({ audits: [{ ...audit, status: "approved" }] });

    expect(listCachedIds()).toEqual(["b"]);
});

it("requests a cached or refused photo only once", async () => {
    const { files, listCachedIds, pullRecords } = await startPhone();
    await pullRecords({ audits: [buildAuditWithPhotos(["missing", "a"])] });

    await pullRecords({});

    expect(files.downloadFile).toHaveBeenCalledTimes(2);
    expect(listCachedIds()).toEqual(["a"]);
});

it("retries a failed write after the next pull", async () => {
    const { files, listCachedIds, pullRecords } = await startPhone();
    files.setWriteError(new Error("ENOSPC"));
    await pullRecords({ audits: [buildAuditWithPhotos(["a"])] });

    files.setWriteError(null);
    await pullRecords({});

    expect(listCachedIds()).toEqual(["a"]);
    expect(files.listTemporaryUris()).toEqual([]);
});
