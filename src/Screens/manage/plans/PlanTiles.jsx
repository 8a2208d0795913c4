import { useNavigation } from "@react-navigation/native";
import MetricTile from "../../../Components/MetricTile";
import { getCalendarDate } from "../../../Domain/dates";
import { useUpcomingPlanCount } from "../../../Queries/manageCounts";
import { useCurrentTime } from "../../common/useCurrentTime";

const PlanTiles = () => {
    const navigation = useNavigation();
    const planCount = useUpcomingPlanCount(getCalendarDate(useCurrentTime()));
    return (
        <MetricTile
            icon="calendar-edit-outline"
            tone="success"
            label="Beat plans"
            value={planCount}
            onPress={() => navigation.navigate("PlanDay")}
        />
    );
};

export default PlanTiles;
