import { useNavigation } from "@react-navigation/native";
import MetricTile from "../../Components/MetricTile";
import { formatScore } from "../../Domain/scoreDisplay";
import { useDefaultScoreTotals } from "../../Queries/insights";

const InsightsTiles = () => {
    const navigation = useNavigation();
    const { data: scores } = useDefaultScoreTotals();

    return (
        <MetricTile
            icon="chart-line"
            label="Insights"
            value={
                scores?.countedCount > 0
                    ? formatScore(scores.averagePct)
                    : undefined
            }
            onPress={() => navigation.navigate("Insights")}
        />
    );
};

export default InsightsTiles;
