import { DAY_MS } from "../../../src/Config/durations";
import { canReadAudit } from "../../../src/Domain/audits/access";
import { assertAccepted, requireRecord } from "./apiErrors";

const RECENT_PERIOD_MS = 7 * DAY_MS;

const readAudit = ({ params, state, user }) => {
    const audit = requireRecord(state.database, "audits", params.auditId);
    assertAccepted(canReadAudit(user, audit), 403, "forbidden");
    return audit;
};

const countRecentAudits = ({ state, user }) => ({
    auditCount: state.database
        .getRecords("audits")
        .filter(audit => canReadAudit(user, audit) && !audit.archivedAt)
        .filter(
            audit =>
                Date.parse(audit.submittedAt) >= Date.now() - RECENT_PERIOD_MS,
        ).length,
});

export const AUDIT_ROUTES = [
    {
        method: "GET",
        pattern: /^\/audits\/(?<auditId>[^/]+)$/,
        handleRequest: readAudit,
    },
    {
        method: "GET",
        pattern: /^\/recent-audit-count$/,
        handleRequest: countRecentAudits,
    },
];
