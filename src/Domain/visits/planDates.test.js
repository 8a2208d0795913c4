import days from "../../../contract/vectors/visitDays.json";
import { getPlanToday, listWeekDates } from "./planDates";

describe("getPlanToday", () => {
    it.each(days)("returns the store's date throughout $name", visit => {
        expect(getPlanToday([visit], Date.parse(visit.startsAt))).toBe(
            visit.date,
        );
        expect(getPlanToday([visit], Date.parse(visit.endsAt) - 1)).toBe(
            visit.date,
        );
    });

    it("returns the phone's local date without a visit", () => {
        expect(getPlanToday([], new Date(2027, 0, 8, 23, 59))).toBe(
            "2027-01-08",
        );
    });
});

describe("listWeekDates", () => {
    it.each([
        ["2027-01-14", "2027-01-08", "2027-01-14"],
        ["2027-01-15", "2027-01-15", "2027-01-21"],
        ["2027-01-07", "2027-01-01", "2027-01-07"],
    ])("puts %s in the week from %s to %s", (date, firstDate, lastDate) => {
        const dates = listWeekDates(date, "2027-01-08");

        expect([dates[0], dates.at(-1)]).toEqual([firstDate, lastDate]);
    });
});
