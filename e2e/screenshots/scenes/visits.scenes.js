import { BeatPlanPage } from "../../pages/BeatPlanPage";
import { CheckInPage } from "../../pages/CheckInPage";
import { captureScene, captureScreen } from "../support/captureScene";
import { test } from "../support/fixtures";

const CHECK_IN_PROBLEMS = [
    {
        name: "denied",
        device: { location: "denied" },
        text: /^Allow location/,
    },
    { name: "blocked", device: { location: "blocked" }, text: /is blocked$/ },
    {
        name: "approximate",
        device: { location: "approximate" },
        text: /^Precise location/,
    },
    {
        name: "outside",
        device: { position: "away" },
        text: /^Outside store area/,
    },
    {
        name: "weak-gps",
        device: { position: "weak" },
        text: /accuracy is too low/,
    },
    { name: "location-off", device: { position: "off" }, text: /turned off$/ },
];

test("beat plan", async ({ openDemoApp }) => {
    const app = await openDemoApp("auditor", BeatPlanPage);
    await app.openPlan();
    await captureScene(app, "plan");
    await captureScreen(app, /Planned$/, "store", { maxPageCount: 4 });

    await app.phone.setDevice({ network: "offline" });
    await app.page.getByRole("radio").nth(1).click();
    await captureScene(app, "plan-offline");
    await captureScreen(app, /Planned$/, "store-future-visit");
});

test("map", async ({ openDemoApp }) => {
    const app = await openDemoApp("auditor", BeatPlanPage);
    const sceneNames = {
        working: "map",
        tileFailure: "map-error",
        noToken: "map-not-set-up",
    };
    for (const [map, name] of Object.entries(sceneNames)) {
        await app.phone.setDevice({ map });
        await app.page.reload();
        await app.openPlan();
        await app.getByRole("radio", "Map").click();
        await captureScene(app, name);
    }
});

test("check-in", async ({ openDemoApp }) => {
    const app = await openDemoApp("auditor", CheckInPage);
    await app.page.clock.install();
    await app.phone.setDevice({ position: "weak" });
    await captureScreen(app, "Check in", "check-in-locating");

    // The weak position expires before the wait for a better one ends.
    await app.pressButton("Check in");
    await app.getText(/^Finding your location/).waitFor();
    await app.page.clock.fastForward("31");
    await app.getText("Couldn't find your location").waitFor();
    await captureScene(app, "check-in-timeout");
    await app.pressButton("Go back");

    for (const { name, device, text } of CHECK_IN_PROBLEMS) {
        await app.phone.setDevice({ location: "granted", ...device });
        await app.pressButton("Check in");
        await app.getText(text).waitFor();
        await captureScene(app, `check-in-${name}`);
        await app.pressButton("Go back");
    }

    await app.phone.setDevice({ position: "atStore" });
    await app.checkInAtNextStop();
    await captureScene(app, "check-in-passed");
});
