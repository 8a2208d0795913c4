import { screen } from "@testing-library/react-native";
import { buildStore, buildUser } from "../../../../dev/testing/factories";
import {
    enterText,
    openTab,
    pressButton,
    renderSignedInApp,
} from "../../../../dev/testing/renderApp";

const store = buildStore();

// The store form sends only the fields that changed.
const reopenRefusedStoreEdit = async () => {
    const { server } = await renderSignedInApp({
        user: buildUser({ role: "manager" }),
        records: { stores: [store] },
    });
    server.setMode("refusing");
    await openTab("Manage");
    await pressButton(/Addresses/);
    await pressButton("Edit Station Road");
    await enterText("Name", "Market Square");
    await pressButton("Save store");
    server.setMode("online");
    await pressButton("Review");
    return server;
};

it("sends the input of a refused edit again", async () => {
    const { database } = await reopenRefusedStoreEdit();

    await pressButton("Save store");

    expect(database.getRecord("stores", store.id).name).toBe("Market Square");
});

it("restores the server's record when a refused edit is discarded", async () => {
    await reopenRefusedStoreEdit();

    await pressButton("Discard my changes");
    await pressButton("Discard");

    expect(screen.getByText("Station Road")).toBeOnTheScreen();
    expect(screen.queryByText(/Market Square/)).toBeNull();
});

it("asks once before discarding a refused edit that was changed again", async () => {
    await reopenRefusedStoreEdit();
    await enterText("Name", "Lake View");

    await pressButton("Discard my changes");
    await pressButton("Discard");

    expect(screen.queryByText("Discard your changes?")).toBeNull();
    expect(screen.queryByText("Edit store")).toBeNull();
});
