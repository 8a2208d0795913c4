import Screen from "../../Components/Screen";
import EmptyState from "../../Components/states/EmptyState";
import NotFoundState from "../../Components/states/NotFoundState";
import QueryView from "../../Components/states/QueryView";
import { formatLongDate } from "../../Domain/dates";
import { isVisitToday } from "../../Domain/visits/visitStatus";
import { useOwnVisits } from "../../Queries/visits";
import { useCurrentTime } from "../common/useCurrentTime";
import CheckInAttempt from "./CheckInAttempt";
import CheckInLayout from "./CheckInLayout";
import CheckInResult from "./CheckInResult";
import { useVisitAction } from "./useVisitAction";

const PassedCheckIn = ({ visit, now }) => {
    const { button, hint } = useVisitAction(visit, now, { replace: true });
    return (
        <CheckInLayout visit={visit} primary={button} hint={hint}>
            <CheckInResult store={visit.store} checkIn={visit.checkIn} />
        </CheckInLayout>
    );
};

const CheckInScreen = ({ route }) => {
    const visitsQuery = useOwnVisits();
    const now = useCurrentTime();
    const visit = visitsQuery.data?.find(
        ({ id }) => id === route.params.visitId,
    );

    if (!visit) {
        return (
            <Screen title="Check in">
                <QueryView query={visitsQuery}>
                    {() => <NotFoundState />}
                </QueryView>
            </Screen>
        );
    }
    if (!isVisitToday(visit, now)) {
        return (
            <CheckInLayout visit={visit}>
                <EmptyState
                    icon="calendar-clock-outline"
                    tone="warning"
                    title="This visit isn't today"
                    message={`It's on the plan for ${formatLongDate(visit.date)}, and you can only check in on that day. Your manager can plan another visit.`}
                />
            </CheckInLayout>
        );
    }
    return visit.checkIn?.passed ? (
        <PassedCheckIn visit={visit} now={now} />
    ) : (
        <CheckInAttempt key={visit.id} visit={visit} />
    );
};

export default CheckInScreen;
