import { useNavigation } from "@react-navigation/native";
import MetricTile from "../../Components/MetricTile";
import { countUnfinishedWeekVisits } from "../../Domain/visits/planDates";
import { useOwnVisits } from "../../Queries/visits";
import { useCurrentTime } from "../common/useCurrentTime";

const VisitTiles = () => {
    const navigation = useNavigation();
    const { data: visits } = useOwnVisits();
    const now = useCurrentTime();
    return (
        <MetricTile
            icon="map-marker-path"
            value={visits && countUnfinishedWeekVisits(visits, now)}
            label="Visits in 7 days"
            onPress={() => navigation.navigate("Plan", { date: undefined })}
        />
    );
};

export default VisitTiles;
