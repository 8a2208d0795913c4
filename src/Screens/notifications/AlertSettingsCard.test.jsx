import { screen } from "@testing-library/react-native";
import {
    pressButton,
    pressElement,
    renderSignedInApp,
    resumeApp,
    setConnected,
} from "../../../dev/testing/renderApp";

const getEmailSwitch = () =>
    screen.getByRole("switch", { name: /E-mail unread alerts/ });

const openAccount = async (permissionStatus = "granted", options) => {
    const phone = await renderSignedInApp();
    phone.services.permissions.setStatus(
        "notifications",
        permissionStatus,
        options,
    );
    await pressButton("Account");
    return phone;
};

it("switches e-mail alerts off while offline", async () => {
    await setConnected(await openAccount(), false);

    await pressElement(getEmailSwitch());

    expect(getEmailSwitch()).not.toBeChecked();
});

it("sends an offline change of e-mail alerts after reconnecting", async () => {
    const phone = await openAccount();
    await setConnected(phone, false);
    await pressElement(getEmailSwitch());

    await setConnected(phone, true);

    expect(
        phone.server.database.getRecord("alertPreferences", phone.user.id),
    ).toMatchObject({ emailAlertsEnabled: false });
    expect(getEmailSwitch()).not.toBeChecked();
});

it("requests a denied permission again", async () => {
    await openAccount("denied", { requestResult: "granted" });

    await pressButton(/Alert banners/);

    expect(screen.getByText("On while the app is open")).toBeOnTheScreen();
});

it.each(["blocked", "denied"])(
    "opens the settings when a %s permission cannot be requested",
    async status => {
        const { services } = await openAccount(status, {
            requestResult: "blocked",
        });

        await pressButton(/Alert banners/);

        expect(services.permissions.getSettingsOpenCount()).toBe(1);
    },
);

it("shows a permission that was granted in the settings", async () => {
    const phone = await openAccount("blocked");

    phone.services.permissions.setStatus("notifications", "granted");
    await resumeApp(phone);

    expect(screen.getByText("On while the app is open")).toBeOnTheScreen();
});
