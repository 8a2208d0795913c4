import { MAX_PLAN_VISIT_COUNT, MAX_REPEAT_WEEK_COUNT } from "../Config/limits";

const MESSAGES_BY_CODE = {
    // The phone and the connection
    network_error: "Can't reach the server. Check your connection.",
    timeout: "The server took too long to answer.",
    unexpected_response:
        "The answer didn't come from Aislemark. If you're on Wi-Fi, it may need you to sign in.",
    storage_failed:
        "Couldn't save on this phone. Free up some space and try again.",
    storage_format_unsupported:
        "Your data was saved by a newer Aislemark. Update the app to open it.",
    dependency_discarded: "This depends on a change that was discarded.",
    draft_locked: "This has been submitted and can't be changed.",
    item_in_progress: "This is being sent and can't be changed now.",

    // Any request
    unauthenticated: "Your session has ended. Sign in again.",
    forbidden:
        "Your role doesn't allow this. Ask an admin to check your access.",
    not_found: "This record no longer exists.",
    already_exists: "This has already been saved.",
    edit_conflict: "Someone else changed this first. What you entered is kept.",
    invalid_transition: "Its status has changed, so this no longer applies.",
    payload_too_large: "This is too large for the server.",
    validation_failed: "The server didn't accept some of the details.",
    too_many_requests: "Too many attempts. Wait 15 minutes and try again.",

    // Accounts
    invalid_credentials: "That e-mail or password isn't right.",
    invalid_code:
        "That code isn't right, or it has expired. Check it, or send a new one.",
    wrong_password: "That isn't your current password.",
    module_not_grantable: "This includes access that only an admin can give.",
    email_locked: "An e-mail can't be changed once its invitation is accepted.",
    last_admin:
        "Your organisation needs an active admin with access to Users. Add another one first.",
    too_many_invitations:
        "This invitation has been sent too often. Try again in an hour.",
    duplicate_email: "Another account already uses this e-mail.",

    // Stores
    duplicate_store_code: "Another store already has this code.",

    // Location and check-in
    location_denied:
        "Aislemark needs your permission to use this phone's location.",
    location_blocked:
        "Location access is blocked. Allow it for Aislemark in Settings.",
    location_approximate:
        "Aislemark only has your approximate location. Turn on precise location in Settings.",
    location_off: "Turn on location in your phone's settings and try again.",
    location_timeout:
        "Your phone found no location signal. Move near a window or step outside, and try again.",
    visit_not_today: "You can only check in on the day of the visit.",

    // Templates
    template_draft_deleted: "Someone deleted this draft first.",
    template_published:
        "This version has been published, so it can't be changed. Edits go into a new version.",

    // Beat plans
    plan_visit_limit: `A plan holds at most ${MAX_PLAN_VISIT_COUNT} visits, and a day would have more.`,
    plan_repeat_limit: `A plan repeats for at most ${MAX_REPEAT_WEEK_COUNT} weeks.`,
    assignee_cannot_visit:
        "This auditor has been deactivated or can no longer be given visits.",
    planned_store_inactive: "One of the stores has been deactivated.",
    planned_template_unavailable:
        "One of the questionnaires is archived or not published.",

    // Audits
    check_in_required:
        "This audit needs a successful check-in at the store. Check in, then submit it.",
    template_not_pulled:
        "The questionnaire isn't on this phone yet. Connect and try again.",
    invalid_answers: "An answer or a required photo is missing.",
    answer_not_rejected: "Only the answers that QC rejected can be changed.",
    audit_archived: "A manager has archived this audit.",
    visit_already_audited:
        "An audit has already been submitted for this visit.",
    report_failed:
        "Couldn't make the report. Check that your phone has free space, and try again.",

    // Reviews
    review_already_finished:
        "Another review of this audit finished first. Your reasons are kept.",
    invalid_decisions: "Approve every answer or reject at least one.",

    // Tickets
    ticket_assignee_unavailable:
        "That person can no longer work on tickets. Choose someone else.",

    // Photos
    invalid_photo: "The photo is damaged. Replace or remove it.",
    photo_missing:
        "The photo is no longer on this phone. Replace or remove it.",
    photo_unreadable: "That photo couldn't be read. Try another one.",
    unknown_photo: "A photo didn't reach the server.",
    photo_already_attached:
        "A photo belongs to another record. Replace or remove it.",
    camera_unavailable: "This phone's camera isn't available.",
};

export const getErrorMessage = error => {
    if (error.status >= 500) {
        return "The server has a problem right now. Try again shortly.";
    }
    return MESSAGES_BY_CODE[error.code] ?? "Something went wrong. Try again.";
};
