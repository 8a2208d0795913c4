const applyCreate = ({ entityId, payload }, view) =>
    view.getRecord("stores", entityId)
        ? {}
        : { records: { stores: [{ ...payload, id: entityId }] } };

const applyUpdate = ({ entityId, payload }, view) => {
    const { baseUpdatedAt, ...changes } = payload;
    const store = view.getRecord("stores", entityId);
    return store ? { records: { stores: [{ ...store, ...changes }] } } : {};
};

const describeChange = ({ op, payload }) => {
    if (op === "create") {
        return "New store";
    }
    if (payload.active === undefined) {
        return "Store edited";
    }
    return payload.active ? "Store restored" : "Store deactivated";
};

const describeItem = (item, view) => ({
    icon: "storefront-outline",
    title:
        item.payload.name ??
        view.getRecord("stores", item.entityId)?.name ??
        "Store",
    subtitle: describeChange(item),
});

const STORE_ENTITY = { entity: "store", collections: ["stores"], describeItem };

export const STORE_OUTBOX_ENTITIES = [
    { ...STORE_ENTITY, op: "create", applyItem: applyCreate },
    { ...STORE_ENTITY, op: "update", applyItem: applyUpdate },
];
