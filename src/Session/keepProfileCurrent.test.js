import {
    advanceTime,
    createSyncScenario,
} from "../../dev/testing/syncScenario";

const QUERY_KEY = ["server", "auditCount"];

it.each([
    [{ modules: ["tickets"] }, undefined],
    [{ role: "resolver" }, undefined],
    [{ name: "Priya Kumar" }, 61],
])(
    "after the account change %j, a cached server read is %s",
    async (changes, expectedData) => {
        const { server, session, user } = await createSyncScenario();
        await advanceTime(1);
        session.queryClient.setQueryData(QUERY_KEY, 61);

        server.putUser({ ...user, ...changes });
        await session.syncEngine.requestSync();
        await advanceTime();

        expect(session.queryClient.getQueryData(QUERY_KEY)).toBe(expectedData);
    },
);
