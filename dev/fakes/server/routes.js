import { AUDIT_HISTORY_ROUTE } from "./auditHistoryRoute";
import { AUDIT_ROUTES } from "./auditRoutes";
import { AUTH_ROUTES } from "./authRoutes";
import { NOTIFICATION_ROUTES } from "./notifications";
import { OUTBOX_ROUTE } from "./outboxRoute";
import { PASSWORD_ROUTES } from "./passwordRoutes";
import { PHOTO_ROUTES } from "./photoRoutes";
import { PULL_ROUTE } from "./pullRoute";
import { STORE_HISTORY_ROUTE } from "./storeHistoryRoute";
import { OVERVIEW_ROUTE } from "./overviewRoute";
import { TICKET_ROUTES } from "./ticketRoutes";

/**
 * Each route is `{ method, pattern, handleRequest, allowsAnonymous? }`. `handleRequest` receives
 * `{ request, params, query, state, user, token }` and returns the JSON body or a `Response`.
 */
export const ROUTES = [...AUTH_ROUTES, PULL_ROUTE, OUTBOX_ROUTE, ...PHOTO_ROUTES, ...AUDIT_ROUTES, AUDIT_HISTORY_ROUTE, STORE_HISTORY_ROUTE, ...NOTIFICATION_ROUTES,
...PASSWORD_ROUTES,
OVERVIEW_ROUTE, ...TICKET_ROUTES];
