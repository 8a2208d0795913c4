import days from "../../../contract/vectors/visitDays.json";
import { getVisitStatus, isVisitToday } from "./visitStatus";

describe.each(days)("a visit in $name", day => {
    const visit = { ...day, status: "planned" };
    const startsAt = Date.parse(day.startsAt);
    const endsAt = Date.parse(day.endsAt);

    it.each([
        ["upcoming until its date starts", startsAt - 1, false, "planned"],
        ["today's when its date starts", startsAt, true, "planned"],
        ["today's until its date ends", endsAt - 1, true, "planned"],
        ["missed when its date ends", endsAt, false, "missed"],
    ])("is %s", (_, now, expectedIsToday, expectedStatus) => {
        expect(isVisitToday(visit, now)).toBe(expectedIsToday);
        expect(getVisitStatus(visit, now)).toBe(expectedStatus);
    });
});

describe("getVisitStatus after the visit's date", () => {
    it.each([
        ["checked_in", "missed"],
        ["audited", "audited"],
    ])("maps %s to %s", (status, expected) => {
        const visit = { ...days[0], status };

        expect(getVisitStatus(visit, Date.parse(visit.endsAt))).toBe(expected);
    });
});
