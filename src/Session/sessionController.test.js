import { buildUser } from "../../dev/testing/factories";
import {
    advanceTime,
    createSyncScenario,
    enqueueTicket,
    getServerRecords,
    getVisibleRecords,
} from "../../dev/testing/syncScenario";
import { signInAndSync, startController } from "../../dev/testing/testPhone";

const secondUser = buildUser({ role: "manager" });

let phone;

beforeEach(async () => {
    phone = await createSyncScenario({ otherUsers: [secondUser] });
});

const getStateAfterRestart = async () => {
    await phone.controller.suspendSession();
    return (await startController(phone)).store.getState();
};

it("sends queued work after a revoked user signs in again", async () => {
    phone.server.revokeSessions();
    await enqueueTicket(phone, { photoCount: 1 });
    await advanceTime();

    await signInAndSync(phone);
    await advanceTime();

    expect(getServerRecords(phone, "tickets")).toHaveLength(1);
});

it("caches changed modules for an offline start", async () => {
    phone.server.putUser({ ...phone.user, modules: ["visits"] });
    await phone.session.syncEngine.requestSync();
    await advanceTime();
    phone.services.network.setConnected(false);

    expect((await getStateAfterRestart()).user.modules).toEqual(["visits"]);
});

it("stays signed out after an offline sign-out", async () => {
    phone.services.network.setConnected(false);

    await phone.controller.signOut();

    expect((await getStateAfterRestart()).status).toBe("signedOut");
});

it("removes a downloaded export at sign-out", async () => {
    phone.services.files.addTemporaryFile("audits.csv", "Store,Score");

    await phone.controller.signOut();

    expect(phone.services.files.listTemporaryUris()).toEqual([]);
});

it("ignores a keychain token that belongs to another account", async () => {
    await advanceTime();
    const account = {
        serverUrl: phone.services.config.defaultServerUrl,
        user: secondUser,
    };

    await phone.services
        .createStorage("aislemark")
        .setItem("account", JSON.stringify(account));

    expect((await getStateAfterRestart()).status).toBe("signedOut");
});

describe("when a second user signs in while the first has queued work", () => {
    let secondSignIn;

    beforeEach(async () => {
        phone.server.setMode("offline");
        await enqueueTicket(phone, { photoCount: 1 });
        await phone.controller.signOut();
        phone.server.setMode("online");
        secondSignIn = await signInAndSync(phone, secondUser);
        await advanceTime();
    });

    it("does not show that work", async () => {
        expect(
            await getVisibleRecords(secondSignIn.session, "tickets"),
        ).toEqual([]);
    });

    it("does not send that work", () => {
        expect(getServerRecords(phone, "tickets")).toEqual([]);
    });

    it("sends that work when the first user returns", async () => {
        await secondSignIn.controller.signOut();

        await signInAndSync(phone);
        await advanceTime();

        expect(getServerRecords(phone, "tickets")).toMatchObject([
            { raisedBy: phone.user.id },
        ]);
    });
});
