import { hasModule, isManager } from "../../../src/Domain/access";
import { sortBy } from "../../../src/Domain/arrays";
import { countDaysBetween } from "../../../src/Domain/dates";
import { createApiError } from "./apiErrors";

const readOverview = ({ state, user }) => {
    if (!isManager(user) || !hasModule(user, "audits")) {
        throw createApiError(403, "forbidden");
    }
    const audits = state.database
        .getRecords("audits")
        .filter(audit => !audit.archivedAt);
    const rejectedAudits = audits.filter(audit => audit.status === "rejected");
    const majorFindingAudits = audits.filter(
        audit =>
            audit.status !== "rejected" &&
            audit.majorFails > 0 &&
            countDaysBetween(audit.submittedAt, Date.now()) < 7,
    );
    return {
        majorFindingCount: majorFindingAudits.reduce(
            (sum, audit) => sum + audit.majorFails,
            0,
        ),
        majorFindingAuditCount: majorFindingAudits.length,
        rejectedAuditCount: rejectedAudits.length,
        oldestRejectedAudits: sortBy(rejectedAudits, audit => audit.reviewedAt),
    };
};

export const OVERVIEW_ROUTES = [
    { method: "GET", pattern: /^\/overview$/, handleRequest: readOverview },
];
