import { screen } from "@testing-library/react-native";
import {
    getButton,
    getHeading,
    openLink,
    openTab,
    pressButton,
    pressRadio,
    resumeApp,
    setConnected,
} from "../../../dev/testing/renderApp";
import {
    buildOwnVisit,
    farStore,
    renderAuditorApp,
} from "../../../dev/testing/visitScenario";

const listVisitRows = () => screen.getAllByRole("button", { name: /Road/ });

const openPlan = async options => {
    const phone = await renderAuditorApp(options);
    await openTab("Plan");
    return phone;
};

describe("Beat plan", () => {
    it("lists today's visits in planned order with distance and status", async () => {
        await openPlan({
            visits: [
                buildOwnVisit({ order: 5 }),
                buildOwnVisit({
                    order: 2,
                    store: farStore,
                    status: "checked_in",
                }),
            ],
        });

        const [firstRow, secondRow] = listVisitRows();
        expect(firstRow).toHaveTextContent(
            /^1Airport Road.*4\.8 kmChecked in$/,
        );
        expect(secondRow).toHaveTextContent(/^2Station Road.*0 mPlanned$/);
    });

    it("omits distances instead of prompting for permission", async () => {
        const { services } = await renderAuditorApp();
        services.permissions.setStatus("location", "denied");

        await openTab("Plan");

        expect(screen.getByText("Daily standards")).toBeOnTheScreen();
        expect(services.permissions.requestedNames).not.toContain("location");
    });

    it("shows the date that is chosen in the week strip", async () => {
        await openPlan({
            visits: [
                buildOwnVisit(),
                buildOwnVisit({ date: "2027-01-10", store: farStore }),
            ],
        });

        await pressRadio("Sunday 10 January, has visits");

        expect(getButton(/Road/)).toHaveTextContent(/Airport Road/);
    });

    it("explains a link to a plan that has left the phone", async () => {
        await openLink(await openPlan(), "plan/2026-12-20");

        expect(
            screen.getByText("This plan is no longer on your phone"),
        ).toBeOnTheScreen();
    });

    it("shows a past visit as missed while offline", async () => {
        const phone = await openPlan({
            visits: [buildOwnVisit({ date: "2027-01-07" })],
        });
        await setConnected(phone, false);

        await pressButton("Choose a date");
        await pressButton(/\b7 January/);

        expect(listVisitRows()[0]).toHaveTextContent(/Missed/);
    });

    it("is empty after its only visit is cancelled", async () => {
        const visit = buildOwnVisit();
        const phone = await openPlan({ visits: [visit] });

        phone.server.putRecords({
            visits: [{ ...visit, isRemoved: true }],
        });
        await resumeApp(phone);

        expect(getHeading("No visits planned today")).toBeOnTheScreen();
    });

    it("leads from an empty day to the next visits", async () => {
        await openPlan({ visits: [buildOwnVisit({ date: "2027-01-20" })] });

        await pressButton("Next visits: 20 Jan");

        expect(getHeading("1 visit")).toBeOnTheScreen();
    });
});

describe("Beat plan map", () => {
    it("has one pin per store, which opens the store's next visit", async () => {
        await openPlan({
            visits: [
                buildOwnVisit({ status: "audited" }),
                buildOwnVisit({ order: 1 }),
            ],
        });
        await pressRadio("Map");

        await pressButton("Station Road");

        expect(screen.getByText("Stop 2")).toBeOnTheScreen();
    });

    it("recovers from a tile failure with Retry", async () => {
        const { services } = await openPlan();
        services.StoreMap.setLoadFailure(true);
        await pressRadio("Map");
        const notice = screen.getByText("Couldn't load the map");

        services.StoreMap.setLoadFailure(false);
        await pressButton("Retry");

        expect(notice).not.toBeOnTheScreen();
    });

    it("leads back to the list when the build has no map token", async () => {
        await openPlan({ serviceOverrides: { StoreMap: null } });
        await pressRadio("Map");

        await pressButton("Show list");

        expect(listVisitRows()).toHaveLength(1);
    });
});
