export const VISIT_STATUS_BADGES = {
    planned: { label: "Planned", tone: "neutral" },
    checked_in: { label: "Checked in", tone: "info" },
    audited: { label: "Audited", tone: "success" },
    missed: { label: "Missed", tone: "error" },
};

// `startsAt` and `endsAt` bound the visit's date in the store's time zone, not in the phone's.
export const isVisitUpcoming = (visit, now) => now < Date.parse(visit.startsAt);

const hasVisitEnded = (visit, now) => now >= Date.parse(visit.endsAt);

export const isVisitToday = (visit, now) =>
    !isVisitUpcoming(visit, now) && !hasVisitEnded(visit, now);

/** Returns the status at `now`, so that a visit becomes missed offline too. */
export const getVisitStatus = (visit, now) =>
    visit.status !== "audited" && hasVisitEnded(visit, now)
        ? "missed"
        : visit.status;
