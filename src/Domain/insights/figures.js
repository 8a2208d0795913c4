import { DAY_MS, SECOND_MS } from "../../Config/durations";
import { formatDuration } from "../dates";
import { formatCount } from "../text";

const MAX_SCORE_PCT = 100;
const TICK_STEP_PCT = 10;

/** Returns three evenly spaced axis values, ascending, that enclose `scorePcts`. */
export const calculateScoreTicks = scorePcts => {
    const roundedMin =
        Math.floor(Math.min(...scorePcts) / TICK_STEP_PCT) * TICK_STEP_PCT;
    const roundedMax =
        Math.ceil(Math.max(...scorePcts) / TICK_STEP_PCT) * TICK_STEP_PCT;
    const min = Math.min(roundedMin, MAX_SCORE_PCT - TICK_STEP_PCT);
    const max = Math.max(roundedMax, min + TICK_STEP_PCT);
    return [min, (min + max) / 2, max];
};

/** Returns the `Badge` props for the change from `firstPct` to `lastPct`. */
export const describeScoreChange = (firstPct, lastPct) => {
    if (firstPct === lastPct) {
        return {
            label: "No change",
            tone: "neutral",
            icon: "trending-neutral",
        };
    }
    const points = `${Math.abs(lastPct - firstPct).toFixed(1)} points`;
    return lastPct > firstPct
        ? { label: `Up ${points}`, tone: "success", icon: "trending-up" }
        : { label: `Down ${points}`, tone: "error", icon: "trending-down" };
};

/** Rounds down, so that 100 means that no visit was missed. Returns null when none was due. */
export const calculateCompletionPct = ({ doneCount, dueCount }) =>
    dueCount === 0 ? null : Math.floor((100 * doneCount) / dueCount);

/** Returns "5 h" or "1.9 days": whole days would hide most of a change in the median. */
export const formatResolutionTime = durationSeconds => {
    const durationMs = durationSeconds * SECOND_MS;
    return durationMs < DAY_MS
        ? formatDuration(durationMs)
        : formatCount(Math.round((10 * durationMs) / DAY_MS) / 10, "day");
};

/** Returns whether Insights includes `audit` in its scores. */
export const isCountedAudit = audit =>
    audit.hasApplicableAnswers &&
    audit.status !== "rejected" &&
    !audit.archivedAt;

export const hasActivity = ({
    organisationHasAudits,
    visits,
    ticketBacklog,
    resolutionTimes,
}) =>
    organisationHasAudits ||
    visits.dueCount > 0 ||
    resolutionTimes.length > 0 ||
    Object.values(ticketBacklog).some(count => count > 0);
