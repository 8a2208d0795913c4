import { DAYS_PER_WEEK } from "../../Config/durations";
import { addCalendarDays, countDaysBetween, parseDate } from "../dates";

const DEFAULT_WEEK_COUNT = 4;

/** Returns 0 for Sunday to 6 for Saturday. */
export const getWeekday = date => parseDate(date).getDay();

/** Returns `date`, or with `isRepeated` the `weekdays` of the `weekCount` weeks that start on it. */
export const listScheduleDates = ({ date, isRepeated, weekdays, weekCount }) =>
    isRepeated
        ? Array.from({ length: weekCount * DAYS_PER_WEEK }, (_, dayOffset) =>
              addCalendarDays(date, dayOffset),
          ).filter(day => weekdays.includes(getWeekday(day)))
        : [date];

/** The inverse of `listScheduleDates`. */
export const inferSchedule = dates => {
    const isRepeated = dates.length > 1;
    const dayCount = countDaysBetween(dates[0], dates.at(-1)) + 1;
    return {
        date: dates[0],
        isRepeated,
        weekdays: [...new Set(dates.map(getWeekday))],
        weekCount: isRepeated
            ? Math.ceil(dayCount / DAYS_PER_WEEK)
            : DEFAULT_WEEK_COUNT,
    };
};

/** Returns `schedule` with each of its dates one day later. */
export const advanceSchedule = schedule => ({
    ...schedule,
    date: addCalendarDays(schedule.date, 1),
    weekdays: schedule.weekdays.map(weekday => (weekday + 1) % DAYS_PER_WEEK),
});
