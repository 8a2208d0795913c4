import { screen } from "@testing-library/react-native";
import {
    buildAudit,
    buildStore,
    buildTemplate,
    buildUser,
} from "../../../../dev/testing/factories";
import {
    enterText,
    getButton,
    openTab,
    pressButton,
    renderSignedInApp,
    selectOption,
    settleApp,
} from "../../../../dev/testing/renderApp";
import { SECOND_MS } from "../../../Config/durations";

const openAuditsTab = async (role = "manager") => {
    const auditor = buildUser({ name: "Arun Kumar" });
    const template = buildTemplate();
    const stores = [
        buildStore({ name: "Old Town" }),
        buildStore({ name: "Market Square" }),
    ];
    const audits = [
        buildAudit({
            auditor,
            template,
            store: stores[0],
            status: "approved",
            archivedAt: new Date().toISOString(),
        }),
        buildAudit({ auditor, template, store: stores[1], status: "rejected" }),
    ];
    await renderSignedInApp({
        user: buildUser({ role }),
        otherUsers: [auditor],
        records: { stores, templates: [template], audits },
    });
    await openTab("Audits");
};

const searchAudits = async searchText => {
    await enterText("Search audits", searchText);
    await settleApp(SECOND_MS);
};

it.each(["manager", "qc"])(
    "lists the audits of other users for the role %s, marking archived ones",
    async role => {
        await openAuditsTab(role);

        expect(getButton(/Old Town/)).toHaveTextContent(/Archived/);
    },
);

it("does not offer the history to an auditor", async () => {
    await openAuditsTab("auditor");

    expect(screen.queryByRole("radio", { name: "All" })).toBeNull();
});

it("searches by store name", async () => {
    await openAuditsTab();

    await searchAudits("market");

    expect(getButton(/Arun Kumar/)).toHaveTextContent(/Market Square/);
});

it("filters by status", async () => {
    await openAuditsTab();

    await selectOption("Status: Any status", "Approved");

    expect(getButton(/Arun Kumar/)).toHaveTextContent(/Old Town/);
});

it("restores the list after a search without results", async () => {
    await openAuditsTab();
    await searchAudits("harbour");

    await pressButton("Show all");
    await settleApp(SECOND_MS);

    expect(screen.getAllByRole("button", { name: /Arun Kumar/ })).toHaveLength(
        2,
    );
});
