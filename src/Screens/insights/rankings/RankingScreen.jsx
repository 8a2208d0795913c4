import Card from "../../../Components/Card";
import RecordList from "../../../Components/RecordList";
import Screen from "../../../Components/Screen";
import EmptyState from "../../../Components/states/EmptyState";
import QueryView from "../../../Components/states/QueryView";
import { useInsightList } from "../../../Queries/insights";
import { useScopeLabel } from "../filters/useScopeLabel";
import { RANKINGS } from "./rankings";

const RankingScreen = ({ route }) => {
    const { name, scope } = route.params;
    const { title, emptyMessage, ItemRow } = RANKINGS[name];
    const scopeLabel = useScopeLabel(scope);
    const query = useInsightList(name, scope);

    return (
        <Screen title={title} subtitle={scopeLabel}>
            <QueryView query={query}>
                {items => (
                    <RecordList
                        items={items}
                        renderItem={item => (
                            <Card>
                                <ItemRow item={item} scope={scope} />
                            </Card>
                        )}
                        pagedQuery={query}
                        onRefresh={query.refetch}
                        emptyState={
                            <EmptyState
                                icon="chart-line"
                                title="Nothing to show"
                                message={emptyMessage}
                            />
                        }
                    />
                )}
            </QueryView>
        </Screen>
    );
};

export default RankingScreen;
