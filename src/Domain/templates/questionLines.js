// A hyphen or a number needs its delimiter, so "-18 °C or colder?" and "2 exits clear?" stay whole.
const BULLET = /^(?:[•◦▪●○■‣·☐□✓✔\uF0A7\uF0B7]\s*|[-*+–—](?:\s+|$))/;
const CHECKBOX = /^\[[ xX]?\]\s*/;
const NUMBERING =
    /^(?:\(?Q?\d+(?:\.\d+)*(?:[.):](?![\d.])|\t)\s*|\(?[a-zA-Z]\)\s+|[a-z]\.\s+)/;
const OUTLINE_NUMBER = /^\d+(?:\.\d+)+\s+/;

const stripListMarker = line =>
    line
        .trim()
        .replace(BULLET, "")
        .replace(CHECKBOX, "")
        .replace(NUMBERING, "");

/** Returns one question text for each non-empty line of `text`, without its bullet or number. */
export const parseQuestionLines = text => {
    const lines = text
        .split(/[\r\n\u2028\u2029]/)
        .map(stripListMarker)
        .filter(Boolean);
    // On a single line, "1.5 m between shelves?" cannot be told from outline numbering.
    const isOutline =
        lines.length > 1 && lines.every(line => OUTLINE_NUMBER.test(line));
    return isOutline
        ? lines.map(line => line.replace(OUTLINE_NUMBER, ""))
        : lines;
};
