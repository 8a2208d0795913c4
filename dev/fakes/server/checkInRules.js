import { createApiError } from "./createApiError";

const checkOwnership = ({ item, user, database }) => {
    const visit = database.getRecord("visits", item.payload.visitId);
    if (!visit) {
        throw createApiError(404, "not_found");
    }
    if (visit.assigneeId !== user.id) {
        throw createApiError(403, "forbidden");
    }
};

const stampReceiptTime = ({ item, database }) => {
    const checkIn = database.getRecord("checkIns", item.entityId);
    database.writeChanges({ records: { checkIns: [{ ...checkIn, receivedAt: item.createdAt }] } });
};

export const CHECK_IN_RULES = {
    "checkIn/create": { checkItem: checkOwnership, completeItem: stampReceiptTime },
};
