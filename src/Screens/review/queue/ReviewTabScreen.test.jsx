import { screen } from "@testing-library/react-native";
import { buildUser } from "../../../../dev/testing/factories";
import {
    getButton,
    openTab,
    pressButton,
    restartApp,
    setConnected,
} from "../../../../dev/testing/renderApp";
import {
    buildSubmittedAudit,
    otherReviewer,
    renderReviewerApp,
    reviewer,
} from "../../../../dev/testing/reviewScenario";
import { HOUR_MS } from "../../../Config/durations";

it("omits the reviewer's own audit", async () => {
    await renderReviewerApp({
        audits: [buildSubmittedAudit({ auditor: reviewer })],
    });

    await openTab("Review");

    expect(screen.getByText("Nothing to review")).toBeVisible();
});

it("shows the waiting time, flags and marks offline", async () => {
    const audit = buildSubmittedAudit({
        receivedAt: new Date(Date.now() - 3 * HOUR_MS).toISOString(),
        submissionNumber: 2,
        status: "in_review",
        reviewerId: otherReviewer.id,
    });
    const phone = await renderReviewerApp({
        audits: [audit],
        auditEvidence: [{ id: audit.id, flags: [{ kind: "mock_location" }] }],
    });
    await setConnected(phone, false);
    await restartApp(phone);

    await openTab("Review");

    expect(getButton(/Waiting 3 h/)).toHaveTextContent(
        /1 flag.*Resubmitted.*Being reviewed by Ravi Kumar.*simulated location/,
    );
});

it("opens from the tile of a manager, who has no Review tab", async () => {
    await renderReviewerApp(
        { audits: [buildSubmittedAudit()] },
        buildUser({ role: "manager" }),
    );

    await pressButton(/To review/);

    expect(screen.getByText("1 audit waiting")).toBeVisible();
});
