import {
    buildAnswer,
    buildAudit,
    buildCategory,
    buildQuestion,
    buildStore,
    buildTemplate,
    buildUser,
} from "../../../dev/testing/factories";
import { calculateScores } from "../audits/scoring";
import { formatReportFileName, renderAuditReport } from "./auditReport";

const minorQuestion = buildQuestion({ text: "Is the floor clean?" });
const majorQuestion = buildQuestion({
    text: "Is the exit clear?",
    severity: "major",
});

const buildReport = ({
    category = buildCategory({ questions: [minorQuestion, majorQuestion] }),
    templateName = "Daily standards",
    store = buildStore({ code: "MDU-102" }),
    answerValues,
    auditValues,
    ...overrides
} = {}) => {
    const template = buildTemplate({
        name: templateName,
        categories: [category],
    });
    const answers = category.questions.map(question =>
        buildAnswer(question, answerValues),
    );
    const audit = buildAudit({
        auditor: buildUser(),
        store,
        template,
        answers,
        submittedAt: new Date(2027, 0, 8, 9, 30).toISOString(),
        ...calculateScores(template.categories, answers),
        ...auditValues,
    });
    return {
        audit,
        store,
        template,
        isUnsynced: false,
        photoUrisById: new Map(),
        createdAt: 0,
        ...overrides,
    };
};

const renderReport = options => renderAuditReport(buildReport(options));

describe("renderAuditReport", () => {
    it("escapes every text that a user entered", () => {
        const text = `<script>"a" & 'b'</script>`;

        const source = renderReport({
            category: buildCategory({
                name: text,
                questions: [buildQuestion({ text })],
            }),
            templateName: text,
            store: buildStore({ name: text, code: text, addressText: text }),
            answerValues: { value: "no", comment: text, qcReason: text },
            auditValues: {
                archivedAt: "2027-01-09T10:00:00Z",
                archiveReason: text,
            },
            organisationName: text,
            auditorName: text,
            reviewerName: text,
        });

        expect(source).not.toContain("<script");
        expect(source).toContain(
            "&lt;script&gt;&quot;a&quot; &amp; &#39;b&#39;&lt;/script&gt;",
        );
    });

    it("orders major findings, minor findings, categories, answers, check-in and QC", () => {
        expect(renderReport({ answerValues: { value: "no" } })).toMatch(
            /exit clear.*floor clean.*Scores by category.*All answers.*Check-in.*Quality control/s,
        );
    });

    it("prints no missing value", () => {
        expect(renderReport()).not.toMatch(/undefined|null|false|NaN|\[object/);
    });

    it("embeds the photo of a finding once", () => {
        const source = renderReport({
            category: buildCategory({ questions: [majorQuestion] }),
            answerValues: { value: "no", photoIds: ["1"] },
            photoUrisById: new Map([["1", "data:image/jpeg;base64,AAAA"]]),
        });

        expect(source.match(/base64,AAAA/g)).toHaveLength(1);
    });

    it("marks only the finding that the previous audit also had", () => {
        const source = renderReport({
            answerValues: { value: "no" },
            previousAudit: { failedQuestionIds: [majorQuestion.id] },
        });

        expect(source.match(/Also failed on the last audit/g)).toHaveLength(1);
    });

    const checkIn = {
        lat: 1.0003,
        lng: 2,
        storeLat: 1,
        storeLng: 2,
        storeRadiusM: 150,
        distanceM: 33.4,
        accuracyM: 9,
        at: "2027-01-08T09:00:00Z",
    };

    it.each([
        ["8 Jan 2027, 09:30", {}],
        ["No question was answered No.", {}],
        ["Every answer is N/A", { answerValues: { value: "na" } }],
        ["Rejected by QC", { auditValues: { status: "rejected" } }],
        ["2 of 2", { answerValues: { qcState: "approved" } }],
        ["34\u00a0m", { auditValues: { checkIn } }],
        [
            "Simulated location",
            { auditValues: { checkIn: { ...checkIn, isMocked: true } } },
        ],
    ])("states %j", (expectedText, options) => {
        expect(renderReport(options)).toContain(expectedText);
    });
});

describe("formatReportFileName", () => {
    const formatFileName = name =>
        formatReportFileName(
            buildReport({ store: buildStore({ code: "S1", name }) }),
        );

    it.each([
        ["Station Road", "Station-Road"],
        ['../24/7: "A" #1?\u202e', "24-7-A-1"],
        ["மதுரை கடை", "மதுரை-கடை"],
    ])("converts the store name %j to %s", (name, expectedPart) => {
        expect(formatFileName(name)).toBe(
            `Audit-S1-${expectedPart}-Daily-standards-2027-01-08`,
        );
    });

    it("fits 255 bytes with the extension", () => {
        const fileName = `${formatFileName("𠮷".repeat(200))}.pdf`;

        expect(new TextEncoder().encode(fileName).length).toBeLessThanOrEqual(
            255,
        );
    });
});
