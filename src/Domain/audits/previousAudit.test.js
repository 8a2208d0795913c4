import { findPreviousAudit, formatScoreChange } from "./previousAudit";

const FAMILY_IDS = { daily1: "daily", daily2: "daily", safety1: "safety" };

const buildSummary = (day, overrides) => ({
    id: `audit${day}`,
    storeId: "store",
    templateId: "daily1",
    submittedAt: new Date(Date.UTC(2027, 0, day)).toISOString(),
    ...overrides,
});

const findPreviousId = (audit, knownAudits) =>
    findPreviousAudit(audit, knownAudits, id => FAMILY_IDS[id])?.id;

it.each([
    ["another template version", { templateId: "daily2" }, "audit5"],
    ["another questionnaire", { templateId: "safety1" }, "audit1"],
    ["another store", { storeId: "other" }, "audit1"],
    ["an archive time", { archivedAt: "2027-01-06T00:00:00Z" }, "audit1"],
])(
    "chooses between the two earlier audits when the later one has %s",
    (_, overrides, expectedId) => {
        const knownAudits = [
            buildSummary(1),
            buildSummary(5, overrides),
            buildSummary(10),
            buildSummary(20),
        ];

        expect(findPreviousId(buildSummary(10), knownAudits)).toBe(expectedId);
    },
);

it("finds the latest audit for a draft", () => {
    const draft = buildSummary(10, { submittedAt: undefined });

    expect(findPreviousId(draft, [buildSummary(20), buildSummary(1)])).toBe(
        "audit20",
    );
});

it("prefers the embedded audit to an older one on the phone", () => {
    const audit = buildSummary(10, { previousAudit: buildSummary(5) });

    expect(findPreviousId(audit, [buildSummary(1)])).toBe("audit5");
});

it.each([
    [78.5, true, "Up 6.1 points on the last audit"],
    [90, true, "Down 5.4 points on the last audit"],
    [84.6, true, "Same as the last audit"],
    [100, false, undefined],
])(
    "describes the change from %d to 84.6",
    (scorePct, hasApplicableAnswers, expectedText) => {
        const audit = { scorePct: 84.6, hasApplicableAnswers: true };

        expect(
            formatScoreChange(audit, { scorePct, hasApplicableAnswers }),
        ).toBe(expectedText);
    },
);
