import FailedCheckInVisitsScreen from "../Screens/home/manager/FailedCheckInVisitsScreen";
import RejectedAuditsScreen from "../Screens/home/manager/RejectedAuditsScreen";
import PlanDayScreen from "../Screens/manage/plans/PlanDayScreen";
import PlanDetailScreen from "../Screens/manage/plans/PlanDetailScreen";
import PlanFormScreen from "../Screens/manage/plans/PlanFormScreen";
import VisitSelectionScreen from "../Screens/manage/plans/VisitSelectionScreen";

const modules = ["beat_plans"];

export const PLAN_ROUTES = [
    {
        name: "PlanDay",
        component: PlanDayScreen,
        modules,
        path: "manage/plans",
    },
    {
        name: "PlanDetail",
        component: PlanDetailScreen,
        modules,
        path: "manage/plans/:planId",
    },
    { name: "PlanForm", component: PlanFormScreen, modules },
    { name: "VisitSelection", component: VisitSelectionScreen, modules },
    {
        name: "FailedCheckInVisits",
        component: FailedCheckInVisitsScreen,
        modules,
    },
    {
        name: "RejectedAudits",
        component: RejectedAuditsScreen,
        modules: ["audits"],
    },
];
