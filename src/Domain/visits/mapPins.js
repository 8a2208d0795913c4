import { tones } from "../../Config/theme";
import { groupBy } from "../arrays";
import { findNextVisit } from "./visitDetails";
import { getVisitStatus, VISIT_STATUS_BADGES } from "./visitStatus";

/** Returns one `StoreMap` pin per store. Its `id` is that of the store's next visit among `visits`. */
export const createMapPins = (visits, now) =>
    [...groupBy(visits, visit => visit.storeId).values()].map(storeVisits => {
        const visit = findNextVisit(storeVisits, now) ?? storeVisits[0];
        const { tone } = VISIT_STATUS_BADGES[getVisitStatus(visit, now)];
        return {
            id: visit.id,
            lat: visit.store.lat,
            lng: visit.store.lng,
            label: String(visit.stopNumber),
            title: visit.store.name,
            color: tones[tone].color,
        };
    });
