import Card from "../../Components/Card";
import { isCountedAudit } from "../../Domain/insights/figures";
import { useStoreHistory } from "../../Queries/storeHistory";
import ScoreHeadline from "./ScoreHeadline";
import ScoreTrendChart from "./ScoreTrendChart";

/** Renders nothing until the store has two counted audits. */
const StoreScoreTrendCard = ({ storeId }) => {
    const { data: history } = useStoreHistory(storeId);
    const scores = (history?.audits ?? [])
        .filter(isCountedAudit)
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
