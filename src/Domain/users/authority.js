// contract/vectors/userAuthority.json keeps these rules equal to the server's.
import { DEFAULT_MODULES, hasModule, isManager, ROLE_LABELS } from "../access";
import { MODULE_LABELS } from "./display";

export const getAdministeredRoles = editor => {
    if (!editor.active || !isManager(editor) || !hasModule(editor, "users")) {
        return [];
    }
    return Object.keys(ROLE_LABELS).filter(
        role => editor.role === "admin" || !isManager({ role }),
    );
};

/** An invited admin does not count: the invitation may never be accepted. */
export const isActiveAdmin = account =>
    !account.isInvited && getAdministeredRoles(account).includes("admin");

/**
 * Returns the earlier grants, beyond the role's defaults, that any editor may leave unchanged. A
 * new address or a restore gives a person access, so it counts as granting every module.
 */
const getRetainedModules = (before, after) => {
    if (
        !before ||
        before.email !== after.email ||
        (after.active && !before.active)
    ) {
        return [];
    }
    return before.modules.filter(
        name => !DEFAULT_MODULES[before.role].includes(name),
    );
};

export const getGrantableModules = (editor, before, after) => {
    const managerModules = [
        ...DEFAULT_MODULES[after.role],
        ...editor.modules,
        ...getRetainedModules(before, after),
    ];
    return Object.keys(MODULE_LABELS)
        .filter(
            name => editor.role === "admin" || managerModules.includes(name),
        )
        .filter(name => name !== "users" || isManager(after));
};

/**
 * Returns the code with which the server would refuse to change `before` (null for an invitation)
 * to `after`, or null. `otherAdminCount` is the number of active admins besides that account.
 */
export const findAccountErrorCode = ({
    editor,
    before,
    after,
    otherAdminCount,
}) => {
    const roles = getAdministeredRoles(editor);
    if (
        !roles.includes(after.role) ||
        (before && !roles.includes(before.role))
    ) {
        return "forbidden";
    }
    if (before && !before.isInvited && before.email !== after.email) {
        return "email_locked";
    }
    const grantableModules = getGrantableModules(editor, before, after);
    if (after.modules.some(name => !grantableModules.includes(name))) {
        return "module_not_grantable";
    }
    const removesAdmin =
        before && isActiveAdmin(before) && !isActiveAdmin(after);
    return removesAdmin && otherAdminCount === 0 ? "last_admin" : null;
};
