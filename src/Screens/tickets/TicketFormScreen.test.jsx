import { fireEvent, screen } from "@testing-library/react-native";
import {
    enterText,
    getButton,
    getHeading,
    pressButton,
    selectOption,
    setConnected,
    settleApp,
} from "../../../dev/testing/renderApp";
import {
    listServerTickets,
    raiser,
    renderTicketsTab,
    store,
    takePhoto,
} from "../../../dev/testing/ticketScenario";

const DESCRIPTION = "The stockroom sink is leaking.";

const renderFilledForm = async (description = DESCRIPTION) => {
    const phone = await renderTicketsTab(raiser);
    await pressButton("Raise ticket");
    await selectOption("Store: Choose", store.name);
    await selectOption("Category: Choose", "Plumbing");
    await enterText("Description", description);
    return phone;
};

it("sends the ticket with its photo and shows its number", async () => {
    const phone = await renderFilledForm();
    await takePhoto();

    await pressButton("Raise ticket");

    expect(getHeading("Ticket #1")).toBeOnTheScreen();
    expect(listServerTickets(phone)).toMatchObject([
        {
            storeId: store.id,
            category: "Plumbing",
            description: DESCRIPTION,
            photoIds: [expect.any(String)],
        },
    ]);
});

it("shows a ticket raised offline as waiting to sync", async () => {
    const phone = await renderFilledForm();
    await setConnected(phone, false);

    await pressButton("Raise ticket");

    expect(screen.getByText("Waiting to sync")).toBeOnTheScreen();
});

it("sends one item when Raise ticket is tapped twice", async () => {
    const { server } = await renderFilledForm();
    const receiveItem = jest.fn((request, respond) => respond(request));
    server.setInterceptor("/outbox", receiveItem);
    const button = getButton("Raise ticket");

    fireEvent.press(button);
    fireEvent.press(button);
    await settleApp();

    expect(receiveItem).toHaveBeenCalledTimes(1);
});

it.each([
    [9, "Use at least 10 characters."],
    [1001, "Use at most 1,000 characters."],
])("blocks a description of %i characters", async (length, expectedMessage) => {
    const phone = await renderFilledForm("x".repeat(length));

    await pressButton("Raise ticket");

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(listServerTickets(phone)).toEqual([]);
});

it("keeps the form usable when storage is full", async () => {
    const { services } = await renderFilledForm();
    services.createStorage.setWriteError(new Error("The disk is full."));

    await pressButton("Raise ticket");

    expect(screen.getByText(/Couldn't save on this phone/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Description")).toHaveDisplayValue(
        DESCRIPTION,
    );
    expect(getButton("Raise ticket")).toBeEnabled();
});

it("labels a refused ticket as not sent in the list", async () => {
    const phone = await renderFilledForm();
    phone.server.setMode("refusing");
    await pressButton("Raise ticket");

    await pressButton("Go back");

    expect(screen.getByText("Not sent")).toBeOnTheScreen();
});

it("links a ticket whose photo was refused to the Sync center", async () => {
    const phone = await renderFilledForm();
    await takePhoto();
    phone.server.setMode("refusing");
    await pressButton("Raise ticket");

    await pressButton("Open Sync center");

    expect(getButton("Retry")).toBeOnTheScreen();
});

it("sends a refused ticket after its correction", async () => {
    const phone = await renderFilledForm();
    phone.server.setMode("refusing");
    await pressButton("Raise ticket");
    phone.server.setMode("online");

    await pressButton("Correct");
    await pressButton("Raise ticket");

    expect(listServerTickets(phone)).toMatchObject([
        { description: DESCRIPTION },
    ]);
});
