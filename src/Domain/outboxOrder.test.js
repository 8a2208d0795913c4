import { dependsOnItem } from "./outboxOrder";

const ITEM = { entityId: "plan", sequence: 2, dependsOn: ["template"] };

it.each([
    ["pending", "create", true],
    ["failed", "create", true],
    ["pending", "update", true],
    ["failed", "update", false],
])(
    "with a dependency's %s %s queued earlier, waiting is %s",
    (state, op, isExpected) => {
        const earlierItem = { entityId: "template", sequence: 1, op, state };

        expect(dependsOnItem(ITEM, earlierItem)).toBe(isExpected);
    },
);

it("does not wait for a later item of a dependency", () => {
    const laterItem = {
        entityId: "template",
        sequence: 3,
        op: "update",
        state: "pending",
    };

    expect(dependsOnItem(ITEM, laterItem)).toBe(false);
});
