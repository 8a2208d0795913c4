import { screen } from "@testing-library/react-native";
import {
    enterText,
    getHeading,
    pressButton,
    renderSignedInApp,
} from "../../../dev/testing/renderApp";

const submitPasswordChange = async currentPassword => {
    await pressButton("Account");
    await pressButton(/Change password/);
    await enterText("Current password", currentPassword);
    await enterText("New password", "a new long password");
    await pressButton("Save password");
};

it("returns to Account after a change", async () => {
    const { user } = await renderSignedInApp();

    await submitPasswordChange(user.password);

    expect(screen.getByText("Password changed")).toBeOnTheScreen();
    expect(getHeading("Account")).toBeOnTheScreen();
});

it("keeps the session and the input after a wrong current password", async () => {
    await renderSignedInApp();

    await submitPasswordChange("wrong");

    expect(
        screen.getByText("That isn't your current password."),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText("New password")).toHaveDisplayValue(
        "a new long password",
    );
});
