import { useState } from "react";
import ListRow from "../../Components/ListRow";
import BottomSheet from "../../Components/overlays/BottomSheet";
import RowGroup from "../../Components/RowGroup";
import Touchable from "../../Components/Touchable";
import { formatDateRange } from "../../Domain/insights/filters";
import { formatCount } from "../../Domain/text";
import ScoreBadge from "./ScoreBadge";
import ScoreHeadline from "./ScoreHeadline";
import ScoreTrendChart from "./ScoreTrendChart";
import { useDrillDown } from "./useDrillDown";

/** The chart opens a list of its points, since they are too close together to be touch targets. */
const AverageScore = ({ averagePct, trend, scope }) => {
    const [isListOpen, setIsListOpen] = useState(false);
    const { linkToAudits } = useDrillDown(scope);
    const scores = trend.map(point => ({
        date: point.dateFrom,
        pct: point.averagePct,
    }));

    return (
        <>
            <Touchable onPress={linkToAudits("Counted audits")}>
                <ScoreHeadline
                    label="Average score"
                    scorePct={averagePct}
                    scores={scores}
                />
            </Touchable>
            <Touchable
                aria-label="Score trend"
                onPress={() => setIsListOpen(true)}
            >
                <ScoreTrendChart scores={scores} />
            </Touchable>
            {isListOpen && (
                <BottomSheet
                    title="Score trend"
                    onClose={() => setIsListOpen(false)}
                >
                    <RowGroup>
                        {trend
                            .toReversed()
                            .map(({ dateFrom, dateTo, ...point }) => (
                                <ListRow
                                    key={dateFrom}
                                    title={formatDateRange({
                                        dateFrom,
                                        dateTo,
                                    })}
                                    subtitle={formatCount(
                                        point.auditCount,
                                        "audit",
                                    )}
                                    trailing={
                                        <ScoreBadge
                                            scorePct={point.averagePct}
                                        />
                                    }
                                    onPress={linkToAudits("Counted audits", {
                                        dateFrom,
                                        dateTo,
                                    })}
                                />
                            ))}
                    </RowGroup>
                </BottomSheet>
            )}
        </>
    );
};

export default AverageScore;
