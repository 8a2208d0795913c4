import { useNavigation } from "@react-navigation/native";
import Button from "../../../Components/Button";
import Card from "../../../Components/Card";
import Divider from "../../../Components/Divider";
import ListRow from "../../../Components/ListRow";
import { getCalendarDate } from "../../../Domain/dates";
import { summariseProgress } from "../../../Domain/plans/planProgress";
import { formatCount, formatNumber, joinDetails } from "../../../Domain/text";
import { useSetUpProgress, useTeamVisits } from "../../../Queries/plans";
import { useCurrentTime } from "../../common/useCurrentTime";
import ProgressSummary from "../../manage/plans/ProgressSummary";
import OverviewRow from "./OverviewRow";

/** Today's progress of every auditor. `SetUpCard` replaces it until the first plan. */
const TeamVisitsCard = () => {
    const navigation = useNavigation();
    const now = useCurrentTime();
    const today = getCalendarDate(now);
    const { data: visits } = useTeamVisits(today);
    const { data: setUpProgress } = useSetUpProgress();
    if (!visits || !setUpProgress?.hasPlans) {
        return null;
    }

    const progress = summariseProgress(visits, now);
    const openPlans = () => navigation.navigate("PlanDay");
    return (
        <Card>
            <ProgressSummary
                title="Team today"
                progress={progress}
                action={{ label: "View plans", onPress: openPlans }}
            />
            {visits.length > 0 ? (
                <>
                    <Divider />
                    <ListRow
                        icon="account-group-outline"
                        title={`${formatCount(progress.assigneeCount, "auditor")} with visits`}
                        subtitle={joinDetails(
                            `${formatNumber(progress.checkedInCount)} checked in`,
                            `${formatNumber(progress.plannedCount)} to go`,
                        )}
                        onPress={openPlans}
                    />
                </>
            ) : (
                <Button
                    icon="calendar-edit-outline"
                    label="Plan visits"
                    onPress={() =>
                        navigation.navigate("PlanForm", { date: today })
                    }
                />
            )}
            {progress.failedCheckInCount > 0 && (
                <>
                    <Divider />
                    <OverviewRow
                        icon="map-marker-alert-outline"
                        tone="warning"
                        title="Couldn't check in"
                        subtitle="The store's pin may be wrong"
                        count={progress.failedCheckInCount}
                        onPress={() =>
                            navigation.navigate("FailedCheckInVisits")
                        }
                    />
                </>
            )}
        </Card>
    );
};

export default TeamVisitsCard;
