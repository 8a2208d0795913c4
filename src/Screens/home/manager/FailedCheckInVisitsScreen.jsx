import Button from "../../../Components/Button";
import RecordList from "../../../Components/RecordList";
import Screen from "../../../Components/Screen";
import EmptyState from "../../../Components/states/EmptyState";
import QueryView from "../../../Components/states/QueryView";
import { getCalendarDate } from "../../../Domain/dates";
import { hasOnlyFailedCheckIns } from "../../../Domain/plans/planProgress";
import { useTeamVisits } from "../../../Queries/plans";
import { useHasModule } from "../../../Queries/session";
import { useRequestSync } from "../../../Queries/sync";
import { useCurrentTime } from "../../common/useCurrentTime";
import { getRecordName } from "../../manage/plans/planDisplay";
import TeamVisitCard from "../../manage/plans/TeamVisitCard";

const FailedCheckInVisitsScreen = ({ navigation }) => {
    const now = useCurrentTime();
    const visitsQuery = useTeamVisits(getCalendarDate(now));
    const canEditStores = useHasModule("stores");
    const requestSync = useRequestSync();
    const renderVisit = visit => (
        <TeamVisitCard
            visit={visit}
            now={now}
            subtitle={getRecordName(visit.assignee)}
        >
            {canEditStores && (
                <Button
                    variant="secondary"
                    icon="map-marker-radius-outline"
                    label="Check the store's pin"
                    onPress={() =>
                        navigation.navigate("StoreForm", {
                            storeId: visit.storeId,
                        })
                    }
                />
            )}
        </TeamVisitCard>
    );
    return (
        <Screen
            title="Couldn't check in"
            subtitle="Today's visits with only failed check-ins"
        >
            <QueryView query={visitsQuery}>
                {visits => (
                    <RecordList
                        items={visits.filter(hasOnlyFailedCheckIns)}
                        renderItem={renderVisit}
                        onRefresh={requestSync}
                        emptyState={
                            <EmptyState
                                icon="map-marker-check-outline"
                                tone="success"
                                title="No one is held up"
                                message="Everyone who tried to check in today has succeeded."
                            />
                        }
                    />
                )}
            </QueryView>
        </Screen>
    );
};

export default FailedCheckInVisitsScreen;
