import { ACCOUNT_ROUTES } from "./accountRoutes";
import { AUDIT_ROUTES } from "./auditRoutes";
import { INSIGHTS_ROUTES } from "./insightsRoutes";
import { NOTIFICATION_ROUTES } from "./notificationRoutes";
import { PLAN_ROUTES } from "./planRoutes";
import { REVIEW_ROUTES } from "./reviewRoutes";
import { STORE_ROUTES } from "./storeRoutes";
import { TEMPLATE_ROUTES } from "./templateRoutes";
import { TICKET_ROUTES } from "./ticketRoutes";
import { USER_ROUTES } from "./userRoutes";
import { VISIT_ROUTES } from "./visitRoutes";

/**
 * The signed-in screens above the tabs: `{ name, component, modules?, path? }`. A route needs one of
 * its `modules`. `path` is its `aislemark://` link, such as "tickets/:ticketId".
 */
export const STACK_ROUTES = [
    ...ACCOUNT_ROUTES,
    ...AUDIT_ROUTES,
    ...REVIEW_ROUTES,
    ...VISIT_ROUTES,
    ...INSIGHTS_ROUTES,
    ...NOTIFICATION_ROUTES,
    ...USER_ROUTES,
    ...STORE_ROUTES,
    ...TEMPLATE_ROUTES,
    ...PLAN_ROUTES,
    ...TICKET_ROUTES,
];
