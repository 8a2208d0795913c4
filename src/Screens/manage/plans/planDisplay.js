import { formatDate } from "../../../Domain/dates";

export const formatPlanDate = date => formatDate(date, "EEE d MMM");

// A queued visit can outlive a record whose own create was discarded.
export const getRecordName = record => record?.name ?? "No longer available";

export const createNameOptions = (records = []) =>
    records.map(record => ({ value: record.id, label: record.name }));
