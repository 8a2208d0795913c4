import AuditHistoryScreen from "../Screens/insights/history/AuditHistoryScreen";

export const INSIGHTS_ROUTES = [
    {
        name: "AuditHistory",
        component: AuditHistoryScreen,
        modules: ["audits", "qc", "insights"],
    },
];
