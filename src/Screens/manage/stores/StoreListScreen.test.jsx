import {
    enterText,
    getButton,
    getHeading,
    pressButton,
    selectOption,
} from "../../../../dev/testing/renderApp";
import { openStoreList } from "../../../../dev/testing/storeScenario";

const getOnlyEditButton = () => getButton(/^Edit /);

it("finds a store by its code in any letter case", async () => {
    await openStoreList();

    await enterText("Search stores", "mdu-2");

    expect(getOnlyEditButton()).toHaveAccessibleName("Edit Airport Road");
});

it.each([
    ["Region: All regions", "North", "Edit Temple Street"],
    ["Status: Active", "Inactive", "Edit Old Town"],
])(
    "filters by changing %j to %j",
    async (chipName, optionName, expectedName) => {
        await openStoreList();

        await selectOption(chipName, optionName);

        expect(getOnlyEditButton()).toHaveAccessibleName(expectedName);
    },
);

it("offers the import when there are no stores", async () => {
    await openStoreList({ records: { stores: [] } });

    await pressButton("Import a spreadsheet");

    expect(getButton("Choose a file")).toBeEnabled();
});

it("returns from an edit to Store detail, which shows the change", async () => {
    await openStoreList();
    await pressButton(/MDU-1/);
    await pressButton("Edit store");

    await enterText("Name", "Temple Square");
    await pressButton("Save store");

    expect(getHeading("Temple Square")).toBeOnTheScreen();
});
