import Badge from "../../../Components/Badge";
import RecordList from "../../../Components/RecordList";
import EmptyState from "../../../Components/states/EmptyState";
import NoResultsState from "../../../Components/states/NoResultsState";
import QueryView from "../../../Components/states/QueryView";
import { formatScore, getScoreTone } from "../../../Domain/scoreDisplay";
import { useAuditHistory } from "../../../Queries/auditHistory";
import AuditCard from "../../audits/AuditCard";
import { usePlanVisitsAction } from "../usePlanVisitsAction";
import AuditFilterBar from "./AuditFilterBar";

const CategoryScoreBadge = ({ audit, categoryId }) => {
    const score = audit.categoryScores.find(
        candidate => candidate.categoryId === categoryId,
    );
    return (
        score && (
            <Badge
                label={`Category ${formatScore(score.pct)}`}
                tone={getScoreTone(score.pct)}
            />
        )
    );
};

/** The server's audits, below their filters. `filterState` comes from `useAuditFilters`. */
const AuditHistoryList = ({ filterState, scopeSelector }) => {
    const {
        initialFilters,
        filters,
        setFilters,
        queryFilters,
        isChanged,
        resetFilters,
    } = filterState;
    const query = useAuditHistory(queryFilters);
    const planVisitsAction = usePlanVisitsAction();

    return (
        <>
            <AuditFilterBar
                scopeSelector={scopeSelector}
                filters={filters}
                initialFilters={initialFilters}
                onChange={setFilters}
            />
            <QueryView query={query}>
                {audits => (
                    <RecordList
                        items={audits}
                        renderItem={audit => (
                            <AuditCard audit={audit}>
                                <CategoryScoreBadge
                                    audit={audit}
                                    categoryId={filters.categoryId}
                                />
                            </AuditCard>
                        )}
                        pagedQuery={query}
                        onRefresh={query.refetch}
                        emptyState={
                            isChanged ? (
                                <NoResultsState onClear={resetFilters} />
                            ) : (
                                <EmptyState
                                    icon="clipboard-check-outline"
                                    title="No audits"
                                    message="Audits appear here once they are submitted and synced."
                                    action={planVisitsAction}
                                />
                            )
                        }
                    />
                )}
            </QueryView>
        </>
    );
};

export default AuditHistoryList;
