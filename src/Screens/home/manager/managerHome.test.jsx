import { screen } from "@testing-library/react-native";
import {
    buildAudit,
    buildStore,
    buildTicket,
    buildUser,
} from "../../../../dev/testing/factories";
import { buildPlanScenario } from "../../../../dev/testing/planScenario";
import {
    enterText,
    getButton,
    pressButton,
    renderSignedInApp,
    restartApp,
    setConnected,
} from "../../../../dev/testing/renderApp";
import { DAY_MS } from "../../../Config/durations";

const getPastTime = dayCount =>
    new Date(Date.now() - dayCount * DAY_MS).toISOString();

const renderManagerHome = userOverrides => {
    const { user, otherUsers, auditor, records } = buildPlanScenario([
        "audited",
        "planned",
    ]);
    const parts = {
        auditor,
        store: records.stores[0],
        template: records.templates[0],
    };
    const visit = records.visits[1];
    return renderSignedInApp({
        user: { ...user, ...userOverrides },
        otherUsers,
        records: {
            ...records,
            checkIns: [
                {
                    id: visit.id,
                    visitId: visit.id,
                    visitDate: visit.date,
                    userId: auditor.id,
                    passed: false,
                    distanceM: 400,
                    accuracyM: 12,
                    at: getPastTime(0),
                },
            ],
            audits: [
                buildAudit({ ...parts, majorFails: 3 }),
                buildAudit({
                    ...parts,
                    status: "rejected",
                    reviewedAt: getPastTime(5),
                }),
            ],
            tickets: [
                buildTicket({
                    raiser: auditor,
                    store: parts.store,
                    dueAt: getPastTime(1),
                }),
                buildTicket({ raiser: auditor, store: parts.store }),
            ],
        },
    });
};

it("shows the team's progress and each figure to follow up", async () => {
    await renderManagerHome();

    expect(screen.getByText("1 of 2 visits audited")).toBeVisible();
    expect(getButton(/^New major findings: 3/)).toBeVisible();
    expect(getButton(/^QC backlog: 1/)).toBeVisible();
    expect(getButton(/^Unassigned tickets: 2/)).toBeVisible();
    expect(getButton(/^Overdue tickets: 1/)).toBeVisible();
});

it("omits the figures of modules that the manager lacks", async () => {
    await renderManagerHome({ modules: ["tickets"] });

    expect(screen.getByText("Overdue tickets")).toBeVisible();
    expect(
        screen.queryByText(/Team today|Rejected audits|QC backlog/),
    ).toBeNull();
});

it("keeps the server's figures for a cold start offline", async () => {
    const phone = await renderManagerHome();
    await setConnected(phone, false);

    await restartApp(phone);

    expect(screen.getByText("Oldest unfixed for 5 days")).toBeVisible();
});

it("lists the visits with only failed check-ins", async () => {
    await renderManagerHome();

    await pressButton(/^Couldn't check in: 1/);

    expect(
        screen.getByText(/1 failed check-in.*400.m from the store/),
    ).toBeVisible();
});

it("removes a rejected audit from its list when it is archived offline", async () => {
    await setConnected(await renderManagerHome(), false);
    await pressButton(/^Rejected audits: 1/);

    await pressButton("Archive the audit of Airport Road");
    await enterText("Reason", "The store has closed.");
    await pressButton("Archive");

    expect(screen.getByText("No rejected audits")).toBeVisible();
});

describe("a new organisation", () => {
    const renderNewOrganisation = () =>
        renderSignedInApp({
            user: buildUser({ role: "admin" }),
            records: { stores: [buildStore()] },
        });

    it("marks finished set-up steps and offers the next", async () => {
        await renderNewOrganisation();

        expect(screen.getByText("1 of 4 done")).toBeVisible();
        expect(getButton("Next: publish a questionnaire")).toBeVisible();
    });

    it("names the missing step in place of an empty plan list", async () => {
        await renderNewOrganisation();

        await pressButton("Beat plans: 0");

        expect(screen.getByText("Publish a questionnaire first")).toBeVisible();
    });
});
