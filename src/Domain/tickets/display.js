import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { DAY_MS } from "../../Config/durations";
import { formatDuration, formatRelativeDate } from "../dates";
import { formatCount } from "../text";
import { isUnresolved } from "./rules";

export const TICKET_STATUS_BADGES = {
    open: { label: "Open", tone: "indigo" },
    in_progress: { label: "In progress", tone: "info" },
    resolved: { label: "Resolved", tone: "success" },
    closed: { label: "Closed", tone: "neutral" },
};

export const PRIORITY_BADGES = {
    low: { label: "Low", tone: "neutral" },
    medium: { label: "Medium", tone: "warning" },
    high: { label: "High", tone: "error", icon: "arrow-up" },
};

const listOptions = badges =>
    Object.entries(badges).map(([value, { label }]) => ({ value, label }));

export const STATUS_OPTIONS = listOptions(TICKET_STATUS_BADGES);
export const PRIORITY_OPTIONS = listOptions(PRIORITY_BADGES);

export const ACTION_BUTTONS = {
    assign: { label: "Assign", icon: "account-arrow-right-outline" },
    take: { label: "Take ticket", icon: "account-check-outline" },
    unassign: { label: "Unassign", icon: "account-minus-outline" },
    edit: { label: "Edit", icon: "pencil-outline" },
    start: { label: "Start work", icon: "progress-wrench" },
    resolve: { label: "Resolve", icon: "check" },
    close: { label: "Close ticket", icon: "check-all" },
    reopen: { label: "Reopen", icon: "restore" },
    archive: { label: "Archive", icon: "archive-outline" },
    comment: { label: "Comment", icon: "comment-outline" },
};

const CATEGORY_ICONS = new Map([
    ["Electrical", { icon: "lightbulb-outline", tone: "warning" }],
    ["Plumbing", { icon: "water-outline", tone: "indigo" }],
    ["Refrigeration", { icon: "snowflake", tone: "info" }],
    ["Air conditioning", { icon: "air-conditioner", tone: "info" }],
    ["Fixtures", { icon: "hammer-screwdriver", tone: "warning" }],
    ["Signage", { icon: "sign-text", tone: "success" }],
    ["IT and tills", { icon: "cash-register", tone: "indigo" }],
    ["Cleaning", { icon: "broom", tone: "success" }],
    ["Safety", { icon: "shield-alert-outline", tone: "error" }],
]);

/** Returns `{ icon, tone }`. An organisation's own categories share one icon. */
export const getCategoryIcon = category =>
    CATEGORY_ICONS.get(category) ?? { icon: "wrench-outline", tone: "neutral" };

/** The server assigns `number`, so a ticket that is still queued has none. */
export const formatTicketName = ticket =>
    ticket.number ? `Ticket #${ticket.number}` : "New ticket";

/** Returns "Due in 5 h" or "1 day overdue", or the date on which the work ended. */
export const formatTicketTime = (ticket, now) => {
    if (!isUnresolved(ticket)) {
        return formatRelativeDate(
            ticket.archivedAt ?? ticket.closedAt ?? ticket.resolvedAt,
            now,
        );
    }
    const remainingMs = Date.parse(ticket.dueAt) - now;
    if (remainingMs < 0) {
        return `${formatDuration(-remainingMs)} overdue`;
    }
    // `formatDuration` rounds down, so a new 3-day ticket would read "Due in 2 days".
    return remainingMs < DAY_MS
        ? `Due in ${formatDuration(remainingMs)}`
        : `Due in ${formatCount(differenceInCalendarDays(ticket.dueAt, now), "day")}`;
};
