const INITIAL_PULL_STATE = {
    id: "pull",
    cursor: "",
    // Incremented by each full pull, and stamped on every record that the server sends.
    pullGeneration: 0,
    // "full" or "delta" while that pull must complete before older generations are dropped.
    pendingPull: null,
    // Server times.
    completedAt: null,
    prunedAt: null,
};

export const loadPullState = async database =>
    (await database.getRecord("syncState", INITIAL_PULL_STATE.id)) ??
    INITIAL_PULL_STATE;

export const updatePullState = async (database, values) =>
    database.putRecord("syncState", {
        ...(await loadPullState(database)),
        ...values,
    });
