import { screen } from "@testing-library/react-native";
import {
    enterText,
    getHeading,
    pressButton,
    pressRadio,
    selectOption,
    setConnected,
} from "../../../dev/testing/renderApp";
import {
    buildStoreTicket,
    manager,
    raiser,
    renderTicketApp,
    renderTicketsTab,
    resolver,
} from "../../../dev/testing/ticketScenario";

const now = new Date().toISOString();
const tickets = [
    { description: "The chiller is warm.", priority: "high" },
    { description: "The sink is leaking." },
    { status: "closed", closedAt: now },
    { archivedAt: now },
    { raisedBy: manager.id },
].map((values, index) =>
    buildStoreTicket({ number: index + 1, createdAt: now, ...values }),
);

const listRenderedTicketNumbers = () =>
    screen
        .queryAllByText(/^#\d/)
        .map(element => Number(element.props.children[1]));

const showAllTickets = () => pressRadio("All");

it('shows "No tickets" when there are none', async () => {
    await renderTicketsTab(raiser);

    expect(getHeading("No tickets")).toBeOnTheScreen();
});

it("lists the user's tickets that are neither closed nor archived", async () => {
    await renderTicketsTab(raiser, tickets);

    expect(listRenderedTicketNumbers()).toEqual([1, 2]);
});

it.each([
    [/^Status/, "Closed", [3]],
    [/^Status/, "Archived", [4]],
    [/^Status/, "Any status", [1, 2, 3, 4]],
    [/^Priority/, "High", [1]],
])("filters by %s %s", async (filterName, optionName, expectedNumbers) => {
    await renderTicketsTab(raiser, tickets);

    await selectOption(filterName, optionName);

    expect(listRenderedTicketNumbers()).toEqual(expectedNumbers);
});

it("searches the description and the store", async () => {
    await renderTicketsTab(raiser, tickets);

    await enterText("Search tickets", "station SINK");

    expect(listRenderedTicketNumbers()).toEqual([2]);
});

it("lists other users' tickets under All", async () => {
    await renderTicketsTab(raiser, tickets);

    await showAllTickets();

    expect(listRenderedTicketNumbers()).toEqual([1, 2, 5]);
});

it("explains that All needs a connection", async () => {
    await setConnected(await renderTicketsTab(raiser, tickets), false);

    await showAllTickets();

    expect(getHeading("You're offline")).toBeOnTheScreen();
});

it("lists the unassigned tickets from a resolver's Home while offline", async () => {
    await setConnected(await renderTicketApp(resolver, tickets), false);

    await pressButton("See all 3");

    expect(listRenderedTicketNumbers()).toEqual([1, 2, 5]);
});

it("lists only a resolver's own overdue tickets from the Overdue tile", async () => {
    const dueAt = "2020-01-01T00:00:00Z";
    await renderTicketApp(resolver, [
        buildStoreTicket({ number: 1, dueAt, assigneeId: resolver.id }),
        buildStoreTicket({ number: 2, dueAt }),
    ]);

    await pressButton("Overdue: 1");

    expect(listRenderedTicketNumbers()).toEqual([1]);
});
