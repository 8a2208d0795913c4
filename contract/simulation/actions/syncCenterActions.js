import { needsAttention } from "../../../src/Domain/outboxOrder";

const listFailedItems = ({ listRecords, view }) =>
    listRecords("outbox").filter(item =>
        needsAttention(
            item,
            item.photoIds.map(id => view.getRecord("photos", id)),
        ),
    );

// Starting a review carries no input, so the ledger does not record it.
const listFailedInputs = context =>
    listFailedItems(context).filter(item => item.entity !== "reviewStart");

/** Saves the item's input again, on top of the record that the phone now has. */
const correctItem = ({ view, enqueueItem }, item) => {
    const { id, entity, op, entityId, payload, dependsOn, photoIds } = item;
    const [{ collection }, ...references] = item.references;
    const baseUpdatedAt =
        view.getRecord(collection, entityId)?.updatedAt ?? null;
    return enqueueItem({
        entity,
        op,
        entityId,
        payload: op === "update" ? { ...payload, baseUpdatedAt } : payload,
        dependsOn,
        photoIds,
        references,
        replacedItemId: id,
    });
};

export const SYNC_CENTER_ACTIONS = [
    {
        name: "retryItem",
        weight: 2,
        listTargets: listFailedItems,
        runAction: ({ session }, item) => session.outbox.retryItem(item),
    },
    {
        name: "correctItem",
        weight: 5,
        listTargets: context =>
            listFailedInputs(context).filter(item => !item.draftId),
        runAction: correctItem,
    },
    {
        name: "discardItem",
        weight: 2,
        listTargets: listFailedInputs,
        runAction: ({ ledger, session }, item) =>
            ledger.recordDiscard(item, () =>
                session.outbox.discardItem(item.id),
            ),
    },
];
