import { screen } from "@testing-library/react-native";
import { buildStore, buildUser } from "../../../dev/testing/factories";
import {
    getButton,
    openTab,
    renderSignedInApp,
} from "../../../dev/testing/renderApp";

it("has no tab without a management module", async () => {
    await renderSignedInApp();

    expect(screen.queryByRole("tab", { name: "Manage" })).toBeNull();
});

it("lists only the user's modules, with the count of active records", async () => {
    await renderSignedInApp({
        user: buildUser({ modules: ["stores"] }),
        records: { stores: [buildStore(), buildStore({ active: false })] },
    });

    await openTab("Manage");

    expect(getButton(/Addresses/)).toHaveTextContent(/import1/);
    expect(screen.queryByText("Users")).toBeNull();
});

it("hides the settings from a manager", async () => {
    await renderSignedInApp({ user: buildUser({ role: "manager" }) });

    await openTab("Manage");

    expect(screen.queryByText("Settings")).toBeNull();
});
