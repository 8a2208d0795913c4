import Badge from "../../Components/Badge";
import { formatScore, getScoreTone } from "../../Domain/scoreDisplay";

const ScoreBadge = ({ scorePct }) => (
    <Badge label={formatScore(scorePct)} tone={getScoreTone(scorePct)} />
);

export default ScoreBadge;
