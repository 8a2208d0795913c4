import { StoresPage } from "./pages/StoresPage";
import { expect, test } from "./support/fixtures";

const WINDOWS_CSV = Buffer.from(
    [
        "Store list 2027",
        "",
        "Code;Name;Lat;Lng;Division",
        "0042;Café Müller;48,1372;11,5756;South",
        "0043;Depot;north;11,5;South",
    ].join("\r\n"),
    "latin1",
);

test("a manager maps a column and imports the valid rows of a file", async ({
    createOrganisation,
    createApiClient,
    openPhone,
}) => {
    const { users } = await createOrganisation({ stores: [] });
    const storesPage = new StoresPage(await openPhone(users.manager));
    await storesPage.openFromHome();

    await storesPage.previewFile(WINDOWS_CSV);
    await expect(storesPage.getText("Row 5")).toBeVisible();
    await storesPage.pressButton("Region: No column");
    await storesPage.getByRole("radio", /Division/).click();
    await storesPage.confirmImport();

    await expect(storesPage.getText("Café Müller")).toBeVisible();
    expect(
        await createApiClient(users.auditor).pullRecords("stores"),
    ).toMatchObject([
        { code: "0042", lat: 48.1372, lng: 11.5756, region: "South" },
    ]);
});

test("the second manager to edit a store is told, and keeps their input", async ({
    createOrganisation,
    createApiClient,
    openPhone,
}) => {
    const { users, stores } = await createOrganisation();
    const storesPage = new StoresPage(await openPhone(users.manager));
    await storesPage.openFromHome();
    await storesPage.phone.setDevice({ network: "offline" });
    await storesPage.renameStore(stores[0].name, "Mine");

    await createApiClient(users.admin).sendItem({
        entity: "store",
        op: "update",
        entityId: stores[0].id,
        payload: { name: "Theirs", baseUpdatedAt: null },
    });
    await storesPage.phone.setDevice({ network: "online" });
    await storesPage.pressButton("Review");

    await expect(storesPage.getText(/Name: Theirs/)).toBeVisible();
    await expect(storesPage.getField("Name")).toHaveValue("Mine");
});
