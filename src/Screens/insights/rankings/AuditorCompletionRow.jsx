import { calculateCompletionPct } from "../../../Domain/insights/figures";
import { formatCount, formatNumber } from "../../../Domain/text";
import { useDrillDown } from "../useDrillDown";
import BarRow from "./BarRow";

const AuditorCompletionRow = ({ item: auditor, scope }) => {
    const { linkToVisits } = useDrillDown(scope);
    const completionPct = calculateCompletionPct(auditor);

    return (
        <BarRow
            title={auditor.name}
            subtitle={`${formatNumber(auditor.doneCount)} of ${formatCount(auditor.dueCount, "visit")} done`}
            pct={completionPct}
            pctLabel={`${completionPct}%`}
            onPress={linkToVisits(auditor.name, { assigneeId: auditor.id })}
        />
    );
};

export default AuditorCompletionRow;
