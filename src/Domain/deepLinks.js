import { isValid } from "date-fns/isValid";
import { validate as isUuid } from "uuid";
import { parseDate } from "./dates";

const LINK_PATTERN = /^aislemark:\/\/([^?#]*)/;

const isCalendarDate = text =>
    /^2\d{3}-\d{2}-\d{2}$/.test(text) && isValid(parseDate(text));

const isParameter = patternSegment => patternSegment.startsWith(":");

// Every path parameter except `date` is a record's ID.
const matchesSegment = (patternSegment, segment) => {
    if (!isParameter(patternSegment)) {
        return patternSegment === segment;
    }
    return patternSegment === ":date"
        ? isCalendarDate(segment)
        : isUuid(segment);
};

const matchRoute = ({ name, path }, segments) => {
    const pairs = path
        .split("/")
        .map((patternSegment, index) => [patternSegment, segments[index]]);
    if (
        pairs.length !== segments.length ||
        !pairs.every(pair => matchesSegment(...pair))
    ) {
        return null;
    }
    const parameterEntries = pairs
        .filter(([patternSegment]) => isParameter(patternSegment))
        .map(([patternSegment, segment]) => [patternSegment.slice(1), segment]);
    return { name, params: Object.fromEntries(parameterEntries) };
};

/**
 * Returns the `{ name, params }` of the route whose `path` matches `url`, or null. The query is
 * ignored, so a link passes only validated parameters to a screen.
 */
export const parseDeepLink = (url, routes) => {
    const match = LINK_PATTERN.exec(url.toLowerCase());
    if (!match) {
        return null;
    }
    const segments = match[1].replace(/^\/|\/$/g, "").split("/");
    return (
        routes.map(route => matchRoute(route, segments)).find(Boolean) ?? null
    );
};
