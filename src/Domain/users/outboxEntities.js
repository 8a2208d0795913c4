import { ROLE_LABELS } from "../access";

// Everyone receives `users`; those who manage them also receive the whole `userAccounts` record.
const COLLECTIONS = ["userAccounts", "users"];

const createAccountChanges = account => {
    const { id, name, role, active, updatedAt } = account;
    return {
        records: {
            userAccounts: [account],
            users: [{ id, name, role, active, updatedAt }],
        },
    };
};

const patchAccount = (view, id, values) => {
    const account = view.getRecord("userAccounts", id);
    return account ? createAccountChanges({ ...account, ...values }) : {};
};

const getUserName = (item, view) =>
    view.getRecord("users", item.entityId)?.name ?? "user";

export const USER_OUTBOX_ENTITIES = [
    {
        entity: "user",
        op: "create",
        collections: COLLECTIONS,
        applyItem: ({ entityId, payload }, view) =>
            view.getRecord("userAccounts", entityId)
                ? {}
                : createAccountChanges({
                      ...payload,
                      id: entityId,
                      active: true,
                      isInvited: true,
                  }),
        describeItem: ({ payload }) => ({
            icon: "account-plus-outline",
            title: `Invite ${payload.name}`,
            subtitle: payload.email,
        }),
    },
    {
        entity: "user",
        op: "update",
        collections: COLLECTIONS,
        applyItem: (
            { entityId, payload: { name, email, role, modules } },
            view,
        ) => patchAccount(view, entityId, { name, email, role, modules }),
        describeItem: ({ payload }) => ({
            icon: "account-edit-outline",
            title: `Edit ${payload.name}`,
            subtitle: ROLE_LABELS[payload.role],
        }),
    },
    {
        entity: "userActivation",
        op: "update",
        collections: COLLECTIONS,
        applyItem: ({ entityId, payload }, view) =>
            patchAccount(view, entityId, payload),
        describeItem: (item, view) => ({
            icon: item.payload.active
                ? "account-check-outline"
                : "account-off-outline",
            title: `${item.payload.active ? "Restore" : "Deactivate"} ${getUserName(item, view)}`,
        }),
    },
    {
        entity: "userInvitation",
        op: "update",
        collections: COLLECTIONS,
        applyItem: () => ({}),
        describeItem: (item, view) => ({
            icon: "email-fast-outline",
            title: `Resend invitation to ${getUserName(item, view)}`,
        }),
    },
];
