import { DAY_MS, HOUR_MS, MINUTE_MS } from "../Config/durations";
import {
    addCalendarDays,
    formatDuration,
    formatRelativeDate,
    getCalendarDate,
} from "./dates";

it("derives the calendar date from local time", () => {
    expect(getCalendarDate(new Date(2027, 0, 8, 23, 59))).toBe("2027-01-08");
});

it("adds calendar days across a year boundary", () => {
    expect(addCalendarDays("2026-12-30", 3)).toBe("2027-01-02");
});

it.each([
    ["2027-01-07", "Yesterday"],
    ["2027-01-08", "Today"],
    ["2027-01-09", "Tomorrow"],
    ["2027-01-02", "2 Jan"],
    ["2026-12-18", "18 Dec 2026"],
])("formats %s as %j on 8 January 2027", (date, expectedText) => {
    expect(formatRelativeDate(date, new Date(2027, 0, 8, 12))).toBe(
        expectedText,
    );
});

it.each([
    [0, "1 min"],
    [26 * MINUTE_MS, "26 min"],
    [5.9 * HOUR_MS, "5 h"],
    [DAY_MS, "1 day"],
    [2 * DAY_MS, "2 days"],
])("formats %d ms as %j", (durationMs, expectedText) => {
    expect(formatDuration(durationMs)).toBe(expectedText);
});
