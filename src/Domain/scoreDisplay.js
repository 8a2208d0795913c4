export const formatScore = scorePct =>
    scorePct === 100 ? "100%" : `${scorePct.toFixed(1)}%`;

export const getScoreTone = scorePct => {
    if (scorePct >= 90) {
        return "success";
    }
    return scorePct >= 75 ? "warning" : "error";
};
