import { assertAccepted, requireRecord } from "./apiErrors";

const checkOwnership = ({ item, user, database }) => {
    const visit = requireRecord(database, "visits", item.payload.visitId);
    assertAccepted(visit.assigneeId === user.id, 403, "forbidden");
};

const stampReceiptTime = ({ item, database }) => {
    const checkIn = database.getRecord("checkIns", item.entityId);
    database.writeChanges({
        records: { checkIns: [{ ...checkIn, receivedAt: item.createdAt }] },
    });
};

export const CHECK_IN_RULES = {
    "checkIn/create": {
        checkItem: checkOwnership,
        completeItem: stampReceiptTime,
    },
};
