import { joinDetails } from "../text";

// Each value is the props of a `Badge`.
export const AUDIT_STATUS_BADGES = {
    draft: { label: "Draft", tone: "neutral", icon: "pencil-outline" },
    submitted: { label: "Submitted", tone: "info", icon: "send-outline" },
    in_review: { label: "In review", tone: "indigo", icon: "eye-outline" },
    approved: {
        label: "Approved",
        tone: "success",
        icon: "check-circle-outline",
    },
    rejected: {
        label: "Rejected by QC",
        tone: "error",
        icon: "alert-circle-outline",
    },
};

export const ANSWER_BADGES = {
    yes: { label: "Yes", tone: "success", icon: "check" },
    no: { label: "No", tone: "error", icon: "close" },
    na: { label: "N/A", tone: "neutral", icon: "minus" },
};

export const SEVERITY_BADGES = {
    major: { label: "Major", tone: "error" },
    minor: { label: "Minor", tone: "neutral" },
};

/** Returns "1 major · 3 minor", or "No findings". */
export const formatFailCounts = ({ majorFails, minorFails }) =>
    joinDetails(
        majorFails > 0 && `${majorFails} major`,
        minorFails > 0 && `${minorFails} minor`,
    ) || "No findings";
