import { act, screen } from "@testing-library/react-native";
import { buildNotification } from "../../dev/testing/buildNotification";
import {
    buildAudit,
    buildStore,
    buildTemplate,
    buildTicket,
    buildUser,
} from "../../dev/testing/factories";
import {
    enterText,
    pressButton,
    renderApp,
    renderSignedInApp,
    restartApp,
    setConnected,
    settleApp,
} from "../../dev/testing/renderApp";
import { createTestPhone } from "../../dev/testing/testPhone";
import { addCalendarDays, formatLongDate } from "../Domain/dates";

const user = buildUser();
const otherUser = buildUser();
const store = buildStore();
const template = buildTemplate();
const audit = buildAudit({
    auditor: user,
    store,
    template,
    status: "approved",
});
const ticket = buildTicket({ raiser: user, store, number: 41 });
const remoteTicket = buildTicket({ raiser: otherUser, store, number: 42 });
const planDate = addCalendarDays(Date.now(), 10);

const phoneOptions = {
    user,
    otherUsers: [otherUser],
    records: {
        stores: [store],
        templates: [template],
        audits: [audit],
        tickets: [ticket, remoteTicket],
        notifications: [
            buildNotification({
                userId: user.id,
                kind: "approval",
                refId: audit.id,
            }),
            buildNotification({
                userId: user.id,
                kind: "ticket",
                refId: ticket.id,
            }),
            buildNotification({
                userId: user.id,
                kind: "assignment",
                planDate,
            }),
        ],
    },
};
const ticketUrl = `aislemark://tickets/${ticket.id}`;

const queryHeading = name => screen.queryByRole("heading", { name });

const openUrl = async ({ services }, url) => {
    act(() => services.links.openUrl(url));
    await settleApp();
};

const startAppWithUrl = async url => {
    const phone = await renderSignedInApp(phoneOptions);
    phone.services.links.setInitialUrl(url);
    await restartApp(phone);
};

const signIn = async () => {
    await enterText("E-mail", user.email);
    await enterText("Password", user.password);
    await pressButton("Sign in");
};

describe("a notification", () => {
    it.each([
        [/Audit approved/, "Audit summary"],
        [/Ticket #1 resolved/, "Ticket #41"],
    ])("named %s opens %s", async (notificationName, expectedHeading) => {
        await renderSignedInApp(phoneOptions);
        await pressButton(/^Notifications/);

        await pressButton(notificationName);

        expect(queryHeading(expectedHeading)).toBeOnTheScreen();
    });

    it("opens the Plan tab on the date of its plan", async () => {
        await renderSignedInApp(phoneOptions);
        await pressButton(/^Notifications/);

        await pressButton(/New beat plan/);

        expect(
            screen.getByRole("radio", { name: formatLongDate(planDate) }),
        ).toBeChecked();
    });
});

describe("a link", () => {
    it("opens its screen on a cold start", async () => {
        await startAppWithUrl(ticketUrl);

        expect(queryHeading("Ticket #41")).toBeOnTheScreen();
    });

    it("has Home below its screen on a cold start", async () => {
        await startAppWithUrl(ticketUrl);

        await pressButton("Go back");

        expect(queryHeading(/^Hello/)).toBeOnTheScreen();
    });

    it("opens a tab on a cold start", async () => {
        await startAppWithUrl("aislemark://audits");

        expect(screen.getByRole("tab", { name: "Audits" })).toBeSelected();
    });

    describe("that arrives before sign-in", () => {
        beforeEach(async () => {
            await openUrl(
                await renderApp(createTestPhone(phoneOptions)),
                ticketUrl,
            );
            await signIn();
        });

        it("opens after sign-in", () => {
            expect(queryHeading("Ticket #41")).toBeOnTheScreen();
        });

        it("does not open again after the next sign-in", async () => {
            await pressButton("Go back");
            await pressButton("Account");
            await pressButton("Sign out");

            await signIn();

            expect(queryHeading(/^Hello/)).toBeOnTheScreen();
        });
    });

    it("does not open a second copy of the current screen", async () => {
        const phone = await renderSignedInApp(phoneOptions);

        await openUrl(phone, ticketUrl);
        await openUrl(phone, ticketUrl);
        await pressButton("Go back");

        expect(queryHeading(/^Hello/)).toBeOnTheScreen();
    });

    it.each([
        [true, "Ticket #42"],
        [false, "You're offline"],
    ])(
        "to a record that is not on the phone, with isConnected %s, shows %s",
        async (isConnected, expectedHeading) => {
            const phone = await renderSignedInApp(phoneOptions);
            await setConnected(phone, isConnected);

            await openUrl(phone, `aislemark://tickets/${remoteTicket.id}`);

            expect(queryHeading(expectedHeading)).toBeOnTheScreen();
        },
    );

    it.each([
        ["stack screen", ticketUrl],
        ["tab", "aislemark://plan"],
    ])("to a %s of a missing module is refused", async (_routeType, url) => {
        const phone = await renderSignedInApp({
            user: buildUser({ role: "qc" }),
        });

        await openUrl(phone, url);

        expect(queryHeading("Not available for your role")).toBeOnTheScreen();
    });

    it("is explained when it is malformed", async () => {
        await openUrl(await renderSignedInApp(), "aislemark://tickets/%E0");

        expect(queryHeading("This link can't be opened")).toBeOnTheScreen();
    });
});
