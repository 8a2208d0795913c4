import EmptyState from "../../Components/states/EmptyState";
import { hasActivity } from "../../Domain/insights/figures";
import CountedAuditsCard from "./CountedAuditsCard";
import KeyMetricsCard from "./KeyMetricsCard";
import RankingCard from "./rankings/RankingCard";
import { RANKINGS } from "./rankings/rankings";
import ResolutionTimeCard from "./ResolutionTimeCard";
import TicketBacklogCard from "./TicketBacklogCard";
import { usePlanVisitsAction } from "./usePlanVisitsAction";

const InsightsDashboard = ({ insights, scope, onEditFilters }) => {
    const planVisitsAction = usePlanVisitsAction();

    if (!hasActivity(insights)) {
        return (
            <EmptyState
                icon="chart-line"
                title="No insights yet"
                message="Scores and trends appear here after your team's first audit."
                action={planVisitsAction}
            />
        );
    }

    return (
        <>
            <KeyMetricsCard
                insights={insights}
                scope={scope}
                onEditFilters={onEditFilters}
            />
            {Object.keys(RANKINGS)
                .filter(
                    name =>
                        insights.scores.countedCount > 0 ||
                        !RANKINGS[name].needsScores,
                )
                .map(name => (
                    <RankingCard
                        key={name}
                        name={name}
                        page={insights.rankings[name]}
                        scope={scope}
                    />
                ))}
            <TicketBacklogCard backlog={insights.ticketBacklog} scope={scope} />
            <ResolutionTimeCard
                resolutionTimes={insights.resolutionTimes}
                scope={scope}
            />
            <CountedAuditsCard scores={insights.scores} scope={scope} />
        </>
    );
};

export default InsightsDashboard;
