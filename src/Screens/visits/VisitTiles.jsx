import { useNavigation } from "@react-navigation/native";
import MetricTile from "../../Components/MetricTile";
import { getPlanToday, listWeekDates } from "../../Domain/visits/planDates";
import { isVisitUnfinished } from "../../Domain/visits/visitDetails";
import { useOwnVisits } from "../../Queries/visits";
import { useCurrentTime } from "../common/useCurrentTime";

const countWeekVisits = (visits, now) => {
    const today = getPlanToday(visits, now);
    const weekDates = listWeekDates(today, today);
    return visits.filter(
        visit =>
            weekDates.includes(visit.date) && isVisitUnfinished(visit, now),
    ).length;
};

const VisitTiles = () => {
    const navigation = useNavigation();
    const { data: visits } = useOwnVisits();
    const now = useCurrentTime();
    return (
        <MetricTile
            icon="map-marker-path"
            value={visits && countWeekVisits(visits, now)}
            label="Visits in 7 days"
            onPress={() => navigation.navigate("Plan", { date: undefined })}
        />
    );
};

export default VisitTiles;
