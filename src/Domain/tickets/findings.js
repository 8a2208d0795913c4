import { deduplicateById } from "../arrays";
import { isUnresolved } from "./rules";
import { validateDescription } from "./validation";

/** Returns the ticket form's initial values for a "No" `answer`, apart from its photos. */
export const prefillFromFinding = ({ auditId, storeId, question, answer }) => {
    const comment = answer.comment ?? "";
    const description = validateDescription(comment)
        ? `Failed check: ${question.text} ${comment}`
        : comment;
    return {
        storeId,
        priority: question.severity === "major" ? "high" : "medium",
        description: description.trim(),
        auditId,
        questionId: question.id,
        questionText: question.text,
    };
};

/**
 * Returns those of one store's `tickets` for the question that are unresolved or from this audit.
 * A later copy of a ticket replaces an earlier one.
 */
export const selectFindingTickets = (tickets, { auditId, questionId }) =>
    deduplicateById(tickets).filter(
        ticket =>
            ticket.questionId === questionId &&
            (isUnresolved(ticket) ||
                (ticket.auditId === auditId && !ticket.archivedAt)),
    );
