import { useState } from "react";
import { formatNumber } from "../Domain/text";

/** Returns the `visibleItems` of a card that starts with `rowCount` rows, and the card's `action`. */
export const useCollapsedRows = (items, rowCount) => {
    const [isExpanded, setIsExpanded] = useState(false);

    return {
        visibleItems: isExpanded ? items : items.slice(0, rowCount),
        action: items.length > rowCount && {
            label: isExpanded
                ? "Show fewer"
                : `Show all ${formatNumber(items.length)}`,
            onPress: () => setIsExpanded(!isExpanded),
        },
    };
};
