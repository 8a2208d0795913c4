import { formatScore, getScoreTone } from "./scoreDisplay";

it.each([
    [100, "100%"],
    [50, "50.0%"],
    [0, "0.0%"],
])("formats %d as %j", (scorePct, expectedText) => {
    expect(formatScore(scorePct)).toBe(expectedText);
});

it.each([
    [90, "success"],
    [89.9, "warning"],
    [75, "warning"],
    [74.9, "error"],
])("gives %d the tone %s", (scorePct, expectedTone) => {
    expect(getScoreTone(scorePct)).toBe(expectedTone);
});
