import { StyleSheet, View } from "react-native";

import Badge from "../../../Components/Badge";
import SearchField from "../../../Components/forms/SearchField";
import RecordList from "../../../Components/RecordList";
import EmptyState from "../../../Components/states/EmptyState";
import NoResultsState from "../../../Components/states/NoResultsState";
import QueryView from "../../../Components/states/QueryView";
import { MAX_NAME_LENGTH } from "../../../Config/limits";
import { space } from "../../../Config/theme";
import { formatScore, getScoreTone } from "../../../Domain/scoreDisplay";
import { useAuditHistory } from "../../../Queries/auditHistory";
import AuditCard from "../../audits/AuditCard";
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

/** The server's audits, with search and filters. `filterState` comes from `useAuditFilters`. */
const AuditHistoryList = ({ filterState }) => {
    const {
        filters,
        setFilters,
        searchText,
        setSearchText,
        queryFilters,
        isChanged,
        resetFilters,
    } = filterState;
    const query = useAuditHistory(queryFilters);

    return (
        <>
            <View style={styles.search}>
                <SearchField
                    label="Search by store or auditor"
                    maxLength={MAX_NAME_LENGTH}
                    value={searchText}
                    onChange={setSearchText}
                />
            </View>
            <AuditFilterBar filters={filters} onChange={setFilters} />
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
                                />
                            )
                        }
                    />
                )}
            </QueryView>
        </>
    );
};

const styles = StyleSheet.create({
    search: { paddingHorizontal: space.lg, paddingTop: space.md },
});

export default AuditHistoryList;
