export const ROLE_LABELS = {
    auditor: "Field auditor",
    qc: "QC reviewer",
    resolver: "Maintenance resolver",
    manager: "Manager",
    admin: "Admin",
};

const MANAGER_MODULES = [
    "audits",
    "qc",
    "tickets",
    "insights",
    "stores",
    "templates",
    "beat_plans",
    "users",
];

export const DEFAULT_MODULES = {
    auditor: ["visits", "audits", "tickets"],
    qc: ["audits", "qc"],
    resolver: ["tickets"],
    manager: MANAGER_MODULES,
    admin: MANAGER_MODULES,
};

/** Returns whether `user` has at least one of `modules`. */
export const hasModule = (user, ...modules) =>
    modules.some(name => user.modules.includes(name));

/** True for managers and admins. */
export const isManager = user =>
    user.role === "manager" || user.role === "admin";

/** Only a phone with the `users` module has the accounts. Any other assumes the role's defaults. */
export const isActiveWithModule = (view, user, moduleName) => {
    const modules =
        view.getRecord("userAccounts", user.id)?.modules ??
        DEFAULT_MODULES[user.role];
    return user.active && modules.includes(moduleName);
};
