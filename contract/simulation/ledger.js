/** Identifies a user's input across corrections, which renew only the two omitted fields. */
export const getInputKey = ({
    entity,
    entityId,
    payload: { baseUpdatedAt, submittedAt, ...values },
}) => JSON.stringify([entity, entityId, values]);

/**
 * Records what the app told one user, outside the app's storage. Each entry is `{ input, outcome }`:
 * "saved", "absent" (an error was shown, or the user discarded it) or "unknown" (the app was killed
 * before it answered).
 */
export const createLedger = () => {
    const entriesByKey = new Map();

    const recordOutcome = async (input, outcome, write) => {
        const key = getInputKey(input);
        if (!entriesByKey.has(key)) {
            entriesByKey.set(key, {
                input: JSON.parse(JSON.stringify(input)),
                outcome: "absent",
            });
        }
        const entry = entriesByKey.get(key);
        const previousOutcome = entry.outcome;
        entry.outcome = previousOutcome === outcome ? outcome : "unknown";
        try {
            await write();
            entry.outcome = outcome;
        } catch (error) {
            entry.outcome = previousOutcome;
            throw error;
        }
    };

    return {
        recordSave: (input, write) => recordOutcome(input, "saved", write),
        recordDiscard: (input, write) => recordOutcome(input, "absent", write),
        listEntries: () => [...entriesByKey.values()],
    };
};
