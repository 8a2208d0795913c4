import { screen } from "@testing-library/react-native";
import { buildUser } from "../../../../dev/testing/factories";
import {
    enterText,
    openTab,
    pressButton,
    pressRadio,
    renderSignedInApp,
} from "../../../../dev/testing/renderApp";

const openSettings = async () => {
    const phone = await renderSignedInApp({
        user: buildUser({ role: "admin" }),
    });
    await openTab("Manage");
    await pressButton(/Settings/);
    return phone;
};

const getServerSettings = ({ server }) =>
    server.database.getRecords("organisationSettings")[0];

it("saves changed categories and due times", async () => {
    const phone = await openSettings();
    await enterText("High priority (hours)", "4");
    await pressButton("Remove category 1");
    await pressButton("Add category");
    await enterText("Category 3", " Lifts ");

    await pressButton("Save settings");

    expect(getServerSettings(phone)).toMatchObject({
        ticketCategories: ["Plumbing", "Other", "Lifts"],
        ticketDueHours: { high: 4, medium: 72, low: 168 },
    });
});

it("saves a time zone that was found by its country", async () => {
    const phone = await openSettings();
    await pressButton("Time zone: UTC");
    await enterText("Search", "united kingdom");
    await pressRadio(/London/);

    await pressButton("Save settings");

    expect(getServerSettings(phone).timeZone).toBe("Europe/London");
});

it.each([
    ["Category 2", "electrical", /listed twice/],
    ["Category 2", " ", /remove this category/],
    ["Low priority (hours)", "1.5", /whole number of hours/],
    ["Low priority (hours)", "", /whole number of hours/],
])("refuses %s with the text %p", async (label, text, expectedMessage) => {
    await openSettings();
    await enterText(label, text);

    await pressButton("Save settings");

    expect(screen.getAllByRole("alert")[0]).toHaveTextContent(expectedMessage);
});
