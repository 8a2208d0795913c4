import { screen } from "@testing-library/react-native";
import { buildPlanScenario } from "../../../../dev/testing/planScenario";
import {
    getHeading,
    pressButton,
    pressSwitch,
    renderSignedInApp,
    resumeApp,
    selectOption,
    setConnected,
} from "../../../../dev/testing/renderApp";
import { sortBy } from "../../../Domain/arrays";
import { addCalendarDays, formatDate } from "../../../Domain/dates";

const openPlanDay = async statuses => {
    const scenario = buildPlanScenario(statuses);
    const phone = await renderSignedInApp(scenario);
    await pressButton("View plans");
    return { ...scenario, phone };
};

const listServerVisits = ({ server }, assignee) =>
    sortBy(server.database.getRecords("visits"), visit => visit.order).filter(
        visit => visit.assigneeId === assignee.id,
    );

const listServerStoreNames = (phone, assignee) =>
    listServerVisits(phone, assignee).map(
        visit => phone.server.database.getRecord("stores", visit.storeId).name,
    );

const startNorthPlan = async () => {
    await pressButton(/^Karthik Iyer/);
    await pressButton("Add stores");
    await selectOption("Region: All regions", "North");
    await pressButton("Select all");
    await pressButton("Add 2 stores");
};

const openEditForm = async () => {
    await pressButton(/Priya Raman/);
    await pressButton("Edit plan");
};

describe("a new plan", () => {
    it("shows at once offline", async () => {
        const { phone } = await openPlanDay();
        await setConnected(phone, false);
        await startNorthPlan();

        await pressButton("Assign plan");

        expect(screen.getByText("0 of 2 audited")).toBeVisible();
    });

    it("is sent after reconnecting", async () => {
        const { phone, colleague } = await openPlanDay();
        await setConnected(phone, false);
        await startNorthPlan();
        await pressButton("Assign plan");

        await setConnected(phone, true);

        expect(listServerStoreNames(phone, colleague)).toEqual([
            "Airport Road",
            "Temple Street",
        ]);
    });

    it("counts the visits that a repeat creates", async () => {
        await openPlanDay();
        await startNorthPlan();

        await pressSwitch("Repeat weekly");

        expect(screen.getByText(/^8 visits on 4 days/)).toBeVisible();
    });

    it("continues with the same auditor on the next day", async () => {
        await openPlanDay();
        await startNorthPlan();

        await pressButton("Assign, then plan the next day");

        const expectedDate = formatDate(
            addCalendarDays(Date.now(), 1),
            "EEE d MMM yyyy",
        );
        expect(screen.getByLabelText("Auditor: Karthik Iyer")).toBeVisible();
        expect(screen.getByLabelText(`Date: ${expectedDate}`)).toBeVisible();
    });

    it("can be corrected after a store was deactivated meanwhile", async () => {
        const { phone, colleague, records } = await openPlanDay();
        await startNorthPlan();
        phone.server.putRecords({
            stores: [{ ...records.stores[0], active: false }],
        });
        await pressButton("Assign plan");

        await pressButton("Review");
        await pressButton("Actions for Airport Road");
        await pressButton("Remove from plan");
        await pressButton("Assign plan");

        expect(listServerStoreNames(phone, colleague)).toEqual([
            "Temple Street",
        ]);
    });
});

describe("editing a plan", () => {
    it("reorders its visits", async () => {
        const { phone, auditor } = await openPlanDay(["planned", "planned"]);
        await openEditForm();

        await pressButton("Move Lake View up");
        await pressButton("Save plan");

        expect(listServerStoreNames(phone, auditor)).toEqual([
            "Lake View",
            "Airport Road",
        ]);
    });

    it("changes the questionnaire of every visit that has not started", async () => {
        const { phone, auditor, records } = await openPlanDay([
            "checked_in",
            "planned",
        ]);
        await openEditForm();

        await selectOption(/^Questionnaire for all/, "Food safety");
        await pressButton("Save plan");

        expect(
            listServerVisits(phone, auditor).map(visit => visit.templateId),
        ).toEqual(records.templates.map(({ id }) => id));
    });

    it("says that the plan is unavailable when a pull removes it", async () => {
        const { phone, records } = await openPlanDay(["planned"]);
        await openEditForm();
        phone.server.database.writeChanges({
            removedIds: {
                beatPlans: [records.beatPlans[0].id],
                visits: [records.visits[0].id],
            },
        });

        await resumeApp(phone);

        expect(getHeading("No longer available")).toBeVisible();
    });

    it("keeps the input when another manager edited first", async () => {
        const { phone, auditor, records } = await openPlanDay([
            "planned",
            "planned",
        ]);
        await openEditForm();
        await pressButton("Move Lake View up");
        phone.server.putRecords({ beatPlans: records.beatPlans });
        await pressButton("Save plan");

        await pressButton("Review");
        expect(
            screen.getByText(/Their version has:.*Airport Road, Lake View/),
        ).toBeVisible();
        await pressButton("Save plan");

        expect(listServerStoreNames(phone, auditor)).toEqual([
            "Lake View",
            "Airport Road",
        ]);
    });
});

it("keeps an audited visit when its plan is deleted", async () => {
    const { phone, auditor } = await openPlanDay(["audited", "planned"]);
    await pressButton(/Priya Raman/);

    await pressButton("Plan actions");
    await pressButton("Delete plan");
    await pressButton("Delete");

    expect(listServerStoreNames(phone, auditor)).toEqual(["Airport Road"]);
});

const reassignAllVisits = async () => {
    await pressButton("Select visits");
    await pressButton("Select all");
    await pressButton(/^Change \d+ visit/);
    await pressButton(/^Reassign/);
    await selectOption(/^To auditor/, "Karthik Iyer");
    await pressButton("Reassign");
};

describe("a selection", () => {
    it("reassigns the visits that have not started", async () => {
        const { phone, colleague } = await openPlanDay([
            "checked_in",
            "planned",
            "planned",
        ]);

        await reassignAllVisits();

        expect(listServerStoreNames(phone, colleague)).toEqual([
            "Lake View",
            "Temple Street",
        ]);
    });

    it("reopens with its target after a refusal", async () => {
        const { phone, colleague } = await openPlanDay(["planned"]);
        phone.server.setMode("refusing");
        await reassignAllVisits();
        phone.server.setMode("online");

        await pressButton("Review");
        await pressButton("Change 1 visit");
        await pressButton(/^Reassign/);
        await pressButton("Reassign");

        expect(listServerStoreNames(phone, colleague)).toEqual([
            "Airport Road",
        ]);
    });

    it("does not cancel selected visits that a filter hides", async () => {
        const { phone, auditor } = await openPlanDay(["planned", "planned"]);
        await pressButton("Select visits");
        await pressButton("Select all");
        await selectOption("Store: All stores", /Lake View/);

        await pressButton("Change 1 visit");
        await pressButton(/^Cancel visits/);
        await pressButton("Cancel 1 visit");

        expect(listServerStoreNames(phone, auditor)).toEqual(["Airport Road"]);
    });
});
