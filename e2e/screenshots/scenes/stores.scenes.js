import { StoresPage } from "../../pages/StoresPage";
import {
    captureNoResults,
    captureScene,
    captureScreen,
    captureSheet,
} from "../support/captureScene";
import { test } from "../support/fixtures";

const STORES_CSV = `Store code,Name,Address,Latitude,Longitude,Region
S1,Temple Street,12 East Chithirai Street,9.9195,78.1193,Central
S2,Mattuthavani,4 Melur Road,9.9441,78.1561,East
S3,Thirunagar,88 GST Road,9.8822,78.0531,South
S4,Vilangudi,7 Dindigul Road,,78.0934,North
S5,Sellur,21 Palam Station Road,99.38,78.1201,North`;

test("list and form", async ({ openDemoApp }) => {
    const app = await openDemoApp("manager", StoresPage);
    await app.pressButton(/^Couldn't check in/);
    await captureScreen(app, "Check the store's pin", "form-failed-check-ins");
    await app.pressButton("Go back");

    await app.openFromHome();
    await captureScene(app, "list");
    await captureNoResults(app, "list-no-results");
    await captureScreen(app, /^Airport Road/, "detail");

    await app.pressButton("Edit Airport Road");
    await captureScene(app, "form", { maxPageCount: 3 });
    await captureSheet(app, "Deactivate store", "deactivate");
    await app.pressButton("Go back");

    await app.pressButton("Add store");
    await app.pressButton("Save store");
    await captureScene(app, "form-invalid");
});

test("import", async ({ createOrganisation, openApp }) => {
    const { users } = await createOrganisation();
    const app = await openApp(users.manager, StoresPage);
    await app.openFromHome();
    await captureScreen(app, "Import stores", "import");

    await app.previewFile("\n");
    await app.getText("Couldn't check this file").waitFor();
    await captureScene(app, "import-error");
    await app.pressButton("Go back");

    await app.previewFile(STORES_CSV);
    await app.getText("What will change").waitFor();
    await captureScene(app, "import-preview", { maxPageCount: 4 });
    await captureSheet(app, /^Address: /, "import-columns");

    await app.pressButton(/^Import \d+ stores$/);
    await app.getText(/stores imported$/).waitFor();
    await captureScene(app, "import-result");
});
