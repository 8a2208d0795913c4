import {
    calculateCompletionPct,
    calculateScoreTicks,
    describeScoreChange,
    formatResolutionTime,
} from "./figures";

it.each([
    [
        [78, 87.2],
        [70, 80, 90],
    ],
    [
        [100, 100],
        [90, 95, 100],
    ],
    [[80], [80, 85, 90]],
    [
        [0, 100],
        [0, 50, 100],
    ],
])("encloses the scores %j in the ticks %j", (scorePcts, expectedTicks) => {
    expect(calculateScoreTicks(scorePcts)).toEqual(expectedTicks);
});

it.each([
    [84, 87.2, "Up 3.2 points"],
    [90.1, 90, "Down 0.1 points"],
    [75, 75, "No change"],
])(
    "describes the change from %d to %d as %s",
    (firstPct, lastPct, expectedLabel) => {
        expect(describeScoreChange(firstPct, lastPct).label).toBe(
            expectedLabel,
        );
    },
);

it.each([
    [999, 1000, 99],
    [3, 3, 100],
    [0, 0, null],
])(
    "calculates the completion of %d in %d visits as %p",
    (doneCount, dueCount, expectedPct) => {
        expect(calculateCompletionPct({ doneCount, dueCount })).toBe(
            expectedPct,
        );
    },
);

it.each([
    [5, "5 h"],
    [24, "1 day"],
    [46, "1.9 days"],
])(
    "formats a resolution time of %d hours as %s",
    (durationHours, expectedText) => {
        expect(formatResolutionTime(durationHours * 3600)).toBe(expectedText);
    },
);
