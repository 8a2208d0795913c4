import { screen } from "@testing-library/react-native";
import { FAKE_PASSWORD_CODE } from "../../../dev/fakes/server/passwordRoutes";
import {
    enterText,
    getHeading,
    pressButton,
    renderApp,
    setConnected,
} from "../../../dev/testing/renderApp";
import { createTestPhone } from "../../../dev/testing/testPhone";

const followSignInLink = async linkLabel => {
    const phone = await renderApp(createTestPhone());
    await enterText("E-mail", phone.user.email);
    await pressButton(linkLabel);
    return phone;
};

const submitCode = async (code, password = "a new long password") => {
    await enterText("Code", code);
    await enterText("New password", password);
    await pressButton("Save and sign in");
};

it("signs in with a code that was pasted with its label", async () => {
    await followSignInLink("I have a code");

    await submitCode(`Your code: ${FAKE_PASSWORD_CODE} `);

    expect(getHeading("Hello, Priya")).toBeOnTheScreen();
});

it("signs in after Forgot password", async () => {
    await followSignInLink("Forgot password?");
    await pressButton("Send code");

    await submitCode(FAKE_PASSWORD_CODE);

    expect(getHeading("Hello, Priya")).toBeOnTheScreen();
});

it.each([
    ["a wrong code", "00000000", undefined, /code isn't right/],
    ["an incomplete code", "1234", undefined, /8-digit code/],
    ["a short password", FAKE_PASSWORD_CODE, "short", /at least 10 characters/],
])("explains %s", async (_, code, password, expectedMessage) => {
    await followSignInLink("I have a code");

    await submitCode(code, password);

    expect(screen.getByRole("alert")).toHaveTextContent(expectedMessage);
});

it("reports that a code cannot be requested offline", async () => {
    const phone = await followSignInLink("Forgot password?");
    await setConnected(phone, false);

    await pressButton("Send code");

    expect(screen.getByText(/Can't reach the server/)).toBeOnTheScreen();
});
