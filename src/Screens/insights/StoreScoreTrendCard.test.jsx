import { screen } from "@testing-library/react-native";
import {
    buildAudit,
    buildStore,
    buildTemplate,
    buildUser,
} from "../../../dev/testing/factories";
import {
    getButton,
    openLink,
    renderSignedInApp,
} from "../../../dev/testing/renderApp";
import { DAY_MS } from "../../Config/durations";

/** Opens a store that has one audit for each of `auditOverrides`, newest first. */
const openStore = async auditOverrides => {
    const auditor = buildUser();
    const store = buildStore();
    const template = buildTemplate();
    const audits = auditOverrides.map((overrides, index) =>
        buildAudit({
            auditor,
            store,
            template,
            submittedAt: new Date(Date.now() - index * DAY_MS).toISOString(),
            ...overrides,
        }),
    );
    const phone = await renderSignedInApp({
        user: buildUser({ role: "manager" }),
        otherUsers: [auditor],
        records: { stores: [store], templates: [template], audits },
    });
    await openLink(phone, `stores/${store.id}`);
};

it("calculates the change without rejected and inapplicable audits", async () => {
    await openStore([
        { scorePct: 10, status: "rejected" },
        { scorePct: 72.5 },
        { scorePct: 80 },
        { hasApplicableAnswers: false },
    ]);

    expect(screen.getByText("Down 7.5 points")).toBeOnTheScreen();
});

it("shows no trend for a single audit", async () => {
    await openStore([{ scorePct: 80 }]);

    expect(getButton(/80\.0%/)).toBeOnTheScreen();
    expect(screen.queryByRole("heading", { name: "Score trend" })).toBeNull();
});
