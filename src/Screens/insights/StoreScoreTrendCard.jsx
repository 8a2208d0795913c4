import Card from "../../Components/Card";
import { useStoreHistory } from "../../Queries/storeHistory";
import ScoreHeadline from "./ScoreHeadline";
import ScoreTrendChart from "./ScoreTrendChart";

// The store history has no archived audits, so this completes the rule of Insights.
const isCounted = audit =>
    audit.hasApplicableAnswers && audit.status !== "rejected";

/** Renders nothing until the store has two counted audits. */
const StoreScoreTrendCard = ({ storeId }) => {
    const { data: history } = useStoreHistory(storeId);
    const scores = (history?.audits ?? [])
        .filter(isCounted)
        .map(audit => ({ date: audit.submittedAt, pct: audit.scorePct }))
        .reverse();
    if (scores.length < 2) {
        return null;
    }

    return (
        <Card title="Score trend">
            <ScoreHeadline
                label="Latest score"
                scorePct={scores.at(-1).pct}
                scores={scores}
            />
            <ScoreTrendChart scores={scores} />
        </Card>
    );
};

export default StoreScoreTrendCard;
