import { useState } from "react";
import ChipGroup from "../../../Components/ChipGroup";
import FilterBar from "../../../Components/FilterBar";
import RecordList from "../../../Components/RecordList";
import Screen from "../../../Components/Screen";
import EmptyState from "../../../Components/states/EmptyState";
import QueryView from "../../../Components/states/QueryView";
import { useInsightList } from "../../../Queries/insights";
import { useScopeLabel } from "../filters/useScopeLabel";
import DueVisitCard from "./DueVisitCard";

const OUTCOME_OPTIONS = [
    { value: "all", label: "All", emptyTitle: "No visits" },
    {
        value: "missed",
        label: "Missed",
        emptyTitle: "No missed visits",
        isDone: false,
    },
    {
        value: "audited",
        label: "Audited",
        emptyTitle: "No audited visits",
        isDone: true,
    },
];

const DueVisitListScreen = ({ route }) => {
    const { title, filters } = route.params;
    const [outcome, setOutcome] = useState("all");
    const { isDone, emptyTitle } = OUTCOME_OPTIONS.find(
        option => option.value === outcome,
    );
    const scopeLabel = useScopeLabel(filters);
    const query = useInsightList("visits", { ...filters, isDone });

    return (
        <Screen title={title} subtitle={scopeLabel}>
            <FilterBar>
                <ChipGroup
                    label="Outcome"
                    options={OUTCOME_OPTIONS}
                    value={outcome}
                    onChange={setOutcome}
                />
            </FilterBar>
            <QueryView query={query}>
                {visits => (
                    <RecordList
                        items={visits}
                        renderItem={visit => <DueVisitCard visit={visit} />}
                        pagedQuery={query}
                        onRefresh={query.refetch}
                        emptyState={
                            <EmptyState
                                icon="calendar-check-outline"
                                title={emptyTitle}
                                message="A visit counts once it is audited or its day has ended."
                            />
                        }
                    />
                )}
            </QueryView>
        </Screen>
    );
};

export default DueVisitListScreen;
