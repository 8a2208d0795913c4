import { addCalendarDays, countDaysBetween } from "../dates";
import { listScheduleDates } from "./planSchedule";
import { canCancelVisit } from "./visitSelection";

export const pickVisitInput = ({ storeId, templateId }) => ({
    storeId,
    templateId,
});

/** A plan has at most one visit per store and questionnaire, whatever the version. */
export const getVisitKey = (view, { storeId, templateId }) =>
    `${storeId}/${view.getRecord("templates", templateId)?.familyId ?? templateId}`;

export const findEqualVisit = (view, visits, visit) =>
    visits.find(other => getVisitKey(view, other) === getVisitKey(view, visit));

/** Returns `visits` followed by those of `additions` that it does not have yet. */
export const mergeVisits = (view, visits, additions) => [
    ...visits,
    ...additions.filter(visit => !findEqualVisit(view, visits, visit)),
];

/** Returns the form's list for `planVisits`: the input of a refused edit, plus what has started since. */
export const listEditedVisits = (view, { planVisits, refusedVisits, now }) =>
    mergeVisits(
        view,
        refusedVisits ?? planVisits,
        planVisits.filter(
            visit =>
                !canCancelVisit(
                    visit,
                    view.getRecord("users", visit.assigneeId),
                    now,
                ),
        ),
    ).map(pickVisitInput);

export const buildCreatePayload = ({ assigneeId, schedule, visits }) => ({
    assigneeId,
    dates: listScheduleDates(schedule),
    visits,
});

/** `planVisits` are the plan's visits when the form opened. */
export const buildUpdatePayload = (view, planVisits, visits) => ({
    visits,
    removedVisitIds: planVisits
        .filter(visit => !findEqualVisit(view, visits, visit))
        .map(visit => visit.id),
});

/** With `keepsIntervals`, the first of `visits` moves to `date` and the others by as many days. */
export const buildSelectionChange = (
    visits,
    { action, assigneeId, date, keepsIntervals },
) => {
    const isShifted = keepsIntervals && visits[0].date !== visits.at(-1).date;
    return {
        action,
        ...(assigneeId && { assigneeId }),
        ...(date &&
            (isShifted
                ? { dayOffset: countDaysBetween(visits[0].date, date) }
                : { date })),
    };
};

/** The inverse of `buildSelectionChange`. */
export const createSelectionFormValues = (
    visits,
    { action, assigneeId = null, date = null, dayOffset },
) => ({
    action,
    assigneeId,
    date:
        dayOffset === undefined
            ? date
            : addCalendarDays(visits[0].date, dayOffset),
    keepsIntervals: date === null,
});
