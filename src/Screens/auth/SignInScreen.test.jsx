import { screen } from "@testing-library/react-native";
import {
    enterText,
    getButton,
    getHeading,
    pressButton,
    renderApp,
    renderSignedInApp,
    restartApp,
    resumeApp,
    setConnected,
} from "../../../dev/testing/renderApp";
import { createTestPhone } from "../../../dev/testing/testPhone";

const submitCredentials = async ({ email, password }) => {
    await enterText("E-mail", email);
    await enterText("Password", password);
    await pressButton("Sign in");
};

const submitServerAddress = async address => {
    await pressButton(/^Server:/);
    await enterText("Server address", address);
    await pressButton("Use this server");
};

it("opens Home after a valid sign-in", async () => {
    const { user } = await renderApp(createTestPhone());

    await submitCredentials(user);

    expect(getHeading("Hello, Priya")).toBeOnTheScreen();
});

it("shows an error for a wrong password", async () => {
    const { user } = await renderApp(createTestPhone());

    await submitCredentials({ ...user, password: "wrong" });

    expect(
        screen.getByText("That e-mail or password isn't right."),
    ).toBeOnTheScreen();
});

it("refuses entry offline without a cached session", async () => {
    const phone = await renderApp(createTestPhone());
    await setConnected(phone, false);

    await submitCredentials(phone.user);

    expect(screen.getByText(/Can't reach the server/)).toBeOnTheScreen();
});

it("opens Home offline from a cached session", async () => {
    const phone = await renderSignedInApp();
    await setConnected(phone, false);

    await restartApp(phone);

    expect(getHeading("Hello, Priya")).toBeOnTheScreen();
});

it("asks the same user to sign in again when the session is revoked", async () => {
    const phone = await renderSignedInApp();
    phone.server.revokeSessions();

    await resumeApp(phone);

    expect(screen.getByLabelText("E-mail")).toHaveDisplayValue(
        phone.user.email,
    );
});

it("uses a changed server address", async () => {
    await renderApp(createTestPhone());

    await submitServerAddress("Audits.Example.com/");

    expect(getButton(/^Server: audits.example.com/)).toBeOnTheScreen();
});

it("rejects an HTTP server address in a release build", async () => {
    await renderApp(createTestPhone());

    await submitServerAddress("http://audits.example.com");

    expect(screen.getByText(/must start with https/)).toBeOnTheScreen();
});
