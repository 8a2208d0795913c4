import { hasModule } from "../../Domain/access";
import { getCalendarDate } from "../../Domain/dates";
import {
    useActiveStoreCount,
    useActiveUserCount,
    usePublishedTemplateCount,
    useUpcomingPlanCount,
} from "../../Queries/manageCounts";
import { useCurrentTime } from "../common/useCurrentTime";

const usePlanCount = () =>
    useUpcomingPlanCount(getCalendarDate(useCurrentTime()));

/** The Manage tab, in display order. A row needs its `module`, and its `role` if it names one. */
const MANAGE_MENU = [
    {
        title: "Field work",
        rows: [
            {
                routeName: "PlanDay",
                module: "beat_plans",
                icon: "calendar-edit-outline",
                tone: "success",
                title: "Beat plans",
                description: "Who visits which store, and when",
                useCount: usePlanCount,
            },
            {
                routeName: "StoreList",
                module: "stores",
                icon: "storefront-outline",
                tone: "info",
                title: "Stores",
                description: "Addresses, check-in areas, import",
                useCount: useActiveStoreCount,
            },
            {
                routeName: "TemplateList",
                module: "templates",
                icon: "clipboard-list-outline",
                tone: "indigo",
                title: "Questionnaires",
                description: "Categories, questions, versions",
                useCount: usePublishedTemplateCount,
            },
        ],
    },
    {
        title: "Organisation",
        rows: [
            {
                routeName: "UserList",
                module: "users",
                icon: "account-group-outline",
                tone: "warning",
                title: "Users",
                description: "Invitations, roles, access",
                useCount: useActiveUserCount,
            },
            {
                routeName: "OrganisationSettings",
                module: "users",
                role: "admin",
                icon: "cog-outline",
                tone: "neutral",
                title: "Settings",
                description: "Name, time zone, ticket rules",
            },
        ],
    },
];

export const MANAGE_MODULES = MANAGE_MENU.flatMap(({ rows }) =>
    rows.map(row => row.module),
);

export const getManageGroups = user =>
    MANAGE_MENU.map(group => ({
        ...group,
        rows: group.rows.filter(
            ({ module, role }) =>
                hasModule(user, module) && (!role || role === user.role),
        ),
    })).filter(({ rows }) => rows.length > 0);
