import { screen } from "@testing-library/react-native";
import {
    addPhoto,
    answerQuestion,
    getQuestion,
    renderAuditRun,
} from "../../../../dev/testing/auditScenario";
import { pressButton } from "../../../../dev/testing/renderApp";

it("adds gallery photos up to the question's limit", async () => {
    const phone = await renderAuditRun();
    phone.services.imagePicker.setNextResult({ photoCount: 5 });

    await addPhoto(1, "Choose from gallery");

    expect(getQuestion(1).getByText("3 of 3")).toBeOnTheScreen();
    expect(
        getQuestion(1).queryByRole("button", { name: "Add photo" }),
    ).toBeNull();
});

describe("after the camera permission is denied", () => {
    beforeEach(async () => {
        const phone = await renderAuditRun();
        phone.services.permissions.setStatus("camera", "blocked");
        await addPhoto(1);
    });

    it("explains the denial", () => {
        expect(screen.getByText("Camera access is off")).toBeOnTheScreen();
    });

    it("leaves the question answerable", async () => {
        await pressButton("Not now");
        await answerQuestion(1, "Yes");

        expect(
            getQuestion(1).getByRole("radio", { name: "Yes" }),
        ).toBeChecked();
    });
});
