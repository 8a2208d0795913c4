import { sortBy } from "../../../src/Domain/arrays";
import { canReadAudit } from "../../../src/Domain/audits/access";
import { createTextSearch } from "../../../src/Domain/text";

const EQUALITY_FILTER_NAMES = ["status", "storeId", "auditorId"];

/** Answers with one page. Of the filters, it applies only `search` and `EQUALITY_FILTER_NAMES`. */
const listAudits = ({ query, state: { database }, user }) => {
    const audits = database
        .getRecords("audits")
        .filter(
            audit =>
                canReadAudit(user, audit) &&
                EQUALITY_FILTER_NAMES.every(
                    name => !query.has(name) || query.get(name) === audit[name],
                ),
        );
    const searchAudits = createTextSearch(audits, audit => {
        const store = database.getRecord("stores", audit.storeId);
        return `${store.name} ${store.code} ${database.getRecord("users", audit.auditorId).name}`;
    });
    return {
        items: sortBy(
            searchAudits(query.get("search") ?? ""),
            audit => audit.submittedAt,
            { descending: true },
        ),
        nextCursor: null,
    };
};

export const AUDIT_HISTORY_ROUTES = [
    { method: "GET", pattern: /^\/audits$/, handleRequest: listAudits },
];
