const TARGET_GETTERS = {
    audit: ({ refId }) => ({
        name: "AuditSummary",
        params: { auditId: refId },
    }),
    ticket: ({ refId }) => ({
        name: "TicketDetail",
        params: { ticketId: refId },
    }),
    beat_plan: ({ planDate }) => ({ name: "Plan", params: { date: planDate } }),
};

/** Returns the `{ name, params }` of the screen that `notification` refers to. */
export const getNotificationTarget = notification =>
    TARGET_GETTERS[notification.refType](notification);
