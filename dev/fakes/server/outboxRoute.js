import { hasModule } from "../../../src/Domain/access";
import { getOutboxEntity } from "../../../src/Domain/outboxEntities";
import { createApiError } from "./createApiError";
import { OUTBOX_RULES } from "./outboxRules";
import { createChangeSet } from "./scopes";

const collectPhotoIds = value =>
    Object.entries(value ?? {}).flatMap(([key, child]) => {
        if (key === "photoIds") {
            return child;
        }
        return typeof child === "object" ? collectPhotoIds(child) : [];
    });

const applyItem = (item, user, { database, photoFilesById }) => {
    const { modules, checkItem, completeItem } = OUTBOX_RULES[`${item.entity}/${item.op}`] ?? {};
    if (modules && !hasModule(user, ...modules)) {
        throw createApiError(403, "forbidden");
    }
    checkItem?.({ item, user, database });
    const photoIds = collectPhotoIds(item.payload).filter(id => !photoFilesById.has(id));
    if (photoIds.length > 0) {
        throw createApiError(422, "unknown_photo", { photoIds });
    }
    database.writeChanges(getOutboxEntity(item).applyItem(item, database));
    completeItem?.({ item, user, database });
};

const receiveItem = async ({ request, state, user }) => {
    const { database, appliedItemIds } = state;
    const item = { ...(await request.json()), userId: user.id, createdAt: new Date().toISOString() };
    if (!getOutboxEntity(item)) {
        throw createApiError(422, "validation_failed");
    }
    const previousRevision = database.getRevision();
    const readChanges = () => {
        const rows = database.listRows().filter(row => row.id === item.entityId || row.revision > previousRevision);
        return createChangeSet(rows, user);
    };
    if (!appliedItemIds.has(item.id)) {
        try {
            applyItem(item, user, state);
        } catch (error) {
            throw error.status === 409 ? createApiError(409, error.code, readChanges()) : error;
        }
        appliedItemIds.add(item.id);
    }
    return readChanges();
};

export const OUTBOX_ROUTE = { method: "POST", pattern: /^\/outbox$/, handleRequest: receiveItem };
