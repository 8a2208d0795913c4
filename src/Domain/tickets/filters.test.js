import { isWithinWorkingSet } from "./filters";

it.each([
    ["manager", { overdue: true }, true],
    [
        "manager",
        { status: "unresolved", assigneeId: "other", region: "North" },
        true,
    ],
    ["manager", { status: "resolved", archived: false }, true],
    ["manager", { status: "resolved" }, false],
    ["manager", { status: "closed", archived: false }, false],
    ["manager", { status: "unresolved", raisedFrom: "2027-01-01" }, false],
    ["resolver", { unassigned: true }, true],
    ["resolver", { status: "unresolved", assigneeId: "user" }, true],
    ["auditor", { status: "not_closed", raisedBy: "user" }, true],
    ["auditor", { unassigned: true }, false],
])(
    "the phone of a %s has every ticket for %j: %s",
    (role, filters, expected) => {
        expect(isWithinWorkingSet(filters, { id: "user", role })).toBe(
            expected,
        );
    },
);
