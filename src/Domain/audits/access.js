import { hasModule, isManager } from "../access";

export const canReadAllAudits = user =>
    hasModule(user, "qc", "insights") ||
    (hasModule(user, "audits") && isManager(user));

/** Returns whether `user` may open the audit's answers and photos. Others see only its summary. */
export const canReadAudit = (user, audit) =>
    canReadAllAudits(user) ||
    (hasModule(user, "audits") && audit.auditorId === user.id);
