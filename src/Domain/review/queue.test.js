import { sortQueueEntries } from "./queue";

const entries = [
    { id: "new", audit: { receivedAt: "2027-01-03T00:00:00Z" } },
    {
        id: "started",
        audit: { receivedAt: "2027-01-02T00:00:00Z" },
        otherReviewer: { name: "Ravi Kumar" },
    },
    { id: "old", audit: { receivedAt: "2027-01-01T00:00:00Z" } },
];

it.each([
    ["oldest", ["old", "new", "started"]],
    ["newest", ["new", "old", "started"]],
])(
    "lists the %s first and another user's review last",
    (order, expectedIds) => {
        expect(sortQueueEntries(entries, order).map(({ id }) => id)).toEqual(
            expectedIds,
        );
    },
);
