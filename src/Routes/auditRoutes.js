import AuditRunScreen from "../Screens/audits/run/AuditRunScreen";
import AuditSummaryScreen from "../Screens/audits/summary/AuditSummaryScreen";

export const AUDIT_ROUTES = [
    { name: "AuditRun", component: AuditRunScreen, modules: ["audits"] },
    {
        name: "AuditSummary",
        component: AuditSummaryScreen,
        modules: ["audits", "qc", "insights"],
        path: "audits/:auditId",
    },
];
