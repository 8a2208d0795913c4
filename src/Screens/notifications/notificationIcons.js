/** The `IconTile` props of each `refType`. */
export const NOTIFICATION_ICONS = {
    beat_plan: { icon: "calendar-check-outline", tone: "info" },
    audit: { icon: "clipboard-check-outline", tone: "indigo" },
    ticket: { icon: "wrench-outline", tone: "warning" },
};
