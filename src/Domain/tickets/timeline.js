import { formatDateTime } from "../dates";
import { joinDetails } from "../text";
import {
    ACTION_BUTTONS,
    PRIORITY_BADGES,
    TICKET_STATUS_BADGES,
} from "./display";

const {
    assign,
    unassign,
    edit,
    start,
    resolve,
    close,
    reopen,
    archive,
    comment,
} = ACTION_BUTTONS;

const STATUS_EVENTS = {
    open: { icon: "plus", tone: "indigo", phrase: "raised this ticket" },
    in_progress: { icon: start.icon, tone: "info", phrase: "started work" },
    resolved: {
        icon: resolve.icon,
        tone: "success",
        phrase: "resolved this ticket",
    },
    closed: { icon: close.icon, tone: "neutral", phrase: "closed this ticket" },
    reopened: {
        icon: reopen.icon,
        tone: "warning",
        phrase: "reopened this ticket",
    },
};

const CONFLICTING_EVENT_TYPES = ["status", "assignment", "archive"];

export const isEventQueued = event => !event.receivedAt;

const describeChanges = ({ category, priority, description }) =>
    joinDetails(
        category && `Category: ${category}`,
        priority && `Priority: ${PRIORITY_BADGES[priority].label}`,
        description && "New description",
    );

const describeAssignment = (event, author, getUserName) => {
    if (!event.assigneeId) {
        return {
            icon: unassign.icon,
            title: `${author} unassigned this ticket`,
        };
    }
    return event.assigneeId === event.userId
        ? { icon: assign.icon, title: `${author} took this ticket` }
        : {
              icon: assign.icon,
              title: `Assigned to ${getUserName(event.assigneeId)}`,
              captionPrefix: author,
          };
};

const EVENT_DESCRIBERS = {
    status: (event, author) => {
        const { icon, tone, phrase } = STATUS_EVENTS[event.toStatus];
        // The photos of the first event are the ticket's own, which are shown above the timeline.
        const photoIds = event.toStatus === "open" ? [] : event.photoIds;
        return {
            icon,
            tone,
            title: `${author} ${phrase}`,
            note: event.text,
            photoIds,
        };
    },
    comment: (event, author) => ({
        icon: comment.icon,
        title: event.text,
        captionPrefix: author,
        photoIds: event.photoIds,
    }),
    assignment: describeAssignment,
    edit: (event, author) => ({
        icon: edit.icon,
        title: `${author} edited this ticket`,
        note: describeChanges(event.changes),
    }),
    archive: (event, author) => ({
        icon: archive.icon,
        title: `${author} archived this ticket`,
        note: event.text,
    }),
};

/** Returns `{ icon, tone?, title, note?, photoIds?, caption }` for a row of the timeline. */
export const describeEvent = (event, getUserName, now) => {
    const author = getUserName(event.userId);
    const { captionPrefix, ...description } = EVENT_DESCRIBERS[event.type](
        event,
        author,
        getUserName,
    );
    return {
        ...description,
        caption: joinDetails(
            captionPrefix,
            formatDateTime(event.at, now),
            isEventQueued(event) && "Waiting to sync",
        ),
    };
};

/** Says who changed `ticket` before the conflicted `item` arrived, and what its state is now. */
export const describeConflict = (ticket, item, getUserName) => {
    const conflictingEvent = ticket.events.findLast(
        event =>
            event.userId !== item.userId &&
            CONFLICTING_EVENT_TYPES.includes(event.type),
    );
    const author = getUserName(conflictingEvent?.userId);
    if (ticket.archivedAt) {
        return `${author} archived this ticket first.`;
    }
    const status = TICKET_STATUS_BADGES[ticket.status].label.toLowerCase();
    const assignment = ticket.assigneeId
        ? `assigned to ${getUserName(ticket.assigneeId)}`
        : "unassigned";
    return `${author} changed this ticket first. It is now ${status} and ${assignment}.`;
};
