import { installFakeTimers } from "../../dev/testing/fakeTimers";
import { fetchProfile } from "../../src/Api/auth";
import {
    createScenario,
    raiseTicket,
    uploadPhoto,
} from "../support/contractScenario";
import { pullRecords } from "../support/pullRecords";

let scenario;
let client;

beforeEach(async () => {
    scenario = await createScenario("the fake server");
    client = scenario.clients.auditor;
    installFakeTimers();
});

afterEach(() => jest.useRealTimers());

it.each([
    [2999, 0],
    [3000, 1],
])(
    "has answered in slow mode after %i ms %i times",
    async (elapsedMs, expectedCount) => {
        scenario.server.setMode("slow");
        const onResponse = jest.fn();

        fetchProfile(client).then(onResponse);
        await jest.advanceTimersByTimeAsync(elapsedMs);

        expect(onResponse).toHaveBeenCalledTimes(expectedCount);
    },
);

it("fails with a network error in offline mode", async () => {
    scenario.server.setMode("offline");

    await expect(fetchProfile(client)).rejects.toMatchObject({
        code: "network_error",
    });
});

it.each([
    ["an outbox item", () => raiseTicket(scenario)],
    ["a photo", () => uploadPhoto(client)],
])("refuses %s in refusing mode", async (_, sendRequest) => {
    scenario.server.setMode("refusing");

    await expect(sendRequest()).rejects.toMatchObject({ status: 422 });
});

it("serves pulls in refusing mode", async () => {
    scenario.server.setMode("refusing");

    expect((await pullRecords(client)).stores).toHaveLength(1);
});

it("accepts an item after returning to online mode", async () => {
    scenario.server.setMode("offline");
    scenario.server.setMode("online");

    expect(await raiseTicket(scenario)).toMatchObject({ status: "open" });
});
