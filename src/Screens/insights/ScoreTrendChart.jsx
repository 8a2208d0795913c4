import LineChart from "../../Components/LineChart";
import { formatShortDate, parseDate } from "../../Domain/dates";
import { calculateScoreTicks } from "../../Domain/insights/figures";

/** `scores` has at least one `{ date, pct }`, oldest first. */
const ScoreTrendChart = ({ scores }) => (
    <LineChart
        points={scores.map(({ date, pct }) => ({
            x: parseDate(date).getTime(),
            y: pct,
        }))}
        yTicks={calculateScoreTicks(scores.map(({ pct }) => pct))}
        formatTick={tick => `${tick}%`}
        xLabels={[
            ...new Set([
                formatShortDate(scores[0].date),
                formatShortDate(scores.at(-1).date),
            ]),
        ]}
    />
);

export default ScoreTrendChart;
