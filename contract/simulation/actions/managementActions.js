import { v4 as createUuid } from "uuid";
import { DEFAULT_MODULES, isManager } from "../../../src/Domain/access";

const listManagedRecords = ({ listRecords, user }, collection) =>
    isManager(user) ? listRecords(collection) : [];

const renameRecord = (context, entity, record, values) =>
    context.enqueueItem({
        entity,
        op: "update",
        entityId: record.id,
        payload: {
            ...values,
            name: context.createUniqueText(),
            baseUpdatedAt: record.updatedAt,
        },
    });

export const MANAGEMENT_ACTIONS = [
    {
        name: "editStore",
        weight: 2,
        listTargets: context => listManagedRecords(context, "stores"),
        runAction: (context, store) => renameRecord(context, "store", store),
    },
    {
        name: "reassignVisit",
        weight: 1,
        listTargets: context =>
            listManagedRecords(context, "visits")
                .filter(visit => visit.status === "planned")
                .flatMap(visit =>
                    context
                        .listRecords("users")
                        .filter(
                            user =>
                                user.role === "auditor" &&
                                user.id !== visit.assigneeId,
                        )
                        .map(assignee => ({ visit, assignee })),
                ),
        runAction: (context, { visit, assignee }) =>
            context.enqueueItem({
                entity: "visitSelection",
                op: "create",
                entityId: createUuid(),
                payload: {
                    action: "reassign",
                    visitIds: [visit.id],
                    assigneeId: assignee.id,
                },
            }),
    },
    {
        name: "changeRole",
        weight: 1,
        // The admin keeps every module, because the invariants read the server as that user.
        listTargets: context =>
            listManagedRecords(context, "userAccounts").filter(
                account => account.role !== "admin",
            ),
        runAction: (context, account) => {
            const role = context.pickVariant([
                "auditor",
                "qc",
                "resolver",
                "manager",
            ]);
            return renameRecord(context, "user", account, {
                email: account.email,
                role,
                modules: DEFAULT_MODULES[role],
            });
        },
    },
];
