import {
    findAccountErrorCode,
    isActiveAdmin,
} from "../../../src/Domain/users/authority";
import { createApiError } from "./apiErrors";

const CONFLICT_ERROR_CODES = ["email_locked", "last_admin"];

const checkAuthority = ({ item, user, database }) => {
    const before = database.getRecord("userAccounts", item.entityId);
    const otherAccounts = database
        .getRecords("userAccounts")
        .filter(({ id }) => id !== item.entityId);
    const errorCode = findAccountErrorCode({
        editor: user,
        before,
        after: { ...before, ...item.payload },
        otherAdminCount: otherAccounts.filter(isActiveAdmin).length,
    });
    if (errorCode) {
        throw createApiError(
            CONFLICT_ERROR_CODES.includes(errorCode) ? 409 : 403,
            errorCode,
        );
    }
    if (otherAccounts.some(({ email }) => email === item.payload.email)) {
        throw createApiError(409, "duplicate_email");
    }
};

export const USER_RULES = {
    "user/create": { checkItem: checkAuthority },
    "user/update": { checkItem: checkAuthority },
    "userActivation/update": { checkItem: checkAuthority },
    "userInvitation/update": { checkItem: checkAuthority },
};
