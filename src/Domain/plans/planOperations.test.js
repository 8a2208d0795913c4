import idVectors from "../../../contract/vectors/planIds.json";
import { createFakeDatabase } from "../../../dev/fakes/server/fakeDatabase";
import {
    buildStore,
    buildTemplate,
    buildUser,
    buildVisit,
} from "../../../dev/testing/factories";
import { sortBy } from "../arrays";
import { getOutboxEntity } from "../outboxEntities";
import { buildSelectionChange } from "./planFormValues";
import { derivePlanId, deriveVisitId } from "./planIds";
import { previewNewPlan, previewSelection } from "./planPreviews";
import { inferSchedule, listScheduleDates } from "./planSchedule";

const MONDAY = "2091-01-08";
const TUESDAY = "2091-01-09";
const PAST_DATE = "2091-01-01";
const NOW = Date.parse(`${MONDAY}T09:00:00`);
const assignee = buildUser();
const colleague = buildUser();
const template = buildTemplate();
const [firstStore, secondStore] = [buildStore(), buildStore()];
const inactiveStore = buildStore({ name: "Old Mill", active: false });

const buildMondayVisit = overrides =>
    buildVisit({
        assignee,
        store: firstStore,
        template,
        date: MONDAY,
        ...overrides,
    });

const buildPayload = (stores, dates = [MONDAY]) => ({
    assigneeId: assignee.id,
    dates,
    visits: stores.map(store => ({
        storeId: store.id,
        templateId: template.id,
    })),
});

const createView = visits => {
    const view = createFakeDatabase();
    view.writeChanges({
        records: {
            users: [assignee, colleague],
            stores: [firstStore, secondStore, inactiveStore],
            templates: [template],
            visits,
        },
    });
    return view;
};

const applyCreate = (view, entity, payload) => {
    const item = {
        entity,
        op: "create",
        entityId: idVectors[0].batchId,
        payload,
        createdAt: new Date(NOW).toISOString(),
    };
    view.writeChanges(getOutboxEntity(item).applyItem(item, view));
};

const listStoreIds = (view, user) =>
    sortBy(view.getRecords("visits"), visit => visit.order)
        .filter(visit => visit.assigneeId === user.id)
        .map(visit => visit.storeId);

it.each(idVectors)("derives the server's IDs for $date", vector => {
    expect(derivePlanId(vector)).toBe(vector.beatPlanId);
    expect(deriveVisitId(vector)).toBe(vector.visitId);
});

describe("a repeated schedule", () => {
    const schedule = {
        date: TUESDAY,
        isRepeated: true,
        weekdays: [1, 3],
        weekCount: 2,
    };
    const dates = ["2091-01-10", "2091-01-15", "2091-01-17", "2091-01-22"];

    it("has each weekday once per week from its start date", () => {
        expect(listScheduleDates(schedule)).toEqual(dates);
    });

    it("is restored from its dates", () => {
        expect(listScheduleDates(inferSchedule(dates))).toEqual(dates);
    });
});

describe("a queued item", () => {
    it("appends only the visits that the day lacks", () => {
        const view = createView([buildMondayVisit()]);

        applyCreate(view, "beatPlan", buildPayload([secondStore, firstStore]));

        expect(listStoreIds(view, assignee)).toEqual([
            firstStore.id,
            secondStore.id,
        ]);
    });

    it("has no further effect after a pull has delivered it", () => {
        const visit = buildMondayVisit();
        const view = createView([visit]);
        const payload = {
            action: "reassign",
            visitIds: [visit.id],
            assigneeId: colleague.id,
        };
        applyCreate(view, "visitSelection", payload);

        applyCreate(view, "visitSelection", payload);

        expect(listStoreIds(view, assignee)).toEqual([]);
        expect(listStoreIds(view, colleague)).toEqual([firstStore.id]);
    });

    it("cancels a missed visit that has a check-in", () => {
        const visit = buildMondayVisit({
            date: PAST_DATE,
            status: "checked_in",
        });
        const view = createView([visit]);

        applyCreate(view, "visitSelection", {
            action: "cancel",
            visitIds: [visit.id],
        });

        expect(listStoreIds(view, assignee)).toEqual([]);
    });

    it.each(["checked_in", "audited"])(
        "does not cancel a visit with status %s",
        status => {
            const visit = buildMondayVisit({ status });
            const view = createView([visit]);

            applyCreate(view, "visitSelection", {
                action: "cancel",
                visitIds: [visit.id],
            });

            expect(listStoreIds(view, assignee)).toEqual([firstStore.id]);
        },
    );
});

describe("a preview", () => {
    it("counts new and already planned visits apart", () => {
        const payload = buildPayload(
            [firstStore, secondStore],
            [MONDAY, TUESDAY],
        );

        expect(
            previewNewPlan(createView([buildMondayVisit()]), payload, MONDAY)
                .message,
        ).toBe(
            "3 visits on 2 days, 8 Jan 2091 to 9 Jan 2091 · 1 already planned",
        );
    });

    it("names the limit and the day that exceeds it", () => {
        const view = createView(
            Array.from({ length: 100 }, () =>
                buildMondayVisit({ store: buildStore() }),
            ),
        );

        expect(
            previewNewPlan(view, buildPayload([firstStore]), MONDAY),
        ).toEqual({
            isValid: false,
            message:
                "A plan holds at most 100 visits, and 8 Jan 2091 would have 101.",
        });
    });

    it("names a deactivated store", () => {
        expect(
            previewNewPlan(
                createView([]),
                buildPayload([inactiveStore]),
                MONDAY,
            ).message,
        ).toBe("Old Mill is deactivated, so it can't be planned.");
    });

    it("requires a new date for a missed visit", () => {
        const visits = [buildMondayVisit({ date: PAST_DATE })];
        const change = { action: "reassign", assigneeId: colleague.id };

        expect(
            previewSelection(createView(visits), visits, change, NOW).message,
        ).toBe("Missed visits need a new date.");
    });
});

it.each([
    [true, { dayOffset: 7 }],
    [false, { date: "2091-01-15" }],
])(
    "with keepsIntervals %s, targets a selection of several days by %j",
    (keepsIntervals, expectedTarget) => {
        const visits = [
            buildMondayVisit(),
            buildMondayVisit({ date: TUESDAY }),
        ];

        expect(
            buildSelectionChange(visits, {
                action: "copy",
                date: "2091-01-15",
                keepsIntervals,
            }),
        ).toEqual({ action: "copy", ...expectedTarget });
    },
);
