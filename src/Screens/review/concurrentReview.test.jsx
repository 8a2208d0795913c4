import { screen } from "@testing-library/react-native";
import { pressQuestionButton } from "../../../dev/testing/auditScenario";
import {
    enterText,
    pressButton,
    setConnected,
} from "../../../dev/testing/renderApp";
import {
    getServerAudit,
    otherReviewer,
    rejectAnswer,
    renderReview,
    reviewer,
    updateServerAudit,
} from "../../../dev/testing/reviewScenario";

const REASON = "The photo is blurred.";

describe("another reviewer", () => {
    const approval = { status: "approved", reviewerId: otherReviewer.id };

    const rejectAuditOffline = async () => {
        const phone = await renderReview();
        await setConnected(phone, false);
        await rejectAnswer(1, REASON);
        await pressButton("Finish review");
        await pressButton("Reject audit");
        return phone;
    };

    it("does not block an offline Finish by starting first", async () => {
        const phone = await rejectAuditOffline();
        await updateServerAudit(phone, {
            status: "in_review",
            reviewerId: otherReviewer.id,
        });

        await setConnected(phone, true);

        expect(getServerAudit(phone)).toMatchObject({
            status: "rejected",
            reviewerId: reviewer.id,
        });
    });

    it.each([
        [approval, /Ravi Kumar finished first and approved/],
        [{ status: "submitted", submissionNumber: 2 }, /has resubmitted it/],
        [{ archivedAt: new Date().toISOString() }, /A manager archived/],
    ])(
        "keeps the reasons readable after the change %j",
        async (values, expectedText) => {
            const phone = await renderReview();
            await rejectAnswer(1, REASON);

            await updateServerAudit(phone, values);

            expect(screen.getByText(expectedText)).toBeOnTheScreen();
            expect(screen.getByText(REASON)).toBeOnTheScreen();
        },
    );

    it("does not discard a reason that is being typed", async () => {
        const phone = await renderReview();
        await pressQuestionButton(1, "Reject");
        await enterText("Reason", REASON);

        await updateServerAudit(phone, approval);
        await pressButton("Reject answer");

        expect(screen.getByText("Your reasons")).toBeOnTheScreen();
        expect(screen.getByText(REASON)).toBeOnTheScreen();
    });

    const openRefusedFinish = async () => {
        const phone = await rejectAuditOffline();
        await updateServerAudit(phone, approval);
        await setConnected(phone, true);
        await pressButton("See what happened");
    };

    it("shows the reasons of a refused Finish", async () => {
        await openRefusedFinish();

        expect(screen.getByText(REASON)).toBeOnTheScreen();
    });

    it("leaves no draft or outbox item once a refused Finish is dismissed", async () => {
        await openRefusedFinish();

        await pressButton("Dismiss");

        expect(
            screen.queryByRole("button", { name: "See what happened" }),
        ).toBeNull();
        await pressButton(/^Sync center/);
        expect(screen.getByText("Nothing to send")).toBeVisible();
    });
});
