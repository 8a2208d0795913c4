import { screen } from "@testing-library/react-native";
import { buildStore, buildUser } from "../../../dev/testing/factories";
import {
    getButton,
    openTab,
    pressButton,
    renderSignedInApp,
    restartApp,
    selectOption,
} from "../../../dev/testing/renderApp";
import { HOUR_MS } from "../../Config/durations";
import { getErrorMessage } from "../../Domain/errorMessages";

const STORE = buildStore({
    name: "मंडी चौक",
    code: "007",
    region: "North & East",
});
const PERIOD = { dateFrom: "2026-01-19", dateTo: "2026-03-15" };
const EMPTY_PAGE = { items: [], totalCount: 0, nextCursor: null };
const EMPTY_SUMMARY = {
    period: PERIOD,
    organisationHasAudits: true,
    scores: {
        averagePct: null,
        majorFails: 0,
        countedCount: 0,
        rejectedCount: 0,
        archivedCount: 0,
        notApplicableCount: 0,
    },
    trend: [],
    visits: { dueCount: 0, doneCount: 0 },
    ticketBacklog: {
        openCount: 0,
        inProgressCount: 0,
        unassignedCount: 0,
        overdueCount: 0,
    },
    resolutionTimes: [],
};
const SUMMARY = {
    ...EMPTY_SUMMARY,
    scores: {
        ...EMPTY_SUMMARY.scores,
        averagePct: 87.2,
        majorFails: 17,
        countedCount: 9,
        rejectedCount: 2,
    },
    trend: [
        {
            dateFrom: "2026-03-09",
            dateTo: "2026-03-15",
            averagePct: 87.2,
            auditCount: 9,
        },
    ],
    visits: { dueCount: 10, doneCount: 9 },
};
const STORE_PAGE = {
    ...EMPTY_PAGE,
    totalCount: 1,
    items: [
        {
            id: STORE.id,
            name: STORE.name,
            code: STORE.code,
            averagePct: 61.5,
            auditCount: 2,
            repeatFindingCount: 3,
        },
    ],
};

/** Opens Insights on stubbed aggregates. `queriesByPath` has the last query of each stubbed path. */
const openInsights = async (summary = SUMMARY) => {
    const phone = await renderSignedInApp({
        user: buildUser({ role: "manager" }),
        records: { stores: [STORE] },
    });
    const queriesByPath = {};
    const stubRoute = (path, createResponse) =>
        phone.server.setInterceptor(path, request => {
            queriesByPath[path] = Object.fromEntries(
                new URL(request.url).searchParams,
            );
            return createResponse();
        });
    stubRoute("/insights/summary", () => Response.json(summary));
    stubRoute("/insights/stores", () => Response.json(STORE_PAGE));
    [
        "questions",
        "categories",
        "auditors",
        "unaudited-stores",
        "visits",
    ].forEach(name =>
        stubRoute(`/insights/${name}`, () => Response.json(EMPTY_PAGE)),
    );
    stubRoute("/audits", () => Response.json(EMPTY_PAGE));
    stubRoute("/exports/findings", () => new Response("Store,Question\r\n"));
    await openTab("Insights");
    return { phone, queriesByPath };
};

const applyRegionFilter = async () => {
    await pressButton("Filters");
    await selectOption(/^Region/, STORE.region);
    await pressButton("Apply");
};

it("shows the average score and the lowest-scoring stores", async () => {
    await openInsights();

    expect(getButton(/Average score/)).toHaveTextContent(/87\.2%/);
    expect(getButton(/मंडी चौक/)).toHaveTextContent(/007 · 3 repeat findings/);
});

it("states how many audits the scores leave out", async () => {
    await openInsights();

    expect(screen.getByText("9 audits counted · 2 left out")).toBeOnTheScreen();
});

it.each([
    [/मंडी चौक/, { storeId: STORE.id }],
    ["Major fails: 17", { hasMajorFails: "true" }],
    [/Rejected by QC/, { inclusion: "rejected" }],
])("opens the audits behind %s", async (buttonName, expectedFilters) => {
    const { queriesByPath } = await openInsights();

    await pressButton(buttonName);

    expect(queriesByPath["/audits"]).toEqual({
        ...PERIOD,
        inclusion: "counted",
        ...expectedFilters,
    });
});

it("opens the audits of one point of the trend", async () => {
    const { queriesByPath } = await openInsights();

    await pressButton("Score trend");
    await pressButton(/9 Mar – 15 Mar/);

    expect(queriesByPath["/audits"].dateFrom).toBe("2026-03-09");
});

it("opens the missed visits behind the completion rate", async () => {
    const { queriesByPath } = await openInsights();

    await selectOption("Visits done: 90%", "Missed");

    expect(queriesByPath["/insights/visits"]).toEqual({
        ...PERIOD,
        isDone: "false",
    });
});

it("requests and names the selected region", async () => {
    const { queriesByPath } = await openInsights();

    await applyRegionFilter();

    expect(queriesByPath["/insights/summary"]).toEqual({
        period: "last_8_weeks",
        region: "North & East",
    });
    expect(screen.getByText("Last 8 weeks · North & East")).toBeOnTheScreen();
});

it("requires the dates of a custom period", async () => {
    await openInsights();

    await selectOption("Filters", "Choose dates");
    await pressButton("Apply");

    expect(screen.getByText("Choose the first day.")).toBeOnTheScreen();
});

it("shows the last result with its age after an offline restart", async () => {
    const { phone } = await openInsights();
    phone.server.setMode("offline");
    jest.setSystemTime(Date.now() + 3 * HOUR_MS);

    await restartApp(phone);
    await openTab("Insights");

    expect(
        screen.getByText("These figures are from 3 h ago."),
    ).toBeOnTheScreen();
    expect(getButton("Major fails: 17")).toBeOnTheScreen();
});

it.each([
    ["No scores in this period", true],
    ["No insights yet", false],
])(
    'shows "%s" when organisationHasAudits is %p',
    async (name, organisationHasAudits) => {
        await openInsights({ ...EMPTY_SUMMARY, organisationHasAudits });

        expect(screen.getByRole("heading", { name })).toBeOnTheScreen();
    },
);

it("shares the CSV file of the current filter", async () => {
    const { phone, queriesByPath } = await openInsights();
    await applyRegionFilter();

    await pressButton("Export");
    await pressButton(/Findings/);

    expect(queriesByPath["/exports/findings"]).toEqual({
        ...PERIOD,
        region: "North & East",
    });
    expect(String(phone.services.share.sharedFiles[0].content)).toBe(
        "Store,Question\r\n",
    );
});

it("reports a failed export and shares nothing", async () => {
    const { phone } = await openInsights();
    phone.server.setMode("offline");

    await pressButton("Export");
    await pressButton(/Findings/);

    expect(
        screen.getByText(getErrorMessage({ code: "network_error" })),
    ).toBeOnTheScreen();
    expect(phone.services.share.sharedFiles).toEqual([]);
});
