import { AUDIT_RULES } from "./auditRules";
import { CHECK_IN_RULES } from "./checkInRules";
import { PLAN_RULES } from "./planRules";
import { REVIEW_RULES } from "./reviewRules";
import { STORE_RULES } from "./storeRules";
import { TEMPLATE_RULES } from "./templateRules";
import { TICKET_RULES } from "./ticketRules";
import { USER_RULES } from "./userRules";

/**
 * What the server does beyond `Domain`'s `applyItem`, keyed by "entity/op". Each part is optional:
 *
 * - `modules`: the user needs one of them.
 * - `checkItem({ item, user, database })`: throws the refusal, from `createApiError`.
 * - `completeItem({ item, user, database })`: runs afterwards and writes what only the server
 *   derives, such as a ticket's number or a notification.
 */
export const OUTBOX_RULES = {
    ...AUDIT_RULES,
    ...REVIEW_RULES,
    ...CHECK_IN_RULES,
    ...USER_RULES,
    ...PLAN_RULES,
    ...TICKET_RULES,
    ...STORE_RULES,
    ...TEMPLATE_RULES,
};
