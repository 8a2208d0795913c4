import { addCalendarDays } from "../Domain/dates";
import { getActiveTemplates } from "../Domain/templates/versions";
import { useLocalQuery } from "./useLocalQuery";

const UPCOMING_DAY_COUNT = 7;

// Each hook returns its count, or undefined while it loads.

const useRecordCount = (collection, countKey, selectRecords) =>
    useLocalQuery({
        queryKey: [collection, "count", countKey],
        collections: [collection],
        read: view => selectRecords(view.getRecords(collection)).length,
    }).data;

const selectActiveRecords = records => records.filter(record => record.active);

export const useActiveStoreCount = () =>
    useRecordCount("stores", "active", selectActiveRecords);

export const useActiveUserCount = () =>
    useRecordCount("users", "active", selectActiveRecords);

export const usePublishedTemplateCount = () =>
    useRecordCount("templates", "published", getActiveTemplates);

/** Counts the plans that have a visit in the `UPCOMING_DAY_COUNT` days from `calendarDate`. */
export const useUpcomingPlanCount = calendarDate =>
    useLocalQuery({
        queryKey: ["visits", "upcomingPlanCount", calendarDate],
        collections: ["visits"],
        read: view => {
            const visits = Array.from(
                { length: UPCOMING_DAY_COUNT },
                (_, index) =>
                    view.findRecords(
                        "visits",
                        "date",
                        addCalendarDays(calendarDate, index),
                    ),
            ).flat();
            return new Set(visits.map(visit => visit.beatPlanId)).size;
        },
    }).data;
