import { useNavigation } from "@react-navigation/native";
import MetricTile from "../../../Components/MetricTile";
import { formatNumber } from "../../../Domain/text";
import { useReviewQueue } from "../../../Queries/reviews";

const ReviewTiles = () => {
    const navigation = useNavigation();
    const { data: entries } = useReviewQueue();
    return (
        <MetricTile
            icon="clipboard-search-outline"
            tone="indigo"
            label="To review"
            value={entries && formatNumber(entries.length)}
            onPress={() => navigation.navigate("Review")}
        />
    );
};

export default ReviewTiles;
