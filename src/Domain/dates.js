import { addDays } from "date-fns/addDays";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { isSameYear } from "date-fns/isSameYear";
import { parseISO } from "date-fns/parseISO";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../Config/durations";
import { formatCount } from "./text";

const RELATIVE_DAY_NAMES = { "-1": "Yesterday", 0: "Today", 1: "Tomorrow" };

/** Accepts a Date, a timestamp, an ISO instant, or a calendar date (as its local midnight). */
export const parseDate = value =>
    typeof value === "string" ? parseISO(value) : new Date(value);

export const formatDate = (value, pattern) => format(parseDate(value), pattern);

/** Returns the local calendar date, such as "2027-01-08". */
export const getCalendarDate = value => formatDate(value, "yyyy-MM-dd");

export const addCalendarDays = (calendarDate, dayCount) =>
    getCalendarDate(addDays(parseDate(calendarDate), dayCount));

export const countDaysBetween = (fromDate, toDate) =>
    differenceInCalendarDays(parseDate(toDate), parseDate(fromDate));

/** Returns "7 Jan", with the year when it is not the current one. */
export const formatShortDate = (value, now = Date.now()) =>
    formatDate(
        value,
        isSameYear(parseDate(value), now) ? "d MMM" : "d MMM yyyy",
    );

export const formatLongDate = value => formatDate(value, "EEEE d MMMM");

export const formatTime = value => formatDate(value, "HH:mm");

/** Returns "Yesterday", "Today", "Tomorrow" or a short date. */
export const formatRelativeDate = (value, now = Date.now()) =>
    RELATIVE_DAY_NAMES[differenceInCalendarDays(parseDate(value), now)] ??
    formatShortDate(value, now);

/** Returns "Today, 09:10". */
export const formatDateTime = (value, now = Date.now()) =>
    `${formatRelativeDate(value, now)}, ${formatTime(value)}`;

/** Returns "26 min", "5 h" or "2 days", rounded down and at least "1 min". */
export const formatDuration = durationMs => {
    if (durationMs >= DAY_MS) {
        return formatCount(Math.floor(durationMs / DAY_MS), "day");
    }
    if (durationMs >= HOUR_MS) {
        return `${Math.floor(durationMs / HOUR_MS)} h`;
    }
    return `${Math.max(Math.floor(durationMs / MINUTE_MS), 1)} min`;
};
