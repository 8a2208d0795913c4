import { DAYS_PER_WEEK } from "../../Config/durations";
import { addCalendarDays, countDaysBetween, getCalendarDate } from "../dates";
import { isVisitUnfinished } from "./visitDetails";
import { isVisitToday } from "./visitStatus";

/** Returns the calendar dates of the week that contains `date`. Weeks start on the weekday of `today`. */
export const listWeekDates = (date, today) => {
    const dayOffset = countDaysBetween(today, date);
    const firstDayOffset =
        Math.floor(dayOffset / DAYS_PER_WEEK) * DAYS_PER_WEEK;
    return Array.from({ length: DAYS_PER_WEEK }, (_, index) =>
        addCalendarDays(today, firstDayOffset + index),
    );
};

/** Returns today's date at the stores of `visits`, which differs from the phone's in another time zone. */
export const getPlanToday = (visits, now) =>
    visits.find(visit => isVisitToday(visit, now))?.date ??
    getCalendarDate(now);

/** Returns the first date after `date` that has one of `visits`. */
export const findNextPlanDate = (visits, date) =>
    visits
        .map(visit => visit.date)
        .filter(visitDate => visitDate > date)
        .sort()[0];

export const countUnfinishedWeekVisits = (visits, now) => {
    const today = getPlanToday(visits, now);
    const weekDates = listWeekDates(today, today);
    return visits.filter(
        visit =>
            weekDates.includes(visit.date) && isVisitUnfinished(visit, now),
    ).length;
};
