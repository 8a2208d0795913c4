import { hasModule } from "../../Domain/access";
import { TICKET_CORRECTION_ROUTE_GETTERS } from "../tickets/ticketCorrectionRoutes";

/**
 * The screen that corrects a refused outbox item, by `entity`: a function of the item that returns
 * `{ name, params }`. An item that submits a draft is discarded first, which unlocks the draft. Any
 * other screen prefills its form from the item and passes `replacedItemId` when it saves.
 */
const CORRECTION_ROUTE_GETTERS = {
    audit: ({ entityId, state, lastError }) => ({
        name: "AuditRun",
        params: {
            auditId: entityId,
            correction: { error: state === "failed" ? lastError : null },
        },
    }),
    auditArchive: item => ({
        name: "AuditSummary",
        params: { auditId: item.entityId, refusedItemId: item.id },
    }),
    reviewFinish: item => ({
        name: "QcReview",
        params: { auditId: item.entityId },
    }),
    ...TICKET_CORRECTION_ROUTE_GETTERS,
    user: item => ({ name: "UserForm", params: { userId: item.entityId } }),
    organisationSettings: () => ({ name: "OrganisationSettings" }),
    store: item => ({ name: "StoreForm", params: { storeId: item.entityId } }),
    template: item => ({
        name: "TemplateEditor",
        params: { familyId: item.entityId },
    }),
    beatPlan: item => ({ name: "PlanForm", params: { planId: item.entityId } }),
    visitSelection: item => ({
        name: "VisitSelection",
        params: { batchId: item.entityId },
    }),
};

const MODULES_BY_ROUTE_NAME = {
    AuditRun: "audits",
    AuditSummary: "audits",
    QcReview: "qc",
    TicketDetail: "tickets",
    TicketEdit: "tickets",
    TicketForm: "tickets",
    TicketNote: "tickets",
    UserForm: "users",
    OrganisationSettings: "users",
    StoreForm: "stores",
    TemplateEditor: "templates",
    PlanForm: "beat_plans",
    VisitSelection: "beat_plans",
};

/** Returns undefined if `item` has no correction screen, or if `user` has lost that screen's module. */
export const getCorrectionRoute = (item, user) => {
    const route = CORRECTION_ROUTE_GETTERS[item.entity]?.(item);
    return route && hasModule(user, MODULES_BY_ROUTE_NAME[route.name])
        ? route
        : undefined;
};
