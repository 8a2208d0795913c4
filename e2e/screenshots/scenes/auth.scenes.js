import { SignInPage } from "../../pages/SignInPage";
import { captureScene, captureSheet } from "../support/captureScene";
import { test } from "../support/fixtures";

test("sign-in", async ({ openApp }) => {
    const app = await openApp(null, SignInPage);
    await app.getButton("Sign in").waitFor();
    await captureScene(app, "sign-in", { maxPageCount: 2 });
    await captureSheet(app, /^Server: /, "server-address");

    await app.pressButton("Sign in");
    await captureScene(app, "sign-in-invalid");

    await app.submitCredentials({
        email: "nobody@example.com",
        password: "wrong password",
    });
    await app.page.getByRole("alert").waitFor();
    await captureScene(app, "sign-in-refused");

    await app.phone.setDevice({ network: "offline" });
    await app.pressButton("Sign in");
    await captureScene(app, "sign-in-offline");
});

test("password reset", async ({ openApp }) => {
    const app = await openApp();
    await app.pressButton("Forgot password?");
    await captureScene(app, "forgot-password");

    await app.getField("E-mail").fill("nobody@example.com");
    await app.pressButton("Send code");
    await app.getField("Code").waitFor();
    await captureScene(app, "set-password");

    await app.pressButton("Save and sign in");
    await captureScene(app, "set-password-invalid");
});

test("expired session", async ({ createOrganisation, openApp }) => {
    const app = await openApp((await createOrganisation()).users.auditor);
    await app.page.route("/sync*", route =>
        route.fulfill({ status: 401, json: { code: "unauthenticated" } }),
    );
    await app.page.reload();
    await app.getText(/Your session has ended/).waitFor();
    await captureScene(app, "session-expired");
});
