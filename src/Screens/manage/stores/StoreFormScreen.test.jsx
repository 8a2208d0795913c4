import { screen } from "@testing-library/react-native";
import {
    buildTemplate,
    buildUser,
    buildVisit,
} from "../../../../dev/testing/factories";
import {
    enterText,
    getButton,
    pressButton,
    pressRadio,
    resumeApp,
    setConnected,
} from "../../../../dev/testing/renderApp";
import {
    activeStore,
    inactiveStore,
    openStoreList,
} from "../../../../dev/testing/storeScenario";

const auditor = buildUser();
const template = buildTemplate();
const visit = buildVisit({ assignee: auditor, store: activeStore, template });

const readServerStore = ({ server }, store = activeStore) =>
    server.database.getRecord("stores", store.id);

const openForm = async (buttonName, records) => {
    const phone = await openStoreList({ otherUsers: [auditor], records });
    await pressButton(buttonName);
    return phone;
};

const enterNewStore = async code => {
    await enterText("Name", "Harbour Mall");
    await enterText("Store code", code);
    await enterText("Coordinates", "33.8688° S, 151.2093° E");
};

describe("a new store", () => {
    it("reaches the server after being added offline", async () => {
        const phone = await openForm("Add store");
        await setConnected(phone, false);
        await enterNewStore("SYD-1");
        await pressButton("Use region South");

        await pressButton("Save store");
        await setConnected(phone, true);

        expect(phone.server.database.getRecords("stores").at(-1)).toMatchObject(
            {
                code: "SYD-1",
                region: "South",
                lat: -33.8688,
                lng: 151.2093,
                radiusM: 150,
            },
        );
    });

    it.each([
        [" mdu-1", "Temple Street already has this code."],
        ["mdu-3", /Old Town has this code. It's inactive/],
    ])("cannot have the existing code %j", async (code, expectedMessage) => {
        await openForm("Add store");
        await enterNewStore(code);

        await pressButton("Save store");

        expect(screen.getByRole("alert")).toHaveTextContent(expectedMessage);
    });

    it("reopens with its input after the server refuses its code", async () => {
        const phone = await openForm("Add store");
        phone.server.putRecords({
            stores: [{ ...activeStore, code: "syd-1" }],
        });
        await enterNewStore("SYD-1");

        await pressButton("Save store");
        await pressButton("Review");

        expect(
            screen.getByText("Another store already has this code."),
        ).toBeOnTheScreen();
        expect(screen.getByLabelText("Name")).toHaveDisplayValue(
            "Harbour Mall",
        );
    });
});

describe("Use my location", () => {
    it("fills the coordinates", async () => {
        const { services } = await openForm("Add store");
        services.location.setPosition({ lat: 51.50072919, lng: -0.12462541 });

        await pressButton("Use my location");

        expect(screen.getByLabelText("Coordinates")).toHaveDisplayValue(
            "51.500729, -0.124625",
        );
    });

    it("links to Settings when the permission is blocked", async () => {
        const { services } = await openForm("Add store");
        services.permissions.setStatus("location", "blocked");

        await pressButton("Use my location");

        expect(getButton("Open Settings")).toBeOnTheScreen();
    });
});

describe("deactivation", () => {
    it("offers the store's open visits", async () => {
        const phone = await openForm("Edit Temple Street", {
            visits: [visit],
            templates: [template],
        });

        await pressButton("Deactivate store");
        await pressButton("Deactivate");

        expect(readServerStore(phone).active).toBe(false);
        expect(
            screen.getByRole("checkbox", { name: /Temple Street/ }),
        ).toBeChecked();
    });

    it("is undone by Restore", async () => {
        const phone = await openForm("Status: Active");
        await pressRadio("Inactive");
        await pressButton("Edit Old Town");

        await pressButton("Restore store");

        expect(readServerStore(phone, inactiveStore).active).toBe(true);
    });
});

describe("a failed check-in", () => {
    const position = { lat: 9.93, lng: 78.125 };
    const openFormWithCheckIn = accuracyM =>
        openForm("Edit Temple Street", {
            checkIns: [
                {
                    ...position,
                    id: "check-in",
                    visitId: visit.id,
                    visitDate: visit.date,
                    storeId: activeStore.id,
                    userId: auditor.id,
                    accuracyM,
                    passed: false,
                    at: visit.startsAt,
                },
            ],
        });

    it("can become the store's pin", async () => {
        const phone = await openFormWithCheckIn(12);

        await pressButton(/^Move pin here: Priya Raman/);
        await pressButton("Save store");

        expect(readServerStore(phone)).toMatchObject(position);
    });

    it("cannot become the pin when it is inaccurate", async () => {
        await openFormWithCheckIn(400);

        expect(getButton(/^Move pin here/)).toBeDisabled();
    });
});

describe("an edit that follows another manager's", () => {
    const openConflict = async () => {
        const phone = await openForm("Edit Temple Street");
        phone.server.putRecords({
            stores: [{ ...activeStore, name: "Theirs", radiusM: 300 }],
        });
        await resumeApp(phone);
        await enterText("Name", "Mine");
        await pressButton("Save store");
        await pressButton("Review");
        return phone;
    };

    it("shows their value and keeps the input", async () => {
        await openConflict();

        expect(screen.getByText(/Name: Theirs/)).toBeOnTheScreen();
        expect(screen.getByLabelText("Name")).toHaveDisplayValue("Mine");
    });

    it("keeps their other changes when it is saved again", async () => {
        const phone = await openConflict();

        await pressButton("Save store");

        expect(readServerStore(phone)).toMatchObject({
            name: "Mine",
            radiusM: 300,
        });
    });
});
