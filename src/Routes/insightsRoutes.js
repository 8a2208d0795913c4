import AuditHistoryScreen from "../Screens/insights/history/AuditHistoryScreen";
import RankingScreen from "../Screens/insights/rankings/RankingScreen";
import DueVisitListScreen from "../Screens/insights/visits/DueVisitListScreen";

export const INSIGHTS_ROUTES = [
    {
        name: "AuditHistory",
        component: AuditHistoryScreen,
        modules: ["audits", "qc", "insights"],
    },
    { name: "InsightRanking", component: RankingScreen, modules: ["insights"] },
    {
        name: "DueVisitList",
        component: DueVisitListScreen,
        modules: ["insights"],
    },
];
