import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import IconButton from "../../Components/IconButton";
import Screen from "../../Components/Screen";
import ScreenScroll from "../../Components/ScreenScroll";
import QueryView from "../../Components/states/QueryView";
import {
    DEFAULT_FILTERS,
    omitEmptyFilters,
} from "../../Domain/insights/filters";
import { useInsights } from "../../Queries/insights";
import FirstSyncGate from "../common/FirstSyncGate";
import ExportButton from "./ExportButton";
import FilterSheet from "./filters/FilterSheet";
import { useScopeFilters } from "./filters/useScopeFilters";
import { useScopeLabel } from "./filters/useScopeLabel";
import InsightsDashboard from "./InsightsDashboard";
import ResultAgeNotice from "./ResultAgeNotice";

const InsightsTabScreen = () => {
    const [filters, setFilters] = useState(DEFAULT_FILTERS);
    const [isFilterOpen, setIsFilterOpen] = useState(false);
    const scopeFilters = useScopeFilters();
    const scopeLabel = useScopeLabel(filters);
    const query = useInsights(filters, { enabled: useIsFocused() });
    const scope =
        query.data &&
        omitEmptyFilters({ ...filters, period: null, ...query.data.period });
    const openFilters = () => setIsFilterOpen(true);

    return (
        <Screen
            title="Insights"
            subtitle={scopeLabel}
            actions={
                <>
                    <IconButton
                        icon="filter-variant"
                        label="Filters"
                        onPress={openFilters}
                    />
                    {scope && (
                        <ExportButton
                            auditFilters={scope}
                            ticketFilters={{
                                region: scope.region,
                                raisedFrom: scope.dateFrom,
                                raisedTo: scope.dateTo,
                            }}
                        />
                    )}
                </>
            }
        >
            <FirstSyncGate>
                <QueryView query={query}>
                    {insights => (
                        <ScreenScroll onRefresh={query.refetch}>
                            <ResultAgeNotice query={query} />
                            <InsightsDashboard
                                insights={insights}
                                scope={scope}
                                onEditFilters={openFilters}
                            />
                        </ScreenScroll>
                    )}
                </QueryView>
            </FirstSyncGate>
            {isFilterOpen && (
                <FilterSheet
                    title="Filters"
                    filters={filters}
                    selectFilters={scopeFilters}
                    onApply={setFilters}
                    onReset={() => setFilters(DEFAULT_FILTERS)}
                    onClose={() => setIsFilterOpen(false)}
                />
            )}
        </Screen>
    );
};

export default InsightsTabScreen;
