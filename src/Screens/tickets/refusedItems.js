import { isConflicted } from "../../Domain/outboxOrder";
import { getItemAction } from "../../Domain/tickets/outboxEntities";
import { getItemText } from "./ticketCorrectionRoutes";

export const hasInput = item =>
    Boolean(getItemText(item)) || item.photoIds.length > 0;

const isMergeable = item => !hasInput(item) && getItemAction(item) !== "edit";

/**
 * Returns one `{ item, mergedItems }` per card. One conflict fails every update queued behind it, so
 * those with nothing to keep share the card of the last conflicted item.
 */
export const groupRefusedItems = items => {
    const conflictedItems = items.filter(isConflicted);
    const mergedItems = conflictedItems.slice(0, -1).filter(isMergeable);
    return items
        .filter(item => !mergedItems.includes(item))
        .map(item => ({
            item,
            mergedItems: item === conflictedItems.at(-1) ? mergedItems : [],
        }));
};
