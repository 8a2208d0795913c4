import { MAX_TICKET_DUE_HOURS } from "../../Config/limits";
import { formatNumber } from "../text";
import { createTextValidator, isIntegerInRange } from "../validation";

const validateCategoryText = createTextValidator({
    requiredMessage: "Enter a name, or remove this category.",
});

const normaliseName = name => name.trim().toLowerCase();

/** `allNames` includes `name` itself. */
export const validateTicketCategory = (name, allNames) => {
    const matchCount = allNames.filter(
        other => normaliseName(other) === normaliseName(name),
    ).length;
    return (
        validateCategoryText(name) ??
        (matchCount > 1 ? "This category is listed twice." : undefined)
    );
};

export const validateDueHours = text =>
    isIntegerInRange(Number(text), 1, MAX_TICKET_DUE_HOURS)
        ? undefined
        : `Enter a whole number of hours, from 1 to ${formatNumber(MAX_TICKET_DUE_HOURS)}.`;
