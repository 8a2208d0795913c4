import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from "../../Config/limits";
import { formatMaxLengthRule } from "../validation";
import { RADIUS_M, RADIUS_RANGE_TEXT } from "./storeForm";

/**
 * The fields that an import can set, in display order. `defaultText` says what a new store gets
 * without a column, and `rule` says what a valid cell is.
 */
export const IMPORT_FIELDS = {
    code: {
        label: "Store code",
        defaultText: "Needed for every store",
        rule: formatMaxLengthRule(MAX_NAME_LENGTH),
    },
    name: {
        label: "Name",
        joinsColumns: true,
        defaultText: "New stores are named by town and code",
        rule: formatMaxLengthRule(MAX_NAME_LENGTH),
    },
    addressText: {
        label: "Address",
        joinsColumns: true,
        defaultText: "New stores have no address",
        rule: formatMaxLengthRule(MAX_NOTE_LENGTH),
    },
    lat: {
        label: "Latitude",
        defaultText: "Needed for new stores",
        rule: "Use degrees from -90 to 90, such as 9.9252.",
    },
    lng: {
        label: "Longitude",
        defaultText: "Needed for new stores",
        rule: "Use degrees from -180 to 180, such as 78.1198.",
    },
    radiusM: {
        label: "Check-in radius",
        defaultText: `New stores get ${RADIUS_M.default} m`,
        rule: `Use whole metres from ${RADIUS_RANGE_TEXT}.`,
    },
    region: {
        label: "Region",
        defaultText: "New stores have no region",
        rule: formatMaxLengthRule(MAX_NAME_LENGTH),
    },
    timeZone: {
        label: "Time zone",
        defaultText: "New stores use your organisation's",
        rule: "Use a name such as Asia/Kolkata.",
    },
    active: {
        label: "Status",
        defaultText: "New stores are active",
        rule: "Use yes or no, active or inactive, or open or closed.",
    },
};

const REJECTION_DESCRIBERS = {
    missing_value: ({ label }) => `${label} is missing.`,
    invalid_value: ({ label, value, rule }) =>
        `${label} “${value}” isn't valid. ${rule}`,
    formula_error: ({ label, value }) =>
        `${label} has a spreadsheet error: ${value}`,
    extra_cells: () =>
        "It has more cells than there are columns. Put quotation marks around any value that contains the separator.",
    zero_coordinates: () =>
        "Latitude and longitude are both 0. Enter the store's real position.",
    rounded_code: ({ value }) =>
        `The spreadsheet shortened the code to ${value}. Format that column as text and enter it again.`,
    leading_zeros: ({ value }) =>
        `You already have store ${value}, and this code differs only in its leading zeros. Write it as ${value} to update that store.`,
    repeated_row: ({ value, otherRowNumber }) =>
        `Store ${value} is already in row ${otherRowNumber}.`,
    conflicting_rows: ({ value, otherRowNumber }) =>
        `Store ${value} is listed more than once with different details. See row ${otherRowNumber}, and keep only one.`,
};

/** @param {import("../../Api/schema").components["schemas"]["ImportRejection"]} rejection */
export const describeRejection = rejection =>
    REJECTION_DESCRIBERS[rejection.cause]({
        ...IMPORT_FIELDS[rejection.field],
        ...rejection,
    });
