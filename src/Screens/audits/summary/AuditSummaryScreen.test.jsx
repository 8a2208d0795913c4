import { screen } from "@testing-library/react-native";
import {
    answerQuestion,
    auditor,
    getQuestion,
    listServerAudits,
    renderAuditApp,
    store,
    template,
} from "../../../../dev/testing/auditScenario";
import {
    buildAnswer,
    buildAudit,
    buildUser,
} from "../../../../dev/testing/factories";
import {
    enterText,
    getHeading,
    openLink,
    pressButton,
    resumeApp,
} from "../../../../dev/testing/renderApp";
import { DAY_MS } from "../../../Config/durations";
import { calculateScores } from "../../../Domain/audits/scoring";

const [majorQuestion, minorQuestion] = template.categories[0].questions;

const buildScoredAudit = ({ answers, ageDays = 1, ...overrides }) =>
    buildAudit({
        auditor,
        store,
        template,
        answers,
        submittedAt: new Date(Date.now() - ageDays * DAY_MS).toISOString(),
        ...calculateScores(template.categories, answers),
        ...overrides,
    });

const buildApprovedAudit = (ageDays, majorValue, minorValue) =>
    buildScoredAudit({
        ageDays,
        status: "approved",
        answers: [
            buildAnswer(majorQuestion, { value: majorValue }),
            buildAnswer(minorQuestion, { value: minorValue }),
        ],
    });

const rejectedAudit = buildScoredAudit({
    status: "rejected",
    answers: [
        buildAnswer(majorQuestion, { qcState: "approved" }),
        buildAnswer(minorQuestion, {
            qcState: "rejected",
            qcReason: "The floor is wet.",
        }),
    ],
});

const renderSummary = async (audits, options) => {
    const phone = await renderAuditApp({ audits, ...options });
    await openLink(phone, `audits/${audits[0].id}`);
    return phone;
};

it("compares an old audit with the one before it, not with the latest", async () => {
    await renderSummary([
        buildApprovedAudit(60, "yes", "no"),
        buildApprovedAudit(90, "no", "no"),
        buildApprovedAudit(2, "yes", "yes"),
    ]);

    expect(
        screen.getByText("Up 50.0 points on the last audit"),
    ).toBeOnTheScreen();
    expect(screen.getByText(/Also failed on the last audit/)).toBeOnTheScreen();
});

describe("a rejected audit", () => {
    it("shows the reviewer's note", async () => {
        await renderSummary([rejectedAudit]);

        expect(getHeading("1 answer to fix")).toBeOnTheScreen();
        expect(screen.getByText("The floor is wet.")).toBeOnTheScreen();
    });

    it("offers only the rejected answer for editing", async () => {
        await renderSummary([rejectedAudit]);

        await pressButton("Fix and resubmit");

        expect(getQuestion(2).getByText("The floor is wet.")).toBeOnTheScreen();
        expect(screen.queryByLabelText("Question 1")).toBeNull();
    });

    it("returns to submitted with the new score and the earlier answer as history", async () => {
        const phone = await renderSummary([rejectedAudit]);
        await pressButton("Fix and resubmit");
        await answerQuestion(2, "No");

        await pressButton("Resubmit");

        expect(screen.getByText("Submitted")).toBeOnTheScreen();
        const history = [{ value: "yes", qcReason: "The floor is wet." }];
        expect(listServerAudits(phone)).toMatchObject([
            {
                scorePct: 50,
                answers: [
                    { qcState: "approved" },
                    { value: "no", qcState: "pending", history },
                ],
            },
        ]);
    });

    it("asks before resubmitting an unchanged answer", async () => {
        const phone = await renderSummary([rejectedAudit]);
        await pressButton("Fix and resubmit");

        await pressButton("Resubmit");

        expect(screen.getByText("Resubmit without a fix?")).toBeOnTheScreen();
        expect(listServerAudits(phone)).toMatchObject([{ status: "rejected" }]);
    });

    it("cannot be resubmitted once it is archived", async () => {
        const phone = await renderSummary([rejectedAudit]);
        await pressButton("Fix and resubmit");

        phone.server.putRecords({
            audits: [
                { ...rejectedAudit, archivedAt: new Date().toISOString() },
            ],
        });
        await resumeApp(phone);

        expect(
            screen.getByText(/A manager archived this audit/),
        ).toBeOnTheScreen();
        expect(screen.queryByRole("button", { name: "Resubmit" })).toBeNull();
    });
});

it("lets a manager archive an audit with a reason", async () => {
    const phone = await renderSummary([rejectedAudit], {
        user: buildUser({ role: "manager" }),
    });

    await pressButton("Archive audit");
    await enterText("Reason", "Wrong store");
    await pressButton("Archive");

    expect(screen.getByText(/^Archived on/)).toBeOnTheScreen();
    expect(listServerAudits(phone)).toMatchObject([
        { status: "rejected", archiveReason: "Wrong store" },
    ]);
});

it("offers a reviewer neither Archive nor Fix", async () => {
    await renderSummary([rejectedAudit], { user: buildUser({ role: "qc" }) });

    expect(screen.getByText("Rejected by QC")).toBeOnTheScreen();
    expect(
        screen.queryByRole("button", {
            name: /Archive audit|Fix and resubmit/,
        }),
    ).toBeNull();
});
