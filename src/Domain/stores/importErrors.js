import {
    MAX_IMPORT_BYTES,
    MAX_IMPORT_COLUMN_COUNT,
    MAX_IMPORT_EXPANDED_BYTES,
    MAX_IMPORT_ROW_COUNT,
} from "../../Config/limits";
import { getErrorMessage } from "../errorMessages";
import { formatCount } from "../text";

const formatMegabytes = byteCount => `${byteCount / 2 ** 20} MB`;

const SIZE_LIMIT_TEXT = formatMegabytes(MAX_IMPORT_BYTES);
const ROW_LIMIT_TEXT = formatCount(MAX_IMPORT_ROW_COUNT, "row");

export const IMPORT_LIMITS_TEXT = `${SIZE_LIMIT_TEXT} and ${ROW_LIMIT_TEXT}`;
export const IMPORT_OFFLINE_TEXT = "Importing needs a connection.";

/** Returns the user's words for the refusal of a whole file, or for any other error. */
export const getImportErrorMessage = error =>
    ({
        payload_too_large: `This file is larger than ${SIZE_LIMIT_TEXT}. Split it into smaller files.`,
        import_too_many_rows: `This file has more than ${ROW_LIMIT_TEXT}. Split it into smaller files.`,
        import_too_many_columns: `This file has more than ${MAX_IMPORT_COLUMN_COUNT} columns. Remove the ones you don't need.`,
        import_workbook_too_large: `This workbook unpacks to more than ${formatMegabytes(MAX_IMPORT_EXPANDED_BYTES)} or has millions of cells. Save just the store list as CSV.`,
        import_empty: "This file has no stores in it.",
        import_unknown_encoding:
            "This file's text can't be read. Choose its encoding below, or save it as Excel (.xlsx) or CSV UTF-8.",
        import_unreadable:
            "This file can't be read. Save it as Excel (.xlsx) without a password, or as CSV UTF-8.",
        import_invalid_quotes: `Row ${error.details?.rowNumber} has a stray or unclosed quotation mark. Fix it and choose the file again.`,
    })[error.code] ?? getErrorMessage(error);
