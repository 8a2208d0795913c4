import {
    buildStore,
    buildTemplate,
    buildUser,
    buildVisit,
} from "../../dev/testing/factories";
import { installFakeTimers } from "../../dev/testing/fakeTimers";
import { createTestPhone, signInAndSync } from "../../dev/testing/testPhone";
import { MINUTE_MS } from "../Config/durations";

const user = buildUser();
const template = buildTemplate();
const buildVisitOn = date =>
    buildVisit({ assignee: user, store: buildStore(), template, date });

beforeEach(installFakeTimers);

/** Signs in, and records the `storeIds` of each history request. */
const startSession = async (visits, { status } = {}) => {
    const phone = createTestPhone({ user, records: { visits } });
    const requestedStoreIds = [];
    phone.server.setInterceptor("/store-history", async (request, respond) => {
        requestedStoreIds.push((await request.clone().json()).storeIds);
        return status ? new Response(null, { status }) : respond(request);
    });
    const { session } = await signInAndSync(phone);
    const syncAfter = async delayMs => {
        await jest.advanceTimersByTimeAsync(delayMs);
        await session.syncEngine.requestSync();
        await jest.advanceTimersByTimeAsync(1);
    };
    await syncAfter(0);
    return { server: phone.server, session, requestedStoreIds, syncAfter };
};

describe("keepStoreHistoryCurrent", () => {
    it("fetches the stores of the next 7 days in one request", async () => {
        const visits = [
            "2027-01-07",
            "2027-01-08",
            "2027-01-15",
            "2027-01-16",
        ].map(buildVisitOn);

        const { requestedStoreIds } = await startSession(visits);

        expect(requestedStoreIds).toEqual([
            [visits[1].storeId, visits[2].storeId],
        ]);
    });

    it.each([
        [1, 29],
        [2, 31],
    ])(
        "has sent %d requests after a pull %d minutes later",
        async (expectedCount, minuteCount) => {
            const { requestedStoreIds, syncAfter } = await startSession([
                buildVisitOn("2027-01-08"),
            ]);

            await syncAfter(minuteCount * MINUTE_MS);

            expect(requestedStoreIds).toHaveLength(expectedCount);
        },
    );

    it("fetches a newly planned store at once", async () => {
        const { server, requestedStoreIds, syncAfter } = await startSession([
            buildVisitOn("2027-01-08"),
        ]);
        const visit = buildVisitOn("2027-01-09");

        server.putRecords({ visits: [visit] });
        await syncAfter(0);

        expect(requestedStoreIds.at(-1)).toEqual([visit.storeId]);
    });

    it("retries a failed request after a delay, without failing the sync", async () => {
        const { session, requestedStoreIds, syncAfter } = await startSession(
            [buildVisitOn("2027-01-08")],
            { status: 500 },
        );

        await syncAfter(2 * MINUTE_MS);

        expect(requestedStoreIds).toHaveLength(2);
        expect(session.syncStatus.getState().pullError).toBeNull();
    });
});
