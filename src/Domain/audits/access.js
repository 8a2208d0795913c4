import { hasModule, isManager } from "../access";

/** Returns whether `user` may open the audit's answers and photos. Others see only its summary. */
export const canReadAudit = (user, audit) =>
    hasModule(user, "qc", "insights") ||
    (hasModule(user, "audits") &&
        (isManager(user) || audit.auditorId === user.id));
