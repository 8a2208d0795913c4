const compareKeys = (first, second) =>
    Number(first > second) - Number(first < second);

/** Returns a copy of `items` ordered by `getKey`, which returns a number or a string. */
export const sortBy = (items, getKey, { descending = false } = {}) => {
    const direction = descending ? -1 : 1;
    return items
        .map(item => ({ item, key: getKey(item) }))
        .sort((first, second) => direction * compareKeys(first.key, second.key))
        .map(({ item }) => item);
};

export const sortByName = items =>
    sortBy(items, item => item.name.toLowerCase());

/** Returns `values` without `value` if it is present, and with it otherwise. */
export const toggleValue = (values, value) =>
    values.includes(value)
        ? values.filter(other => other !== value)
        : [...values, value];

/** Returns a Map from each result of `getKey` to its items, in their order. */
export const groupBy = (items, getKey) => {
    const groups = new Map();
    for (const item of items) {
        const key = getKey(item);
        if (!groups.has(key)) {
            groups.set(key, []);
        }
        groups.get(key).push(item);
    }
    return groups;
};

/** Returns a copy of `items` in which the item at `fromIndex` is at `toIndex`. */
export const moveItem = (items, fromIndex, toIndex) => {
    const movedItems = items.filter((_, index) => index !== fromIndex);
    movedItems.splice(toIndex, 0, items[fromIndex]);
    return movedItems;
};
