import { v4 as createUuid } from "uuid";

const DEFAULTS_BY_KIND = {
    assignment: {
        refType: "beat_plan",
        title: "New beat plan",
        body: "3 visits",
    },
    approval: { refType: "audit", title: "Audit approved", body: "Anna Nagar" },
    ticket: {
        refType: "ticket",
        title: "Ticket #1 resolved",
        body: "Replaced both lights.",
    },
};

/** Builds a notification in its API form. The fake server also needs the recipient's `userId`. */
export const buildNotification = ({ kind = "ticket", ...overrides } = {}) => ({
    id: createUuid(),
    kind,
    ...DEFAULTS_BY_KIND[kind],
    refId: createUuid(),
    planDate: null,
    createdAt: new Date().toISOString(),
    readAt: null,
    ...overrides,
});
