import { isManager } from "./access";
import { sortByTime } from "./arrays";
import { sortQueueEntries } from "./review/queue";
import { isAwaitingReview } from "./review/rules";
import { isUnresolved } from "./tickets/rules";

// At 500 KB each, at most 75 MB.
export const MAX_CACHED_PHOTO_COUNT = 150;

const listAuditPhotoIds = audit =>
    audit.answers
        .flatMap(answer => [answer, ...answer.history])
        .flatMap(revision => revision.photoIds);

const listTicketPhotoIds = ticket =>
    [ticket, ...ticket.events].flatMap(owner => owner.photoIds ?? []);

const listReviewAudits = (audits, user) => {
    const entries = audits
        .filter(
            audit =>
                !audit.isRemoved &&
                audit.auditorId !== user.id &&
                isAwaitingReview(audit),
        )
        .map(audit => ({ audit, otherReviewer: audit.reviewerId }));
    const queue = sortQueueEntries(entries).map(entry => entry.audit);
    const startedAudits = queue.filter(audit => audit.reviewerId === user.id);
    // Managers have the queue by default but seldom review, so it would waste their mobile data.
    return isManager(user) ? startedAudits : [...startedAudits, ...queue];
};

const listAssignedTickets = (tickets, user) =>
    sortByTime(
        tickets.filter(
            ticket =>
                !ticket.isRemoved &&
                ticket.assigneeId === user.id &&
                isUnresolved(ticket),
        ),
        "dueAt",
    );

/** Returns the IDs of the photos that `user` needs for offline work, most urgent first. */
export const listPhotoIdsToCache = ({ audits, tickets }, user) => {
    const photoIds = [
        ...listAssignedTickets(tickets, user).flatMap(listTicketPhotoIds),
        ...listReviewAudits(audits, user).flatMap(listAuditPhotoIds),
    ];
    return [...new Set(photoIds)].slice(0, MAX_CACHED_PHOTO_COUNT);
};
