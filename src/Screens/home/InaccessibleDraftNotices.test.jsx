import { screen } from "@testing-library/react-native";
import {
    getButton,
    pressButton,
    restartApp,
} from "../../../dev/testing/renderApp";
import {
    rejectAnswer,
    renderReview,
    reviewer,
} from "../../../dev/testing/reviewScenario";

const REASON = "The photo is blurred.";

const restartWithModules = async (phone, modules) => {
    phone.server.putUser({ ...reviewer, modules });
    await restartApp(phone);
};

const startReview = async () => {
    const phone = await renderReview();
    await rejectAnswer(1, REASON);
    return phone;
};

it("deletes the review draft of a user who has lost qc", async () => {
    await restartWithModules(await startReview(), ["audits"]);

    await pressButton("Delete draft");
    await pressButton("Delete");

    await pressButton("Account");
    expect(screen.getByText("Everything is sent")).toBeVisible();
});

it("keeps the review draft until qc is granted again", async () => {
    const phone = await startReview();
    await restartWithModules(phone, ["audits"]);

    await restartWithModules(phone, ["audits", "qc"]);
    await pressButton("Continue review");

    expect(screen.getByText(REASON)).toBeOnTheScreen();
});

it("offers no correction of a refused Finish after qc is lost", async () => {
    const phone = await startReview();
    phone.server.setMode("refusing");
    await pressButton("Finish review");
    await pressButton("Reject audit");

    await restartWithModules(phone, ["audits"]);
    await pressButton(/^Sync center/);

    expect(getButton("Discard")).toBeVisible();
    expect(screen.queryByRole("button", { name: "Correct" })).toBeNull();
});
