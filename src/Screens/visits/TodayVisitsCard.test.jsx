import { screen } from "@testing-library/react-native";
import { getButton } from "../../../dev/testing/renderApp";
import {
    buildOwnVisit,
    farStore,
    renderAuditorApp,
} from "../../../dev/testing/visitScenario";

describe("Today's visits on Home", () => {
    it("shows the progress and the first planned visit as the next stop", async () => {
        await renderAuditorApp({
            visits: [
                buildOwnVisit({ status: "audited" }),
                buildOwnVisit({ order: 1, store: farStore }),
            ],
        });

        expect(screen.getByText("1/2")).toBeOnTheScreen();
        expect(screen.getByText("1 store to go")).toBeOnTheScreen();
        expect(getButton(/Airport Road/)).toHaveTextContent(
            /Next stop · 4\.8 km away/,
        );
    });

    it("links to the plan for the visits that do not fit", async () => {
        await renderAuditorApp({
            visits: Array.from({ length: 8 }, (_, order) =>
                buildOwnVisit({ order }),
            ),
        });

        expect(getButton("2 more visits")).toBeOnTheScreen();
    });

    it("says when every visit is audited", async () => {
        await renderAuditorApp({
            visits: [buildOwnVisit({ status: "audited" })],
        });

        expect(screen.getByText("All done for today")).toBeOnTheScreen();
        expect(screen.queryByRole("button", { name: "Check in" })).toBeNull();
    });

    it("names the next planned date when today has no visit", async () => {
        await renderAuditorApp({
            visits: [buildOwnVisit({ date: "2027-01-09" })],
        });

        expect(getButton(/No visits planned today/)).toHaveTextContent(
            /Next visits: Tomorrow/,
        );
    });

    it("counts the unfinished visits of seven days in the tile", async () => {
        const dates = ["2027-01-07", "2027-01-08", "2027-01-14", "2027-01-15"];

        await renderAuditorApp({
            visits: dates.map(date => buildOwnVisit({ date })),
        });

        expect(getButton("Visits in 7 days: 2")).toBeOnTheScreen();
    });
});
