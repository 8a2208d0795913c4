import { createApiError } from "./apiErrors";
import { checkEditConflict, markRecordEdited } from "./editConflicts";

const checkUniqueCode = ({ item, database }) => {
    const code = item.payload.code?.toLowerCase();
    if (
        database
            .getRecords("stores")
            .some(
                store =>
                    store.id !== item.entityId &&
                    store.code.toLowerCase() === code,
            )
    ) {
        throw createApiError(409, "duplicate_store_code");
    }
};

const checkUpdate = context => {
    checkEditConflict(context, "stores");
    checkUniqueCode(context);
};

const SHARED_RULES = {
    modules: ["stores"],
    completeItem: context => markRecordEdited(context, "stores"),
};

export const STORE_RULES = {
    "store/create": { ...SHARED_RULES, checkItem: checkUniqueCode },
    "store/update": { ...SHARED_RULES, checkItem: checkUpdate },
};
