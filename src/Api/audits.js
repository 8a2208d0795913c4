/** @typedef {import("./schema").components["schemas"]} Schemas */

/** @returns {Promise<Schemas["Audit"]>} */
export const fetchAudit = (client, auditId) =>
    client.sendRequest("GET", "/audits/{audit_id}", {
        params: { path: { audit_id: auditId } },
        expectedKey: "answers",
    });

/** @returns {Promise<Schemas["AuditCount"]>} */
export const fetchRecentAuditCount = client =>
    client.sendRequest("GET", "/recent-audit-count", {
        expectedKey: "auditCount",
    });
