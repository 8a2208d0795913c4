const ENTITIES = {
    "&": "&amp;",
    "<": "&lt;",
    ">": "&gt;",
    '"': "&quot;",
    "'": "&#39;",
};

class HtmlFragment {
    constructor(source) {
        this.source = source;
    }
}

const serialiseValue = value => {
    if (value instanceof HtmlFragment) {
        return value.source;
    }
    if (Array.isArray(value)) {
        return value.map(serialiseValue).join("");
    }
    const text = value === false ? "" : String(value ?? "");
    return text.replace(/[&<>"']/g, character => ENTITIES[character]);
};

/**
 * A template tag that escapes every value except its own results. As in JSX, an array is
 * concatenated, and `false`, `null` and `undefined` are omitted. The string is in `source`.
 */
export const html = (strings, ...values) =>
    new HtmlFragment(
        strings
            .map((string, index) => string + serialiseValue(values[index]))
            .join(""),
    );
