import { useNavigation } from "@react-navigation/native";
import { Text } from "react-native";
import Button from "../../Components/Button";
import Card from "../../Components/Card";
import ListRow from "../../Components/ListRow";
import ProgressHeading from "../../Components/ProgressHeading";
import RowGroup from "../../Components/RowGroup";
import ErrorState from "../../Components/states/ErrorState";
import Skeleton from "../../Components/states/Skeleton";
import { textStyles } from "../../Config/theme";
import { sortBy } from "../../Domain/arrays";
import { formatRelativeDate } from "../../Domain/dates";
import { formatCount, joinDetails } from "../../Domain/text";
import { formatStoreDistance } from "../../Domain/visits/distanceDisplay";
import { findNextVisit } from "../../Domain/visits/visitDetails";
import { isVisitToday, isVisitUpcoming } from "../../Domain/visits/visitStatus";
import { useOwnVisits } from "../../Queries/visits";
import { useCurrentTime } from "../common/useCurrentTime";
import { useCurrentPosition } from "./useCurrentPosition";
import { useOpenVisit } from "./useOpenVisit";
import { useVisitAction } from "./useVisitAction";

const DayProgress = ({ visits, onViewPlan }) => {
    const auditedCount = visits.filter(
        visit => visit.status === "audited",
    ).length;
    const remainingCount = visits.length - auditedCount;
    return (
        <ProgressHeading
            fraction={auditedCount / visits.length}
            ringLabel={`${auditedCount}/${visits.length}`}
            title="Today's visits"
            subtitle={
                remainingCount > 0
                    ? `${formatCount(remainingCount, "store")} to go`
                    : "All done for today"
            }
            action={{ label: "View plan", onPress: onViewPlan }}
        />
    );
};

const NextStop = ({ visit, now }) => {
    const position = useCurrentPosition();
    const openVisit = useOpenVisit();
    const { step, button, hint } = useVisitAction(visit, now);
    const distance = formatStoreDistance(position, visit.store);
    return (
        <>
            <ListRow
                icon="storefront-outline"
                title={visit.store.name}
                subtitle={
                    step === "checkIn"
                        ? joinDetails(
                              "Next stop",
                              distance && `${distance} away`,
                          )
                        : joinDetails("Checked in", visit.templateName)
                }
                onPress={() => openVisit(visit)}
            />
            <Button {...button} />
            {Boolean(hint) && <Text style={textStyles.caption}>{hint}</Text>}
        </>
    );
};

const DayVisits = ({ visits, now }) => {
    const navigation = useNavigation();
    const nextVisit = findNextVisit(visits, now);
    return (
        <RowGroup>
            <DayProgress
                visits={visits}
                onViewPlan={() =>
                    navigation.navigate("Plan", { date: undefined })
                }
            />
            {nextVisit && <NextStop visit={nextVisit} now={now} />}
        </RowGroup>
    );
};

const EmptyDay = ({ visits, now }) => {
    const navigation = useNavigation();
    const [nextVisit] = sortBy(
        visits.filter(visit => isVisitUpcoming(visit, now)),
        visit => visit.date,
    );
    return (
        <ListRow
            icon="calendar-blank-outline"
            title="No visits planned today"
            subtitle={
                nextVisit
                    ? `Next visits: ${formatRelativeDate(nextVisit.date, now)}`
                    : "Visits appear here when your manager plans them."
            }
            onPress={() =>
                navigation.navigate("Plan", { date: nextVisit?.date })
            }
        />
    );
};

const TodayVisitsCard = () => {
    const { data: visits, error, refetch } = useOwnVisits();
    const now = useCurrentTime();

    if (!visits) {
        return (
            <Card>
                {error ? (
                    <ErrorState error={error} onRetry={refetch} />
                ) : (
                    <Skeleton rowCount={2} isInsideCard />
                )}
            </Card>
        );
    }
    const todayVisits = visits.filter(visit => isVisitToday(visit, now));
    return (
        <Card>
            {todayVisits.length > 0 ? (
                <DayVisits visits={todayVisits} now={now} />
            ) : (
                <EmptyDay visits={visits} now={now} />
            )}
        </Card>
    );
};

export default TodayVisitsCard;
