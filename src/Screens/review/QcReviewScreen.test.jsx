import { screen, within } from "@testing-library/react-native";
import {
    getQuestion,
    pressQuestionButton,
    template,
} from "../../../dev/testing/auditScenario";
import { buildAnswer } from "../../../dev/testing/factories";
import {
    getButton,
    openLink,
    pressButton,
    pressRadio,
    restartApp,
    setConnected,
} from "../../../dev/testing/renderApp";
import {
    buildSubmittedAudit,
    getServerAudit,
    otherReviewer,
    rejectAnswer,
    renderReview,
    renderReviewerApp,
    reviewer,
} from "../../../dev/testing/reviewScenario";

const REASON = "The photo is blurred.";
const [firstQuestion, secondQuestion] = template.categories[0].questions;

const buildAnswers = (firstValues, secondValues) => [
    buildAnswer(firstQuestion, firstValues),
    buildAnswer(secondQuestion, secondValues),
];

describe("decisions", () => {
    it("leaves the audit submitted and Finish disabled before a decision", async () => {
        const phone = await renderReview();

        expect(getServerAudit(phone).status).toBe("submitted");
        expect(getButton("Finish review")).toBeDisabled();
        expect(screen.getByText(/To finish, approve all/)).toBeVisible();
    });

    it("moves the audit to in_review with the first decision", async () => {
        const phone = await renderReview();

        await pressQuestionButton(1, "Approve");

        expect(getServerAudit(phone)).toMatchObject({
            status: "in_review",
            reviewerId: reviewer.id,
        });
    });

    it("refuses a rejection without a reason", async () => {
        await renderReview();

        await rejectAnswer(1, "  ");

        expect(screen.getByText("Enter a reason.")).toBeOnTheScreen();
    });

    it("keeps a rejection when the rest are approved", async () => {
        const phone = await renderReview();
        await rejectAnswer(1, REASON);

        await pressButton("Approve the rest");
        await pressButton("Approve 1 answer");
        await pressButton("Finish review");

        expect(getServerAudit(phone)).toMatchObject({
            status: "rejected",
            answers: [
                { qcState: "rejected", qcReason: REASON },
                { qcState: "approved" },
            ],
        });
    });

    it("does not send the reason of an undone rejection", async () => {
        const phone = await renderReview();
        await rejectAnswer(1, REASON);

        await pressQuestionButton(1, "Undo");
        await pressButton("Approve the rest");
        await pressButton("Approve 2 answers");
        await pressButton("Finish review");

        expect(getServerAudit(phone)).toMatchObject({
            status: "approved",
            answers: [{ qcReason: null }, { qcReason: null }],
        });
    });

    const restartAfterOfflineDecisions = async () => {
        const phone = await renderReview();
        await setConnected(phone, false);
        await rejectAnswer(1, REASON);
        await pressQuestionButton(2, "Approve");
        await restartApp(phone);
    };

    it("queues one start for two offline decisions", async () => {
        await restartAfterOfflineDecisions();

        expect(getButton("Sync center: 1 to sync")).toBeVisible();
    });

    it("restores offline decisions after a restart", async () => {
        await restartAfterOfflineDecisions();

        await pressButton("Continue review");
        expect(screen.getByText("2 of 2 reviewed")).toBeVisible();
        expect(getQuestion(1).getByText(REASON)).toBeOnTheScreen();
    });

    it("shows a failed save and keeps the decision", async () => {
        const { services } = await renderReview();
        services.createStorage.setWriteError(new Error("Disk full"));

        await pressQuestionButton(1, "Approve");

        expect(screen.getByText(/Couldn't save on this phone/)).toBeVisible();
        expect(screen.getByText("1 of 2 reviewed")).toBeVisible();
    });
});

describe("evidence", () => {
    it("shows a photo's flag in its answer and the others with the check-in", async () => {
        await renderReview({
            answers: buildAnswers({}, { photoIds: ["first", "second"] }),
            flags: [
                { kind: "mock_location" },
                { kind: "gallery_photo", photoId: "second" },
            ],
        });

        expect(
            getQuestion(2).getByText("Photo 2 was chosen from the gallery."),
        ).toBeOnTheScreen();
        expect(
            within(screen.getByLabelText("Check-in evidence")).getByText(
                /simulated location/,
            ),
        ).toBeOnTheScreen();
    });

    it("marks a repeat finding", async () => {
        await renderReview({
            answers: buildAnswers({ value: "no" }),
            previousAudit: buildSubmittedAudit({
                submittedAt: "2020-12-18T12:00:00Z",
                failedQuestionIds: [firstQuestion.id],
            }),
        });

        expect(
            getQuestion(1).getByText(/Also failed on the last audit/),
        ).toBeOnTheScreen();
    });

    it("opens a resubmission on the fixed answer, with its earlier photo and reason", async () => {
        const history = [
            { value: "no", comment: null, photoIds: ["old"], qcReason: REASON },
        ];

        await renderReview({
            submissionNumber: 2,
            answers: buildAnswers({ qcState: "approved" }, { history }),
        });

        const earlierAnswer = within(
            getQuestion(2).getByLabelText("Earlier answer"),
        );
        expect(earlierAnswer.getByText(REASON)).toBeOnTheScreen();
        expect(
            earlierAnswer.getByRole("button", { name: "Photo 1" }),
        ).toBeOnTheScreen();
        expect(screen.queryByLabelText("Question 1")).toBeNull();
    });
});

describe("filters", () => {
    it("lists only failed answers", async () => {
        await renderReview({ answers: buildAnswers({}, { value: "no" }) });

        await pressRadio("Failed");

        expect(screen.getByLabelText(/^Question \d$/)).toHaveAccessibleName(
            "Question 2",
        );
    });

    it("keeps an answer in the undecided list after its decision", async () => {
        await renderReview();
        await pressQuestionButton(1, "Approve");
        await pressRadio("Undecided");

        await pressQuestionButton(2, "Approve");

        expect(screen.getByLabelText(/^Question \d$/)).toHaveAccessibleName(
            "Question 2",
        );
    });
});

describe("access", () => {
    it("opens from the audit summary", async () => {
        const audit = buildSubmittedAudit();
        await openLink(
            await renderReviewerApp({ audits: [audit] }),
            `audits/${audit.id}`,
        );

        await pressButton("Review audit");

        expect(screen.getByText("0 of 2 reviewed")).toBeVisible();
    });

    it.each([
        ["This is your own audit", { auditor: reviewer }],
        [
            "Ravi Kumar approved the audit.",
            { status: "approved", reviewerId: otherReviewer.id },
        ],
    ])("explains a closed review: %s", async (expectedText, values) => {
        await renderReview(values);

        expect(screen.getByText(expectedText)).toBeVisible();
    });
});
