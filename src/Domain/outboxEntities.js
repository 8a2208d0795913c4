import { AUDIT_OUTBOX_ENTITIES } from "./audits/outboxEntities";
import { NOTIFICATION_OUTBOX_ENTITIES } from "./notifications/outboxEntities";
import { ORGANISATION_OUTBOX_ENTITIES } from "./organisation/outboxEntities";
import { PLAN_OUTBOX_ENTITIES } from "./plans/outboxEntities";
import { REVIEW_OUTBOX_ENTITIES } from "./review/outboxEntities";
import { STORE_OUTBOX_ENTITIES } from "./stores/outboxEntities";
import { TEMPLATE_OUTBOX_ENTITIES } from "./templates/outboxEntities";
import { TICKET_OUTBOX_ENTITIES } from "./tickets/outboxEntities";
import { USER_OUTBOX_ENTITIES } from "./users/outboxEntities";
import { VISIT_OUTBOX_ENTITIES } from "./visits/outboxEntities";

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
    ...AUDIT_OUTBOX_ENTITIES,
    ...REVIEW_OUTBOX_ENTITIES,
    ...VISIT_OUTBOX_ENTITIES,
    ...TICKET_OUTBOX_ENTITIES,
    ...NOTIFICATION_OUTBOX_ENTITIES,
    ...USER_OUTBOX_ENTITIES,
    ...ORGANISATION_OUTBOX_ENTITIES,
    ...STORE_OUTBOX_ENTITIES,
    ...TEMPLATE_OUTBOX_ENTITIES,
    ...PLAN_OUTBOX_ENTITIES,
];

export const getOutboxEntity = ({ entity, op }) =>
    OUTBOX_ENTITIES.find(
        descriptor => descriptor.entity === entity && descriptor.op === op,
    );
