import { BeatPlanPage } from "./pages/BeatPlanPage";
import { CheckInPage } from "./pages/CheckInPage";
import { expect, test } from "./support/fixtures";

test("a check-in 400 m away fails, is stored, and leaves Start audit disabled", async ({
    createApiClient,
    createOrganisation,
    openPhone,
}) => {
    const { users, stores } = await createOrganisation({
        stores: [{ radiusM: 150 }],
        plans: [{}],
    });
    const phone = await openPhone(users.auditor);
    const checkInPage = new CheckInPage(phone);
    await phone.setDevice({ position: "away" });
    await new BeatPlanPage(phone).openVisit(stores[0].name);

    await checkInPage.pressButton("Check in");

    await expect(
        checkInPage.getText("Outside store area (400 m)"),
    ).toBeVisible();
    await checkInPage.pressButton("Go back");
    await expect(checkInPage.getButton("Start audit")).toBeDisabled();
    await expect
        .poll(() => createApiClient(users.manager).pullRecords("checkIns"))
        .toMatchObject([{ distanceM: 400, passed: false }]);
});

test("an offline check-in at the store enables Start audit and reaches the server on reconnect", async ({
    createApiClient,
    createOrganisation,
    openPhone,
}) => {
    const { users } = await createOrganisation({ plans: [{}] });
    const phone = await openPhone(users.auditor);
    const checkInPage = new CheckInPage(phone);
    await checkInPage.getButton("Check in").waitFor();
    await phone.setDevice({ network: "offline" });

    await checkInPage.checkInAtNextStop();
    await phone.setDevice({ network: "online" });

    await expect(checkInPage.getButton("Start audit")).toBeEnabled();
    await expect
        .poll(() => createApiClient(users.manager).pullRecords("visits"))
        .toMatchObject([{ status: "checked_in" }]);
});
