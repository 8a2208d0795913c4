import { screen } from "@testing-library/react-native";
import { buildAudit, buildUser } from "../../../dev/testing/factories";
import {
    getButton,
    getHeading,
    openLink,
    pressButton,
    resumeApp,
    setConnected,
} from "../../../dev/testing/renderApp";
import {
    auditor,
    buildOwnVisit,
    farStore,
    nearStore,
    openVisit,
    renderAuditorApp,
    template,
} from "../../../dev/testing/visitScenario";
import { DAY_MS } from "../../Config/durations";

const openStoreLink = (phone, store) => openLink(phone, `stores/${store.id}`);

describe("Store detail", () => {
    it("disables Start audit, with the reason, before a passed check-in", async () => {
        await renderAuditorApp();

        await openVisit(nearStore);

        expect(getButton("Start audit")).toBeDisabled();
        expect(
            screen.getByText("Check in at the store to start the audit."),
        ).toBeOnTheScreen();
    });

    it("enables Start audit after a passed check-in", async () => {
        await renderAuditorApp();
        await openVisit(nearStore);

        await pressButton("Check in");
        await pressButton("Go back");

        expect(screen.getByText("Checked in at 12:00")).toBeOnTheScreen();
        expect(getButton("Start audit")).toBeEnabled();
    });

    it("offers Continue audit for a draft, on a later day too", async () => {
        const phone = await renderAuditorApp();
        await openVisit(nearStore);
        await pressButton("Check in");
        await pressButton("Start audit");
        await pressButton("Go back");

        jest.setSystemTime(Date.now() + DAY_MS);
        await resumeApp(phone);

        expect(getButton("Continue audit")).toBeEnabled();
    });

    it("offers View audit once the visit is audited", async () => {
        const visit = buildOwnVisit({ status: "audited" });
        const audit = buildAudit({
            auditor,
            store: nearStore,
            template,
            visitId: visit.id,
        });
        await renderAuditorApp({ visits: [visit], audits: [audit] });

        await openVisit(nearStore);

        expect(getButton("View audit")).toBeEnabled();
    });

    it("disables Check in when the visit's date has ended", async () => {
        const phone = await renderAuditorApp();
        await openVisit(nearStore);

        jest.setSystemTime(Date.now() + DAY_MS);
        await resumeApp(phone);

        expect(getButton("Check in")).toBeDisabled();
        expect(screen.getByText(/only check in on the day/)).toBeOnTheScreen();
    });

    it("shows another auditor's audit of a planned store offline", async () => {
        const audit = buildAudit({
            auditor: buildUser(),
            store: nearStore,
            template,
            scorePct: 81.3,
        });
        const phone = await renderAuditorApp({ audits: [audit] });
        await setConnected(phone, false);

        await openVisit(nearStore);

        expect(screen.getByText("81.3% · Today")).toBeOnTheScreen();
    });

    it("says offline that an unplanned store's history is not on the phone", async () => {
        const phone = await renderAuditorApp();
        await setConnected(phone, false);

        await openStoreLink(phone, farStore);

        expect(
            screen.getByText("Earlier audits aren't on this phone"),
        ).toBeOnTheScreen();
    });

    it("finds today's visit when it is opened by a link", async () => {
        await openStoreLink(await renderAuditorApp(), nearStore);

        expect(getHeading("Today's visit")).toBeOnTheScreen();
    });

    it("shows a resolver the address, without audits or check-in", async () => {
        const phone = await renderAuditorApp({
            user: buildUser({ role: "resolver" }),
        });

        await openStoreLink(phone, nearStore);

        expect(screen.getByText(nearStore.addressText)).toBeOnTheScreen();
        expect(
            screen.queryByRole("heading", { name: "Recent audits" }),
        ).toBeNull();
        expect(screen.queryByRole("button", { name: "Check in" })).toBeNull();
    });
});
