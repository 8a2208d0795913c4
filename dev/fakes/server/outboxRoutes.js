import { hasModule } from "../../../src/Domain/access";
import { getOutboxEntity } from "../../../src/Domain/outboxEntities";
import { assertAccepted, createApiError } from "./apiErrors";
import { OUTBOX_RULES } from "./outboxRules";
import { createChangeSet } from "./scopes";

const collectPhotoIds = value =>
    Object.entries(value ?? {}).flatMap(([key, child]) => {
        if (key === "photoIds") {
            return child;
        }
        return typeof child === "object" ? collectPhotoIds(child) : [];
    });

const applyItem = (
    item,
    user,
    { database, photoFilesById, uploaderIdsByPhotoId },
) => {
    const { modules, checkItem, completeItem } =
        OUTBOX_RULES[`${item.entity}/${item.op}`] ?? {};
    if (modules && !hasModule(user, ...modules)) {
        throw createApiError(403, "forbidden");
    }
    checkItem?.({ item, user, database });
    const photoIds = collectPhotoIds(item.payload).filter(
        id =>
            !photoFilesById.has(id) || uploaderIdsByPhotoId.get(id) !== user.id,
    );
    if (photoIds.length > 0) {
        throw createApiError(422, "unknown_photo", { photoIds });
    }
    database.writeChanges(getOutboxEntity(item).applyItem(item, database));
    completeItem?.({ item, user, database });
};

const receiveItem = async ({ request, state, user }) => {
    const { database, changedIdsByItemId } = state;
    const item = {
        ...(await request.json()),
        userId: user.id,
        createdAt: new Date().toISOString(),
    };
    assertAccepted(getOutboxEntity(item), 422, "validation_failed");
    const readChanges = (changedIds = []) => {
        const rows = database
            .listRows()
            .filter(
                row => row.id === item.entityId || changedIds.includes(row.id),
            );
        return createChangeSet(rows, user);
    };
    if (!changedIdsByItemId.has(item.id)) {
        const previousRevision = database.getRevision();
        try {
            applyItem(item, user, state);
        } catch (error) {
            throw error.status === 409
                ? createApiError(409, error.code, readChanges())
                : error;
        }
        changedIdsByItemId.set(
            item.id,
            database.listRows(previousRevision).map(row => row.id),
        );
    }
    return readChanges(changedIdsByItemId.get(item.id));
};

export const OUTBOX_ROUTES = [
    { method: "POST", pattern: /^\/outbox$/, handleRequest: receiveItem },
];
