import { AuditRunPage } from "../../pages/AuditRunPage";
import { submitAudit } from "../../support/submitAudit";
import { captureScene, captureScreen } from "../support/captureScene";
import { test } from "../support/fixtures";

const STORE = {
    name: "Sri Meenakshi Sundareswarar Hypermarket and Food Court",
    addressText:
        "Units 14–18, Lower Ground Floor, Vishaal de Mall, 31 Gokhale Road, Chinna Chokkikulam, Madurai 625002",
    region: "Southern Tamil Nadu and Puducherry",
};
const CATEGORY = {
    name: "Emergency exits, extinguishers and first-aid equipment",
    questions: [
        {
            text: "Are all emergency exits, including those in the stockroom and the loading bay, unlocked, lit and free of obstructions?",
            severity: "major",
        },
        { text: "Is the first-aid kit stocked?" },
    ],
};
const DESCRIPTION = {
    name: "Thiruvananthapuram Cooperative Supermarkets Private Limited",
    users: {
        auditor: {
            name: "Venkatanarasimharajuvaripeta Subramaniam-Chandrasekaran",
        },
    },
    stores: [STORE, { ...STORE, name: `${STORE.name} (East Wing)` }],
    templates: [
        {
            name: "Quarterly health, safety and fire compliance inspection",
            categories: [CATEGORY],
        },
    ],
    plans: [{}],
};

/** Resolves the users of an organisation with long names, one audit and one ticket. */
const createRecords = async (createOrganisation, createApiClient) => {
    const organisation = await createOrganisation(DESCRIPTION);
    const { users, stores, visits } = organisation;
    const client = createApiClient(users.auditor);
    await submitAudit(client, organisation, visits[0], ["no", "yes"]);
    await client.sendItem({
        entity: "ticket",
        op: "create",
        payload: {
            storeId: stores[0].id,
            category: "Air conditioning",
            priority: "medium",
            description:
                "Both units above the tills drip onto the floor whenever they run for more than an hour, and the staff have put buckets in the queue.",
            deviceAt: new Date().toISOString(),
        },
    });
    return users;
};

test("auditor", async ({ createApiClient, createOrganisation, openApp }) => {
    const users = await createRecords(createOrganisation, createApiClient);
    const app = await openApp(users.auditor, AuditRunPage);
    await captureScene(app, "home");
    await captureScreen(app, "Account", "account");
    await app.openTab("Plan");
    await captureScene(app, "plan");
    await captureScreen(app, /Audited$/, "store");
    await app.openTab("Tickets");
    await captureScene(app, "tickets");
    await captureScreen(app, /^Both units/, "ticket", { maxPageCount: 2 });

    await app.phone.setDevice({ network: "offline" });
    await app.openTab("Home");
    await app.startAuditAtNextStop();
    await captureScene(app, "audit-run");
    await app.pressButton("Go back");
    await captureScene(app, "home-offline");
});

test("manager", async ({ createApiClient, createOrganisation, openApp }) => {
    const users = await createRecords(createOrganisation, createApiClient);
    const app = await openApp(users.manager);
    await captureScreen(app, /^Stores: /, "stores");
    await captureScreen(app, /^Questionnaires: /, "questionnaires");

    await app.pressButton(/^QC backlog/);
    await captureScene(app, "qc-queue");
    await captureScreen(app, /Waiting/, "qc-review", { maxPageCount: 2 });
    await app.pressButton("Go back");

    await app.openTab("Insights");
    await captureScene(app, "insights", { maxPageCount: 3 });
    await app.openTab("Audits");
    await captureScene(app, "audits");
    await captureScreen(app, /%/, "audit-summary", { maxPageCount: 3 });

    await app.openTab("Manage");
    await app.pressButton(/^Beat plans/);
    await app.pressButton(/^Venkata/);
    await captureScene(app, "plan-detail");
    await captureScreen(app, "Edit plan", "plan-edit");
});
