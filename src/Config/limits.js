// contract/vectors/limits.json keeps these equal to the server's.
export const MAX_IMPORT_BYTES = 20 * 1024 * 1024;
export const MAX_IMPORT_EXPANDED_BYTES = 60 * 1024 * 1024;
export const MAX_IMPORT_COLUMN_COUNT = 200;
export const MAX_IMPORT_ROW_COUNT = 50_000;
export const MAX_NAME_LENGTH = 200;
export const MAX_NOTE_LENGTH = 1000;
export const MAX_ATTACHED_PHOTO_COUNT = 5;
export const MAX_CATEGORY_COUNT = 50;
export const MAX_QUESTION_COUNT = 500;
export const MAX_PLAN_VISIT_COUNT = 100;
export const MAX_REPEAT_WEEK_COUNT = 12;
export const MAX_SELECTED_VISIT_COUNT = 10_000;
export const MAX_HISTORY_STORE_COUNT = 1000;
export const MAX_HISTORY_AUDIT_COUNT = 10;
export const MAX_TICKET_CATEGORY_COUNT = 50;
export const MAX_TICKET_DUE_HOURS = 8760;
export const PASSWORD_CODE_LENGTH = 8;
export const MIN_PASSWORD_LENGTH = 10;
export const MAX_PASSWORD_LENGTH = 200;

// A plan is removed from the phone this many days after its date.
export const PLAN_RETENTION_DAY_COUNT = 7;
