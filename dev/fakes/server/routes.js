import { AUDIT_HISTORY_ROUTES } from "./auditHistoryRoutes";
import { AUDIT_ROUTES } from "./auditRoutes";
import { AUTH_ROUTES } from "./authRoutes";
import { NOTIFICATION_ROUTES } from "./notificationRoutes";
import { OUTBOX_ROUTES } from "./outboxRoutes";
import { OVERVIEW_ROUTES } from "./overviewRoutes";
import { PASSWORD_ROUTES } from "./passwordRoutes";
import { PHOTO_ROUTES } from "./photoRoutes";
import { PULL_ROUTES } from "./pullRoutes";
import { STORE_HISTORY_ROUTES } from "./storeHistoryRoutes";
import { TICKET_ROUTES } from "./ticketRoutes";

/**
 * Each route is `{ method, pattern, handleRequest, allowsAnonymous? }`. `handleRequest` receives
 * `{ request, params, query, state, user, token }` and returns the JSON body or a `Response`.
 */
export const ROUTES = [
    ...AUTH_ROUTES,
    ...PULL_ROUTES,
    ...OUTBOX_ROUTES,
    ...PHOTO_ROUTES,
    ...AUDIT_ROUTES,
    ...AUDIT_HISTORY_ROUTES,
    ...STORE_HISTORY_ROUTES,
    ...NOTIFICATION_ROUTES,
    ...PASSWORD_ROUTES,
    ...OVERVIEW_ROUTES,
    ...TICKET_ROUTES,
];
