import { addCalendarDays, countDaysBetween } from "../dates";

export const DAYS_PER_WEEK = 7;

/** Returns the calendar dates of the week that contains `date`. Weeks start on the weekday of `today`. */
export const listWeekDates = (date, today) => {
    const dayOffset = countDaysBetween(today, date);
    const firstDayOffset =
        Math.floor(dayOffset / DAYS_PER_WEEK) * DAYS_PER_WEEK;
    return Array.from({ length: DAYS_PER_WEEK }, (_, index) =>
        addCalendarDays(today, firstDayOffset + index),
    );
};
