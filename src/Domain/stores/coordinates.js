// contract/vectors/stores.json keeps these notations equal to those of the server's import.

const MAX_TEXT_LENGTH = 100;
const NUMBER = "(\\d+(?:[.,]\\d+)?)";
const ANGLE_PATTERN = new RegExp(
    `^([NSEW+-]?) ?${NUMBER}(?: ?°(?: ?${NUMBER} ?'(?: ?${NUMBER} ?(?:"|''))?)?)? ?([NSEW]?)$`,
);

const DEGREES = "(-?\\d+\\.\\d+)";
// A link can have both a marker and the centre of the map, so the marker's forms come first.
const LINK_PATTERNS = [
    `.*!3d${DEGREES}!4d${DEGREES}`,
    `[?&]mlat=${DEGREES}&mlon=${DEGREES}`,
    `[?&](?:q|query|ll|coordinate|destination|daddr)=${DEGREES},\\+?${DEGREES}`,
    `(?:geo:|/place/|/search/|/@)${DEGREES},\\+?${DEGREES}`,
    `#map=\\d+/${DEGREES}/${DEGREES}`,
].map(source => new RegExp(source));

// Six decimals are about 10 cm.
const roundDegrees = degrees => Number(degrees.toFixed(6));

const normaliseText = text =>
    text
        .replace(/[\s()[\]]+/g, " ")
        .replace(/[−–]/g, "-")
        .replace(/º/g, "°")
        .replace(/[′’]/g, "'")
        .replace(/[″”]/g, '"')
        .trim()
        .toUpperCase();

/** Returns the degrees in `text`, or null. `hemispheres` is "NS" or "EW". */
const parseAngle = (text, hemispheres) => {
    const match = ANGLE_PATTERN.exec(text);
    if (!match) {
        return null;
    }
    const [degrees, minutes, seconds] = match
        .slice(2, 5)
        .map((part = "0") => Number(part.replace(",", ".")));
    const signs = {
        "": 1,
        "+": 1,
        "-": -1,
        [hemispheres[0]]: 1,
        [hemispheres[1]]: -1,
    };
    const sign = signs[match[1] + match[5]];
    return sign && Math.max(minutes, seconds) < 60
        ? sign * (degrees + minutes / 60 + seconds / 3600)
        : null;
};

// A comma is a separator or a decimal mark, so `text` must have exactly one valid split.
const parsePair = text => {
    if (text.length > MAX_TEXT_LENGTH || parseAngle(text, "NS") !== null) {
        return null;
    }
    const candidates = [...text.matchAll(/[ ,;/]+/g)]
        .map(separator => ({
            lat: parseAngle(text.slice(0, separator.index), "NS"),
            lng: parseAngle(
                text.slice(separator.index + separator[0].length),
                "EW",
            ),
        }))
        .filter(({ lat, lng }) => lat !== null && lng !== null);
    return candidates.length === 1 ? candidates[0] : null;
};

const parseLink = text => {
    const link = text.replace(/%2C(%20)?/gi, ",");
    const match = LINK_PATTERNS.map(pattern => pattern.exec(link)).find(
        Boolean,
    );
    return match && { lat: Number(match[1]), lng: Number(match[2]) };
};

/** Returns the `{ lat, lng }` in coordinates or a link copied from a map app, or null. */
export const parseCoordinates = text => {
    const point = parseLink(text) ?? parsePair(normaliseText(text));
    return (
        point && { lat: roundDegrees(point.lat), lng: roundDegrees(point.lng) }
    );
};

export const formatCoordinates = ({ lat, lng }) =>
    `${roundDegrees(lat)}, ${roundDegrees(lng)}`;
