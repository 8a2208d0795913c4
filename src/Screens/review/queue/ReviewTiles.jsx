import { useNavigation } from "@react-navigation/native";
import MetricTile from "../../../Components/MetricTile";
import { useReviewQueueCount } from "../../../Queries/reviews";

const ReviewTiles = () => {
    const navigation = useNavigation();
    const { data: auditCount } = useReviewQueueCount();
    return (
        <MetricTile
            icon="clipboard-search-outline"
            tone="indigo"
            label="To review"
            value={auditCount}
            onPress={() => navigation.navigate("Review")}
        />
    );
};

export default ReviewTiles;
