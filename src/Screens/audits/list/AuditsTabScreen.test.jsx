import { screen } from "@testing-library/react-native";
import {
    auditor,
    renderAuditApp,
    renderAuditRun,
    store,
    template,
} from "../../../../dev/testing/auditScenario";
import { buildAudit, buildUser } from "../../../../dev/testing/factories";
import {
    enterText,
    getButton,
    openTab,
    pressButton,
    restartApp,
} from "../../../../dev/testing/renderApp";

const audits = ["approved", "rejected", "in_review"].map(status =>
    buildAudit({ auditor, store, template, status }),
);

const listCards = () =>
    screen.queryAllByRole("button", { name: /Station Road/ });

it("says when there are no audits", async () => {
    await renderAuditApp();

    await openTab("Audits");

    expect(screen.getByText("No audits yet")).toBeOnTheScreen();
});

it.each([
    ["Pending audits: 2", [/Draft/, /Rejected by QC/]],
    ["Approved: 1", [/Approved/]],
])(
    "opens the entries that the tile %s counts",
    async (tileName, expectedTexts) => {
        await restartApp(await renderAuditRun({ audits }));

        await pressButton(tileName);

        expect(listCards()).toHaveLength(expectedTexts.length);
        expect(listCards().at(-1)).toHaveTextContent(expectedTexts.at(-1));
    },
);

it.each([
    [store.code, 3],
    ["daily station", 3],
    ["airport", 0],
])("finds entries by the search text %#", async (searchText, expectedCount) => {
    await renderAuditApp({ audits });
    await openTab("Audits");

    await enterText("Search audits", searchText);

    expect(listCards()).toHaveLength(expectedCount);
});

it("leaves an archived rejection out of the pending work", async () => {
    await renderAuditApp({
        audits: [{ ...audits[1], archivedAt: new Date().toISOString() }],
    });

    expect(getButton("Pending audits: 0")).toBeOnTheScreen();
    expect(screen.queryByText("Needs your attention")).toBeNull();
});

it("shows a manager the organisation's recent audit count", async () => {
    await renderAuditApp({ audits, user: buildUser({ role: "manager" }) });

    expect(getButton("Audits in 7 days: 3")).toBeOnTheScreen();
});
