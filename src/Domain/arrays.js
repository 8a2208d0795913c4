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
