import { getActiveTemplates } from "../Domain/templates/versions";
import { useLocalQuery } from "./useLocalQuery";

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

/** Counts the plans that have a visit on or after `calendarDate`. */
export const useUpcomingPlanCount = calendarDate =>
    useRecordCount("visits", `plans from ${calendarDate}`, visits => [
        ...new Set(
            visits
                .filter(visit => visit.date >= calendarDate)
                .map(visit => visit.beatPlanId),
        ),
    ]);
