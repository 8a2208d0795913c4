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

/** Orders `items` by the ISO instant in `fieldName`. */
export const sortByTime = (items, fieldName, options) =>
    sortBy(items, item => Date.parse(item[fieldName]), options);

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

/** Returns a Map from each item's `fieldName` to the item. A later item replaces an earlier one. */
export const indexBy = (items, fieldName) =>
    new Map(items.map(item => [item[fieldName], item]));

/** Returns one item per `id`. A later item replaces an earlier one. */
export const deduplicateById = items => [...indexBy(items, "id").values()];
