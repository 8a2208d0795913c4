/** The `IconTile` props of each notification kind. */
export const NOTIFICATION_ICONS = {
    assignment: { icon: "calendar-check-outline", tone: "info" },
    approval: { icon: "clipboard-check-outline", tone: "indigo" },
    ticket: { icon: "wrench-outline", tone: "warning" },
};
