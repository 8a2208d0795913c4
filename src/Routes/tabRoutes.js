import AuditsTabScreen from "../Screens/audits/list/AuditsTabScreen";
import HomeTabScreen from "../Screens/home/HomeTabScreen";
import InsightsTabScreen from "../Screens/insights/InsightsTabScreen";
import { MANAGE_MODULES } from "../Screens/manage/manageMenu";
import ManageTabScreen from "../Screens/manage/ManageTabScreen";
import BeatPlanScreen from "../Screens/visits/BeatPlanScreen";
import { REVIEW_TAB_ROUTE } from "./reviewRoutes";
import { TICKETS_TAB_ROUTE } from "./ticketRoutes";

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
    REVIEW_TAB_ROUTE,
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
    TICKETS_TAB_ROUTE,
    {
        name: "Manage",
        label: "Manage",
        icon: "tune-variant",
        component: ManageTabScreen,
        modules: MANAGE_MODULES,
    },
];
