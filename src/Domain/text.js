// On Hermes, `toLocaleString` creates a native formatter on every call.
const NUMBER_FORMAT = new Intl.NumberFormat("en");

export const formatNumber = value => NUMBER_FORMAT.format(value);

/** Returns "1 visit" or "3 visits". */
export const formatCount = (count, singular, plural = `${singular}s`) =>
    `${formatNumber(count)} ${count === 1 ? singular : plural}`;

/** Joins the truthy `parts` with a middle dot. */
export const joinDetails = (...parts) => parts.filter(Boolean).join(" · ");

/** Counts code points after trimming, as the server does. */
export const countCharacters = text => [...text.trim()].length;

// The group matches a surrogate pair, which is kept.
const UNSUPPORTED_CHARACTER_PATTERN =
    /([\ud800-\udbff][\udc00-\udfff])|[\0\ud800-\udfff]/g;

/** Removes NUL and unpaired surrogates, which pasted text can have and the server refuses. */
export const removeUnsupportedCharacters = text =>
    text.replace(UNSUPPORTED_CHARACTER_PATTERN, "$1");

/** Returns a function that finds the `items` whose text has every word of its argument. */
export const createTextSearch = (items, getText) => {
    const entries = items.map(item => ({
        item,
        text: getText(item).toLowerCase(),
    }));
    return searchText => {
        const words = searchText.toLowerCase().split(/\s+/).filter(Boolean);
        return words
            .reduce(
                (matches, word) =>
                    matches.filter(entry => entry.text.includes(word)),
                entries,
            )
            .map(entry => entry.item);
    };
};
