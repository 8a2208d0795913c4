// Builders of records in their API form, for Jest.
import { v4 as createUuid } from "uuid";
import { DAY_MS } from "../../src/Config/durations";
import { DEFAULT_MODULES } from "../../src/Domain/access";
import {
    addCalendarDays,
    getCalendarDate,
    parseDate,
} from "../../src/Domain/dates";

const ORGANISATION_ID = createUuid();

export const buildOrganisationSettings = overrides => ({
    id: ORGANISATION_ID,
    name: "Test Retail",
    timeZone: "UTC",
    ticketCategories: ["Electrical", "Plumbing", "Other"],
    ticketDueHours: { high: 24, medium: 72, low: 168 },
    ...overrides,
});

export const buildUser = ({
    id = createUuid(),
    role = "auditor",
    ...overrides
} = {}) => ({
    id,
    organisationId: ORGANISATION_ID,
    name: "Priya Raman",
    email: `${id}@example.com`,
    password: createUuid(),
    role,
    modules: DEFAULT_MODULES[role],
    active: true,
    isInvited: false,
    emailAlertsEnabled: true,
    ...overrides,
});

export const buildStore = ({ id = createUuid(), ...overrides } = {}) => ({
    id,
    code: id.slice(0, 6),
    name: "Station Road",
    addressText: "1 Station Road, Madurai",
    lat: 9.9252,
    lng: 78.1198,
    radiusM: 150,
    region: null,
    timeZone: null,
    active: true,
    ...overrides,
});

export const buildQuestion = overrides => ({
    id: createUuid(),
    text: "Is the floor clean?",
    severity: "minor",
    weight: 5,
    photoRequired: false,
    maxPhotos: 3,
    ...overrides,
});

export const buildCategory = overrides => ({
    id: createUuid(),
    name: "General",
    questions: [
        buildQuestion({ text: "Are all fire exits clear?", severity: "major" }),
        buildQuestion(),
    ],
    ...overrides,
});

export const buildTemplate = ({ id = createUuid(), ...overrides } = {}) => ({
    id,
    familyId: id,
    version: 1,
    name: "Daily standards",
    published: true,
    categories: [buildCategory()],
    archivedAt: null,
    ...overrides,
});

export const buildVisit = ({
    assignee,
    store,
    template,
    date = getCalendarDate(Date.now()),
    ...overrides
}) => ({
    id: createUuid(),
    beatPlanId: createUuid(),
    assigneeId: assignee.id,
    date,
    storeId: store.id,
    templateId: template.id,
    order: 0,
    status: "planned",
    startsAt: parseDate(date).toISOString(),
    endsAt: parseDate(addCalendarDays(date, 1)).toISOString(),
    ...overrides,
});

export const buildAnswer = (question, overrides) => ({
    questionId: question.id,
    value: "yes",
    comment: null,
    photoIds: [],
    qcState: "pending",
    qcReason: null,
    history: [],
    ...overrides,
});

/** Every answer is "yes". The score fields are not derived from `answers`. */
export const buildAudit = ({
    auditor,
    store,
    template,
    submittedAt = new Date().toISOString(),
    ...overrides
}) => ({
    id: createUuid(),
    visitId: createUuid(),
    checkInId: createUuid(),
    storeId: store.id,
    templateId: template.id,
    templateVersion: template.version,
    auditorId: auditor.id,
    status: "submitted",
    answers: template.categories.flatMap(({ questions }) =>
        questions.map(question => buildAnswer(question)),
    ),
    scorePct: 100,
    hasApplicableAnswers: true,
    majorFails: 0,
    minorFails: 0,
    categoryScores: template.categories.map(({ id }) => ({
        categoryId: id,
        pct: 100,
        hasApplicableAnswers: true,
    })),
    failedQuestionIds: [],
    startedAt: submittedAt,
    submittedAt,
    receivedAt: submittedAt,
    isLate: false,
    submissionNumber: 1,
    reviewerId: null,
    reviewedAt: null,
    archivedAt: null,
    archiveReason: null,
    ...overrides,
});

export const buildTicket = ({ raiser, store, ...overrides }) => ({
    id: createUuid(),
    number: 1,
    storeId: store.id,
    raisedBy: raiser.id,
    assigneeId: null,
    category: "Electrical",
    priority: "medium",
    description: "Two lights are out above aisle 4.",
    status: "open",
    resolutionNote: null,
    photoIds: [],
    events: [],
    auditId: null,
    questionId: null,
    questionText: null,
    createdAt: new Date().toISOString(),
    dueAt: new Date(Date.now() + 3 * DAY_MS).toISOString(),
    resolvedAt: null,
    closedAt: null,
    archivedAt: null,
    archiveReason: null,
    ...overrides,
});
