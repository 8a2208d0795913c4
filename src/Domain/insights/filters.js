import { formatShortDate, parseDate } from "../dates";

// The server resolves a preset, because only it can calculate in the organisation's time zone.
export const PERIOD_LABELS = {
    last_7_days: "Last 7 days",
    last_4_weeks: "Last 4 weeks",
    last_8_weeks: "Last 8 weeks",
    last_52_weeks: "Last 52 weeks",
    this_month: "This month",
    last_month: "Last month",
};

export const DEFAULT_FILTERS = { period: "last_8_weeks" };

/** Returns "7 Jan" or "1 Jan – 7 Jan". */
export const formatDateRange = ({ dateFrom, dateTo }) =>
    dateFrom === dateTo
        ? formatShortDate(dateTo)
        : `${formatShortDate(dateFrom, parseDate(dateTo))} – ${formatShortDate(dateTo)}`;

export const formatPeriod = filters =>
    filters.dateFrom
        ? formatDateRange(filters)
        : (PERIOD_LABELS[filters.period] ?? "All dates");

/** Returns `filters` without the entries that restrict nothing: null, false and "". */
export const omitEmptyFilters = filters =>
    Object.fromEntries(Object.entries(filters).filter(([, value]) => value));
