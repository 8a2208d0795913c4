import AxeBuilder from "@axe-core/playwright";
import { AppPage } from "./pages/AppPage";
import { AuditRunPage } from "./pages/AuditRunPage";
import { expect, test } from "./support/fixtures";

const DISABLED_RULES = [
    // Android and iOS have no landmarks.
    "landmark-one-main",
    "region",
];

/** For each role, its tabs and the buttons on each tab that open another screen. */
const SCREENS_BY_ROLE = {
    auditor: {
        Home: [/^Sync center/, /^Notifications/, "Account", /rejected by QC/],
        Plan: [/Planned$/],
        Audits: [],
        Tickets: ["Raise ticket"],
    },
    qc: { Home: [], Review: [/flags/] },
    resolver: { Home: [/^Dairy chiller/] },
    manager: {
        Home: [],
        Insights: [],
        Audits: [],
        Manage: [/^Beat plans/, /^Stores/, /^Questionnaires/, /^Users/],
    },
    admin: { Manage: [/^Settings/] },
};

const expectNoViolations = async ({ page }, screenName) => {
    await expect(
        page.getByRole("progressbar", { name: "Loading", exact: true }),
    ).toHaveCount(0);
    const { violations } = await new AxeBuilder({ page })
        // Runs in the page itself, which is faster and is enough without frames.
        .setLegacyMode()
        .disableRules(DISABLED_RULES)
        .analyze();
    const descriptions = violations.flatMap(({ id, nodes }) =>
        nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`),
    );
    expect.soft(descriptions, `axe violations on ${screenName}`).toEqual([]);
};

const expectAccessibleTabs = async (app, buttonNamesByTab) => {
    for (const [tabName, buttonNames] of Object.entries(buttonNamesByTab)) {
        await app.openTab(tabName);
        await expectNoViolations(app, tabName);
        for (const buttonName of buttonNames) {
            await app.getButton(buttonName).first().click();
            await expectNoViolations(app, `${tabName} > ${buttonName}`);
            await app.pressButton("Go back");
        }
    }
};

for (const [role, buttonNamesByTab] of Object.entries(SCREENS_BY_ROLE)) {
    test(`the main screens of the ${role} role have no axe violations`, async ({
        demoUsers,
        openPhone,
    }) => {
        const app = new AppPage(await openPhone(demoUsers[role]));

        await expectAccessibleTabs(app, buttonNamesByTab);
    });
}

test("Sign-in with field errors has no axe violations", async ({
    openPhone,
}) => {
    const app = new AppPage(await openPhone());

    await app.pressButton("Sign in");

    await expectNoViolations(app, "Sign-in");
});

test("Audit run and its sheet have no axe violations", async ({
    createOrganisation,
    openPhone,
}) => {
    const { users } = await createOrganisation({ plans: [{}] });
    const app = new AuditRunPage(await openPhone(users.auditor));
    await app.startAuditAtNextStop();

    await app.answerQuestion(1, "No");
    await expectNoViolations(app, "Audit run");

    await app.pressButton("Page overview");
    await expectNoViolations(app, "Page overview");
});
