import ProgressRing from "../../Components/ProgressRing";
import { formatScore, getScoreTone } from "../../Domain/scoreDisplay";

const ScoreRing = ({ audit, size = 60, fontSize = 12 }) => (
    <ProgressRing
        fraction={audit.scorePct / 100}
        label={formatScore(audit.scorePct)}
        tone={
            audit.hasApplicableAnswers
                ? getScoreTone(audit.scorePct)
                : "neutral"
        }
        size={size}
        fontSize={fontSize}
    />
);

export default ScoreRing;
