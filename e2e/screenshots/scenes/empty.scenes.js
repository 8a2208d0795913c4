import { captureScene, captureScreen } from "../support/captureScene";
import { test } from "../support/fixtures";

const EMPTY_ORGANISATION = { stores: [], templates: [] };

const TABS_BY_ROLE = {
    auditor: ["Home", "Plan", "Audits", "Tickets"],
    qc: ["Home", "Review", "Audits"],
    resolver: ["Home"],
    admin: ["Home", "Insights", "Manage"],
};

for (const [role, tabNames] of Object.entries(TABS_BY_ROLE)) {
    test(`${role}'s tabs`, async ({ createOrganisation, openApp }) => {
        const { users } = await createOrganisation(EMPTY_ORGANISATION);
        const app = await openApp(users[role]);
        for (const tabName of tabNames) {
            await app.openTab(tabName);
            await captureScene(app, `${role}-${tabName.toLowerCase()}`);
        }
    });
}

test("managed lists", async ({ createOrganisation, openApp }) => {
    const { users } = await createOrganisation(EMPTY_ORGANISATION);
    const app = await openApp(users.manager);
    await app.openTab("Manage");
    await captureScreen(app, /^Beat plans/, "plans");
    await captureScreen(app, /^Stores/, "stores");
    await captureScreen(app, /^Questionnaires/, "questionnaires");
});
