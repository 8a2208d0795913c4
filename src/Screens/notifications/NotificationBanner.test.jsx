import { act, screen } from "@testing-library/react-native";
import { buildNotification } from "../../../dev/testing/buildNotification";
import { buildUser } from "../../../dev/testing/factories";
import {
    getButton,
    pressButton,
    renderSignedInApp,
    restartApp,
    resumeApp,
    settleApp,
} from "../../../dev/testing/renderApp";
import { createTestPhone, signInAndSync } from "../../../dev/testing/testPhone";

const BANNER_NAME = /^New alert/;

const queryBanner = (name = BANNER_NAME) =>
    screen.queryByRole("button", { name });

const receiveAlerts = async ({ server, services, user }, count = 1) => {
    const notifications = Array.from({ length: count }, () =>
        buildNotification({ userId: user.id }),
    );
    server.putRecords({ notifications });
    act(() => services.socket.emitSignal());
    await settleApp();
    return notifications;
};

const receivePushMessage = async ({ services }, kind, overrides) => {
    act(() => services.push.emitMessage(kind, overrides));
    await settleApp();
};

it.each([
    ["assignment", /^New alert: New beat plan/],
    ["approval", /^New alert: Audit approved/],
    ["ticket", /^New alert: Ticket #1 resolved/],
])("shows a pushed %s event", async (kind, expectedName) => {
    const phone = await renderSignedInApp();

    await receivePushMessage(phone, kind);

    expect(queryBanner(expectedName)).toBeOnTheScreen();
});

it("shows an alert once, although a restart and the push service deliver it again", async () => {
    const phone = await renderSignedInApp();
    const [notification] = await receiveAlerts(phone);
    expect(queryBanner()).toBeOnTheScreen();

    await restartApp(phone);
    await receivePushMessage(phone, "ticket", notification);

    expect(queryBanner()).toBeNull();
});

it("shows nothing for the alerts that predate the first sign-in", async () => {
    const user = buildUser();
    const records = { notifications: [buildNotification({ userId: user.id })] };

    const { session } = await signInAndSync(createTestPhone({ user, records }));
    await settleApp();

    expect(session.notificationBanner.getState().notifications).toEqual([]);
});

it("summarises several alerts in one banner that opens the list", async () => {
    await receiveAlerts(await renderSignedInApp(), 3);

    await pressButton(/^New alert: 3 new notifications/);

    expect(screen.getAllByRole("button", { name: /^Unread/ })).toHaveLength(3);
    expect(queryBanner()).toBeNull();
});

it("closes after 5 seconds, even if more alerts arrive", async () => {
    const phone = await renderSignedInApp();
    await receiveAlerts(phone);
    await settleApp(4000);
    await receiveAlerts(phone);
    expect(queryBanner()).toBeOnTheScreen();

    await settleApp(1000);

    expect(queryBanner()).toBeNull();
});

it("leaves a dismissed alert unread", async () => {
    await receiveAlerts(await renderSignedInApp());

    await pressButton("Dismiss alert");

    expect(queryBanner()).toBeNull();
    expect(getButton("Notifications, 1 unread")).toBeOnTheScreen();
});

it("lists an alert without a banner when the permission is denied", async () => {
    const phone = await renderSignedInApp();
    phone.services.permissions.setStatus("notifications", "denied");

    await receiveAlerts(phone);
    await pressButton("Notifications, 1 unread");

    expect(queryBanner()).toBeNull();
    expect(getButton(/^Unread/)).toBeOnTheScreen();
});

it("stores the push token after a failed attempt", async () => {
    const phone = createTestPhone();
    phone.server.setInterceptor(
        "/me/push-token",
        () => new Response(null, { status: 503 }),
    );
    await signInAndSync(phone);
    await settleApp();
    phone.server.setInterceptor("/me/push-token", null);

    await resumeApp(phone);

    expect(phone.server.pushTokensByUserId.get(phone.user.id)).toBe(
        phone.services.push.token,
    );
});
