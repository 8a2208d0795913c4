import { AUDIT_ENTITIES } from "./audits/auditEntities";
import { NOTIFICATION_OUTBOX_ENTITIES } from "./notifications/outboxEntities";
import { ORGANISATION_OUTBOX_ENTITIES } from "./organisation/outboxEntities";
import { REVIEW_ENTITIES } from "./review/reviewEntities";
import { STORE_ENTITIES } from "./stores/storeEntities";
import { TEMPLATE_ENTITIES } from "./templates/templateEntities";
import { TICKET_OUTBOX_ENTITIES } from "./tickets/outboxEntities";
import { USER_OUTBOX_ENTITIES } from "./users/outboxEntities";
import { CHECK_IN_ENTITY } from "./visits/checkInEntity";
import { PLAN_ENTITIES } from "./plans/planEntities";

/**
 * Every kind of outbox item. A descriptor has:
 *
 * - `entity` and `op`: the key of the server's handler.
 * - `collections`: each collection that its functions read or change. The first holds `entityId`.
 * - `applyItem(item, view)`: returns the change set `{ records, removedIds }` that the item causes.
 *   It is pure and idempotent, because a pull can deliver the change before its acknowledgement,
 *   and it tolerates absent records. It leaves `updatedAt` as the server set it.
 * - `describeItem(item, view)`: returns `{ icon, title, subtitle }` for the Sync center.
 *
 * `view` has the synchronous `getRecord`, `getRecords` and `findRecords` of `Storage/recordView.js`.
 */
const OUTBOX_ENTITIES = [
    ...AUDIT_ENTITIES,
    ...REVIEW_ENTITIES,
    CHECK_IN_ENTITY,
    ...TICKET_OUTBOX_ENTITIES,
    ...NOTIFICATION_OUTBOX_ENTITIES,
    ...USER_OUTBOX_ENTITIES,
    ...ORGANISATION_OUTBOX_ENTITIES,
    ...STORE_ENTITIES,
    ...TEMPLATE_ENTITIES,
    ...PLAN_ENTITIES,
];

export const getOutboxEntity = ({ entity, op }) =>
    OUTBOX_ENTITIES.find(
        descriptor => descriptor.entity === entity && descriptor.op === op,
    );
