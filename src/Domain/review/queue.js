import { sortBy } from "../arrays";
import { formatDuration } from "../dates";

/** Orders entries by the server's receipt time, with other users' reviews last. */
export const sortQueueEntries = (entries, order = "oldest") =>
    sortBy(
        sortBy(entries, ({ audit }) => Date.parse(audit.receivedAt), {
            descending: order === "newest",
        }),
        entry => (entry.otherReviewer ? 1 : 0),
    );

export const formatWaitingTime = (audit, now) =>
    `Waiting ${formatDuration(now - Date.parse(audit.receivedAt))}`;
