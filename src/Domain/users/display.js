import { formatDateTime } from "../dates";

/** Every module, in display order. */
export const MODULE_LABELS = {
    visits: { label: "Visits", description: "Follow a beat plan and check in" },
    audits: {
        label: "Audits",
        description: "Carry out audits and see results",
    },
    qc: { label: "QC review", description: "Approve or reject audits" },
    tickets: { label: "Tickets", description: "Raise and work on tickets" },
    insights: {
        label: "Insights",
        description: "Scores and trends for all stores",
    },
    stores: { label: "Stores", description: "Add, edit and import stores" },
    templates: {
        label: "Questionnaires",
        description: "Write and publish questions",
    },
    beat_plans: {
        label: "Beat plans",
        description: "Assign visits to auditors",
    },
    users: { label: "Users", description: "For managers and admins only" },
};

export const ROLE_DESCRIPTIONS = {
    auditor: "Visits stores, audits them and raises tickets",
    qc: "Checks submitted audits",
    resolver: "Fixes maintenance tickets",
    manager: "Runs stores, plans and the field team",
    admin: "Also looks after managers and settings",
};

/** `Badge` props by account status. */
export const ACCOUNT_STATUS_BADGES = {
    active: { label: "Active", tone: "success" },
    invited: { label: "Invited", tone: "warning" },
    deactivated: { label: "Deactivated", tone: "neutral" },
};

export const getAccountStatus = ({ active, isInvited }) => {
    if (!active) {
        return "deactivated";
    }
    return isInvited ? "invited" : "active";
};

export const listModuleLabels = modules =>
    Object.keys(MODULE_LABELS)
        .filter(name => modules.includes(name))
        .map(name => MODULE_LABELS[name].label);

export const formatSyncTime = syncTime =>
    syncTime ? formatDateTime(syncTime) : "Never";
