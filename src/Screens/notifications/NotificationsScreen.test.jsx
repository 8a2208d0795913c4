import { screen } from "@testing-library/react-native";
import { buildNotification } from "../../../dev/testing/buildNotification";
import { buildUser } from "../../../dev/testing/factories";
import {
    getButton,
    getHeading,
    pressButton,
    renderSignedInApp,
    setConnected,
} from "../../../dev/testing/renderApp";

const user = buildUser();

const buildOwnNotification = overrides =>
    buildNotification({ userId: user.id, ...overrides });

const openNotifications = async notifications => {
    const phone = await renderSignedInApp({ user, records: { notifications } });
    await pressButton(/^Notifications/);
    return phone;
};

const listUnreadTitles = ({ server }) =>
    server.database
        .getRecords("notifications")
        .filter(({ readAt }) => !readAt)
        .map(({ title }) => title);

it("explains an empty list", async () => {
    await openNotifications([]);

    expect(getHeading("No notifications")).toBeOnTheScreen();
    expect(
        screen.queryByRole("button", { name: "Mark all as read" }),
    ).toBeNull();
});

it("groups alerts by local day, newest first", async () => {
    await openNotifications([
        buildOwnNotification({
            title: "Alert 1",
            createdAt: new Date(2027, 0, 7, 23, 59).toISOString(),
        }),
        buildOwnNotification({ title: "Alert 3" }),
        buildOwnNotification({
            title: "Alert 2",
            createdAt: new Date(2027, 0, 8, 0, 1).toISOString(),
        }),
    ]);

    const texts = screen
        .getAllByText(/^(Today|Yesterday|Alert \d)$/)
        .map(text => text.props.children);

    expect(texts).toEqual([
        "Today",
        "Alert 3",
        "Alert 2",
        "Yesterday",
        "Alert 1",
    ]);
});

it("marks only the opened alert as read", async () => {
    const phone = await openNotifications([
        buildOwnNotification({ title: "Opened" }),
        buildOwnNotification({ title: "Other" }),
    ]);

    await pressButton(/^Unread, Opened/);

    expect(listUnreadTitles(phone)).toEqual(["Other"]);
});

it("marks all as read while offline", async () => {
    const phone = await openNotifications([
        buildOwnNotification(),
        buildOwnNotification(),
    ]);
    await setConnected(phone, false);

    await pressButton("Mark all as read");
    await pressButton("Go back");

    expect(getButton("Notifications")).toBeOnTheScreen();
});

it("leaves unread an alert that was raised before an offline mark-all was sent", async () => {
    const phone = await openNotifications([buildOwnNotification()]);
    await setConnected(phone, false);
    phone.server.putRecords({
        notifications: [buildOwnNotification({ title: "Unseen" })],
    });
    await pressButton("Mark all as read");

    await setConnected(phone, true);

    expect(listUnreadTitles(phone)).toEqual(["Unseen"]);
});
