import { screen } from "@testing-library/react-native";
import { offsetPosition } from "../../../dev/fakes/fakeLocation";
import {
    getButton,
    getHeading,
    pressButton,
    restartApp,
    resumeApp,
    setConnected,
    settleApp,
} from "../../../dev/testing/renderApp";
import {
    nearStore,
    renderAuditorApp,
} from "../../../dev/testing/visitScenario";
import { DAY_MS, MINUTE_MS } from "../../Config/durations";

const AWAY_POSITION = offsetPosition(nearStore, 400);

const listServerCheckIns = ({ server }) =>
    server.database.getRecords("checkIns");

const checkInFrom = async position => {
    const phone = await renderAuditorApp();
    phone.services.location.setPosition(position);
    await pressButton("Check in");
    return phone;
};

const checkInWithPermission = async status => {
    const phone = await renderAuditorApp();
    phone.services.permissions.setStatus("location", status);
    await pressButton("Check in");
    return phone;
};

describe("Check-in", () => {
    it("passes at the store and offers Start audit", async () => {
        const phone = await checkInFrom(nearStore);

        expect(getHeading("You're checked in")).toBeOnTheScreen();
        expect(getButton("Start audit")).toBeEnabled();
        expect(listServerCheckIns(phone)).toMatchObject([{ passed: true }]);
    });

    it("stores a failed attempt outside the store area", async () => {
        const phone = await checkInFrom(AWAY_POSITION);

        expect(getHeading("Outside store area (400 m)")).toBeOnTheScreen();
        expect(listServerCheckIns(phone)).toMatchObject([
            { distanceM: 400, passed: false },
        ]);
    });

    it("names weak accuracy as the cause of a failure", async () => {
        await checkInFrom({ ...offsetPosition(nearStore, 35), accuracyM: 180 });

        await settleApp(4000);

        expect(getHeading("Outside store area (35 m)")).toBeOnTheScreen();
        expect(screen.getByText(/GPS accuracy is too low/)).toBeOnTheScreen();
    });

    it("does not pass with a cached position", async () => {
        const phone = await checkInFrom({
            ...nearStore,
            timestamp: Date.now() - MINUTE_MS,
        });

        await settleApp(20_000);

        expect(getHeading("Couldn't find your location")).toBeOnTheScreen();
        expect(listServerCheckIns(phone)).toEqual([]);
    });

    it("says when location is turned off", async () => {
        const { services } = await checkInFrom(null);

        services.location.setError("unavailable");
        await settleApp(4000);

        expect(getHeading("Location is turned off")).toBeOnTheScreen();
    });

    it.each([
        ["denied", "Allow location to check in"],
        ["blocked", "Location access is blocked"],
        ["approximate", "Precise location is off"],
    ])(
        "explains the %s permission and links to Settings",
        async (status, title) => {
            const { services } = await checkInWithPermission(status);

            await pressButton("Open Settings");

            expect(getHeading(title)).toBeOnTheScreen();
            expect(services.permissions.getSettingsOpenCount()).toBe(1);
        },
    );

    it("continues when the user returns from Settings with the permission", async () => {
        const phone = await checkInWithPermission("blocked");

        phone.services.permissions.setStatus("location", "granted");
        await resumeApp(phone);

        expect(getHeading("You're checked in")).toBeOnTheScreen();
    });

    it("does not prompt again when the app resumes without the permission", async () => {
        const phone = await checkInWithPermission("denied");

        await resumeApp(phone);

        const { requestedNames } = phone.services.permissions;
        expect(requestedNames.filter(name => name === "location")).toHaveLength(
            1,
        );
    });

    it("stores nothing after the user leaves while it is locating", async () => {
        const phone = await checkInFrom(null);

        await pressButton("Go back");
        phone.services.location.setPosition(nearStore);
        await settleApp();

        expect(listServerCheckIns(phone)).toEqual([]);
    });

    it("keeps an offline check-in across a restart", async () => {
        const phone = await renderAuditorApp();
        await setConnected(phone, false);
        await pressButton("Check in");

        await restartApp(phone);

        expect(getButton("Start audit")).toBeEnabled();
    });

    it("shows an error instead of success when storage is full", async () => {
        const { services } = await renderAuditorApp();
        services.createStorage.setWriteError(new Error("The disk is full."));

        await pressButton("Check in");

        expect(getHeading("Couldn't check in")).toBeOnTheScreen();
        expect(screen.getByText(/Free up some space/)).toBeOnTheScreen();
    });

    it("stops offering Retry when the visit's date has ended", async () => {
        const phone = await checkInFrom(AWAY_POSITION);

        jest.setSystemTime(Date.now() + DAY_MS);
        await resumeApp(phone);

        expect(getHeading("This visit isn't today")).toBeOnTheScreen();
        expect(screen.queryByRole("button", { name: "Retry" })).toBeNull();
    });
});

describe("Retry", () => {
    it("pulls a moved store pin first", async () => {
        const { server } = await checkInFrom(AWAY_POSITION);
        server.putRecords({ stores: [{ ...nearStore, ...AWAY_POSITION }] });

        await pressButton("Retry");

        expect(getHeading("You're checked in")).toBeOnTheScreen();
    });

    it("waits at most 3 s for a slow pull", async () => {
        const { server, services } = await checkInFrom(AWAY_POSITION);
        server.setInterceptor(
            "/sync",
            ({ signal }) =>
                new Promise((_, reject) =>
                    signal.addEventListener("abort", () =>
                        reject(signal.reason),
                    ),
                ),
        );
        services.location.setPosition(nearStore);

        await pressButton("Retry");
        await settleApp(3000);

        expect(getHeading("You're checked in")).toBeOnTheScreen();
    });
});
