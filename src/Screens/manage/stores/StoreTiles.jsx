import { useNavigation } from "@react-navigation/native";
import MetricTile from "../../../Components/MetricTile";
import { useActiveStoreCount } from "../../../Queries/manageCounts";

const StoreTiles = () => {
    const navigation = useNavigation();
    const storeCount = useActiveStoreCount();
    return (
        <MetricTile
            icon="storefront-outline"
            label="Stores"
            value={storeCount}
            onPress={() => navigation.navigate("StoreList")}
        />
    );
};

export default StoreTiles;
