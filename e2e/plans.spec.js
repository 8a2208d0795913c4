import { BeatPlanPage } from "./pages/BeatPlanPage";
import { PlanFormPage } from "./pages/PlanFormPage";
import { expect, test } from "./support/fixtures";

const STORE_NAMES = ["Temple Street", "Airport Road", "Lake View"];
const stores = STORE_NAMES.map(name => ({ name }));

test("a plan for tomorrow alerts the auditor, who sees its visits in order", async ({
    createOrganisation,
    openPhone,
}) => {
    const { users } = await createOrganisation({ stores });
    const auditor = new BeatPlanPage(await openPhone(users.auditor));
    const manager = new PlanFormPage(await openPhone(users.manager));

    await manager.assignPlanForTomorrow(users.auditor.name, STORE_NAMES);
    await auditor.pressButton(/New beat plan/);

    await expect(auditor.getVisit("Planned")).toContainText(STORE_NAMES);
});

test("a plan created and edited offline reaches the server as edited", async ({
    createApiClient,
    createOrganisation,
    openPhone,
}) => {
    const {
        users,
        stores: [first, second, third],
    } = await createOrganisation({ stores });
    const manager = new PlanFormPage(await openPhone(users.manager));
    await manager.getText("3 of 4 done").waitFor();
    await manager.phone.setDevice({ network: "offline" });
    await manager.assignPlanForTomorrow(users.auditor.name, STORE_NAMES);

    await manager.pressButton(/3 visits/);
    await manager.pressButton("Edit plan");
    await manager.pressButton("Move Lake View up");
    await manager.pressButton("Save plan");
    await manager.phone.setDevice({ network: "online" });

    const pullStoreIds = async () => {
        const visits = await createApiClient(users.auditor).pullRecords(
            "visits",
        );
        return visits
            .sort((left, right) => left.order - right.order)
            .map(visit => visit.storeId);
    };
    await expect.poll(pullStoreIds).toEqual([first.id, third.id, second.id]);
});
