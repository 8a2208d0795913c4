import { screen } from "@testing-library/react-native";
import {
    pressButton,
    renderApp,
    renderSignedInApp,
    resumeApp,
} from "../../../dev/testing/renderApp";
import {
    createSyncScenario,
    enqueueTicket,
} from "../../../dev/testing/syncScenario";
import { DAY_MS } from "../../Config/durations";

const renderWithQueuedTicket = async (configureServer, options) => {
    const phone = await createSyncScenario();
    configureServer(phone.server);
    await enqueueTicket(phone, options);
    await phone.controller.suspendSession();
    return renderApp(phone);
};

it("lists an unsent item as pending with its last error", async () => {
    await renderWithQueuedTicket(server => server.setMode("offline"));

    await pressButton("Sync center: 1 to sync");

    expect(screen.getByText("Pending")).toBeOnTheScreen();
    expect(screen.getByText(/Can't reach the server/)).toBeOnTheScreen();
});

it("sends a refused item after Retry", async () => {
    const phone = await renderWithQueuedTicket(server =>
        server.setMode("refusing"),
    );
    await pressButton("Sync center: 1 failed");
    phone.server.setMode("online");

    await pressButton("Retry");

    expect(screen.getByText("Everything is sent")).toBeOnTheScreen();
});

it("sends every refused item after Retry all", async () => {
    const phone = await createSyncScenario();
    phone.server.setMode("refusing");
    await enqueueTicket(phone);
    await enqueueTicket(phone, { photoCount: 1 });
    await phone.controller.suspendSession();
    await renderApp(phone);
    await pressButton("Sync center: 2 failed");
    phone.server.setMode("online");

    await pressButton("Retry all");

    expect(screen.getByText("Everything is sent")).toBeOnTheScreen();
});

it("discards a refused item after confirmation", async () => {
    await renderWithQueuedTicket(server => server.setMode("refusing"));
    await pressButton("Sync center: 1 failed");

    await pressButton("Discard");
    await pressButton("Discard");

    expect(screen.getByText("Nothing to send")).toBeOnTheScreen();
});

it("names the photo that a proxy refuses with an HTML 413", async () => {
    const refuseUpload = () =>
        new Response("<html>Too large</html>", { status: 413 });
    await renderWithQueuedTicket(
        server => server.setInterceptor("/photos", refuseUpload),
        { photoCount: 1 },
    );

    await pressButton("Sync center: 1 failed");

    expect(
        screen.getByText("Photo 1: This is too large for the server."),
    ).toBeOnTheScreen();
});

it("asks before signing out with unsent work", async () => {
    await renderWithQueuedTicket(server => server.setMode("offline"));
    await pressButton("Account");

    await pressButton("Sign out");

    expect(
        screen.getByText(/This phone has 1 unsent change/),
    ).toBeOnTheScreen();
});

it.each([
    ["at 1970", () => 0],
    ["3 days ahead", () => Date.now() + 3 * DAY_MS],
])("tells the user to fix a clock that is %s", async (_, getDeviceTime) => {
    const phone = await renderSignedInApp();
    const serverTime = new Date();
    phone.server.setInterceptor("/sync", async (request, respond) =>
        Response.json({
            ...(await (await respond(request)).json()),
            serverTime,
        }),
    );
    jest.setSystemTime(getDeviceTime());

    await resumeApp(phone);

    expect(screen.getByText(/This phone's clock is wrong/)).toBeOnTheScreen();
});
