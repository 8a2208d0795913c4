import { hasModule } from "../../../src/Domain/access";
import {
    AUDIT_HISTORY_MODULES,
    mergeStoreHistories,
    readStoreRecords,
} from "../../../src/Domain/visits/storeHistory";

const listStoreHistories = async ({ request, state, user }) => {
    const { storeIds } = await request.json();
    const readHistory = storeId => {
        const { audits, tickets } = mergeStoreHistories([
            readStoreRecords(state.database, storeId),
        ]);
        return {
            storeId,
            audits: hasModule(user, ...AUDIT_HISTORY_MODULES) ? audits : [],
            tickets: hasModule(user, "tickets") ? tickets : [],
        };
    };
    return { items: storeIds.map(readHistory) };
};

export const STORE_HISTORY_ROUTES = [
    {
        method: "POST",
        pattern: /^\/store-history$/,
        handleRequest: listStoreHistories,
    },
];
