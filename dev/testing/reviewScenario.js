import { auditor, pressQuestionButton, store, template } from "./auditScenario";
import { buildAudit, buildUser } from "./factories";
import {
    enterText,
    openLink,
    pressButton,
    renderSignedInApp,
    resumeApp,
} from "./renderApp";

export const reviewer = buildUser({ role: "qc", name: "Meena Iyer" });
export const otherReviewer = buildUser({ role: "qc", name: "Ravi Kumar" });

export const buildSubmittedAudit = overrides =>
    buildAudit({
        auditor,
        store,
        template,
        checkIn: {
            lat: store.lat,
            lng: store.lng,
            accuracyM: 12,
            distanceM: 22,
            isMocked: false,
            storeLat: store.lat,
            storeLng: store.lng,
            storeRadiusM: store.radiusM,
            at: new Date().toISOString(),
        },
        previousAudit: null,
        ...overrides,
    });

/** Resolves the reviewer's phone with Home open. */
export const renderReviewerApp = (records, user = reviewer) =>
    renderSignedInApp({
        user,
        otherUsers: [auditor, otherReviewer],
        records: { stores: [store], templates: [template], ...records },
    });

/** Resolves the reviewer's phone with the review of one audit open. */
export const renderReview = async ({ flags = [], ...overrides } = {}) => {
    const audit = buildSubmittedAudit(overrides);
    const phone = await renderReviewerApp({
        templates: [overrides.template ?? template],
        audits: [audit],
        auditEvidence: [{ id: audit.id, flags }],
    });
    await openLink(phone, `reviews/${audit.id}`);
    return phone;
};

export const rejectAnswer = async (number, reason) => {
    await pressQuestionButton(number, "Reject");
    await enterText("Reason", reason);
    await pressButton("Reject answer");
};

export const getServerAudit = ({ server }) =>
    server.database.getRecords("audits")[0];

/** Changes the audit as another user would, and starts a sync. */
export const updateServerAudit = async (phone, values) => {
    phone.server.putRecords({
        audits: [{ ...getServerAudit(phone), ...values }],
    });
    await resumeApp(phone);
};
