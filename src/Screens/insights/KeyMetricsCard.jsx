import { Text } from "react-native";
import Card from "../../Components/Card";
import MetricTile from "../../Components/MetricTile";
import Row from "../../Components/Row";
import EmptyState from "../../Components/states/EmptyState";
import { textStyles } from "../../Config/theme";
import { calculateCompletionPct } from "../../Domain/insights/figures";
import { getScoreTone } from "../../Domain/scoreDisplay";
import { formatCount, formatNumber, joinDetails } from "../../Domain/text";
import AverageScore from "./AverageScore";
import { useDrillDown } from "./useDrillDown";

const KeyMetricsCard = ({ insights, scope, onEditFilters }) => {
    const { scores, trend, visits, ticketBacklog } = insights;
    const { linkToAudits, linkToTickets, linkToVisits } = useDrillDown(scope);
    const completionPct = calculateCompletionPct(visits);
    const excludedCount =
        scores.rejectedCount + scores.archivedCount + scores.notApplicableCount;

    return (
        <Card>
            {scores.countedCount > 0 && trend.length > 0 ? (
                <AverageScore
                    averagePct={scores.averagePct}
                    trend={trend}
                    scope={scope}
                />
            ) : (
                <EmptyState
                    icon="chart-line"
                    title="No scores in this period"
                    message="Try a longer period, or all regions and questionnaires."
                    action={{ label: "Change filters", onPress: onEditFilters }}
                />
            )}
            <Row>
                <MetricTile
                    label="Visits done"
                    value={completionPct === null ? "–" : `${completionPct}%`}
                    tone={
                        completionPct === null
                            ? "neutral"
                            : getScoreTone(completionPct)
                    }
                    onPress={linkToVisits("Visits")}
                />
                <MetricTile
                    label="Major fails"
                    value={scores.majorFails}
                    tone={scores.majorFails > 0 ? "error" : "neutral"}
                    onPress={linkToAudits("Audits with major fails", {
                        hasMajorFails: true,
                    })}
                />
                <MetricTile
                    label="Overdue tickets"
                    value={ticketBacklog.overdueCount}
                    tone={
                        ticketBacklog.overdueCount > 0 ? "warning" : "neutral"
                    }
                    onPress={linkToTickets("Overdue tickets", {
                        overdue: true,
                    })}
                />
            </Row>
            {excludedCount > 0 && (
                <Text style={textStyles.caption}>
                    {joinDetails(
                        `${formatCount(scores.countedCount, "audit")} counted`,
                        `${formatNumber(excludedCount)} left out`,
                    )}
                </Text>
            )}
        </Card>
    );
};

export default KeyMetricsCard;
