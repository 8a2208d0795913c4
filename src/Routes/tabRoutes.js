import AuditsTabScreen from "../Screens/audits/list/AuditsTabScreen";
import HomeTabScreen from "../Screens/home/HomeTabScreen";
import InsightsTabScreen from "../Screens/insights/InsightsTabScreen";
import { MANAGE_MODULES } from "../Screens/manage/manageMenu";
import ManageTabScreen from "../Screens/manage/ManageTabScreen";
import ReviewTabScreen from "../Screens/review/queue/ReviewTabScreen";
import TicketsTabScreen from "../Screens/tickets/TicketsTabScreen";
import BeatPlanScreen from "../Screens/visits/BeatPlanScreen";

/** `{ name, label, icon, component, modules? }`, in display order. */
export const TAB_ROUTES = [
    {
        name: "Home",
        label: "Home",
        icon: "home-variant-outline",
        component: HomeTabScreen,
    },
    {
        name: "Plan",
        label: "Plan",
        icon: "map-marker-path",
        component: BeatPlanScreen,
        modules: ["visits"],
    },
    {
        name: "Review",
        label: "Review",
        icon: "clipboard-search-outline",
        component: ReviewTabScreen,
        modules: ["qc"],
    },
    {
        name: "Insights",
        label: "Insights",
        icon: "chart-line",
        component: InsightsTabScreen,
        modules: ["insights"],
    },
    {
        name: "Audits",
        label: "Audits",
        icon: "clipboard-check-outline",
        component: AuditsTabScreen,
        modules: ["audits"],
    },
    {
        name: "Tickets",
        label: "Tickets",
        icon: "wrench-outline",
        component: TicketsTabScreen,
        modules: ["tickets"],
    },
    {
        name: "Manage",
        label: "Manage",
        icon: "tune-variant",
        component: ManageTabScreen,
        modules: MANAGE_MODULES,
    },
];
