import { useState } from "react";

/** A set of record IDs in the order of their selection. `items` are the records that the list shows. */
export const useSelection = (items, initialIds) => {
    const [selectedIds, setSelectedIds] = useState(() => new Set(initialIds));
    const areAllSelected = items.every(({ id }) => selectedIds.has(id));

    const setSelected = (changedItems, isSelected) => {
        const newIds = new Set(selectedIds);
        changedItems.forEach(({ id }) =>
            isSelected ? newIds.add(id) : newIds.delete(id),
        );
        setSelectedIds(newIds);
    };

    return {
        selectedIds,
        areAllSelected,
        toggleItem: item => setSelected([item], !selectedIds.has(item.id)),
        toggleAll: () => setSelected(items, !areAllSelected),
    };
};
