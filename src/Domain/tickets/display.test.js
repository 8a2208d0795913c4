import { formatTicketTime } from "./display";

const NOW = Date.parse("2027-01-08T10:01:00");

it.each([
    ["2027-01-11T10:00:00", "Due in 3 days"],
    ["2027-01-09T23:00:00", "Due in 1 day"],
    ["2027-01-09T10:00:00", "Due in 23 h"],
    ["2027-01-07T10:00:00", "1 day overdue"],
])("formats a dueAt of %s as %s", (dueAt, expected) => {
    expect(formatTicketTime({ status: "open", dueAt }, NOW)).toBe(expected);
});
