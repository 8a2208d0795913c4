import { parseDeepLink } from "./deepLinks";

const TICKET_ID = "3f2b8c1e-9d4a-4f6b-8a7c-1e2d3c4b5a69";
const TICKET_TARGET = { name: "TicketDetail", params: { ticketId: TICKET_ID } };
const ROUTES = [
    { name: "Home", path: "" },
    { name: "Plan", path: "plan/:date" },
    { name: "Tickets", path: "tickets" },
    { name: "TicketDetail", path: "tickets/:ticketId" },
];

it.each([
    ["aislemark://", { name: "Home", params: {} }],
    ["aislemark:///tickets/", { name: "Tickets", params: {} }],
    [
        "aislemark://plan/2028-02-29",
        { name: "Plan", params: { date: "2028-02-29" } },
    ],
    [`aislemark://tickets/${TICKET_ID}`, TICKET_TARGET],
    [`Aislemark://Tickets/${TICKET_ID.toUpperCase()}`, TICKET_TARGET],
    [
        `aislemark://tickets/${TICKET_ID}?ticketId=1&source=mail#top`,
        TICKET_TARGET,
    ],
])("parses %s", (url, expectedTarget) => {
    expect(parseDeepLink(url, ROUTES)).toEqual(expectedTarget);
});

it.each([
    "aislemark:tickets",
    "aislemark://unknown",
    "aislemark://tickets/42",
    "aislemark://tickets/%E0%A4%A",
    `aislemark://tickets/${TICKET_ID}/edit`,
    "aislemark://plan/2027-02-29",
    "aislemark://plan/0000-01-01",
    "https://aislemark.test/tickets",
])("rejects %s", url => {
    expect(parseDeepLink(url, ROUTES)).toBeNull();
});
