import { useNavigation } from "@react-navigation/native";
import MetricTile from "../../../Components/MetricTile";
import { formatNumber } from "../../../Domain/text";
import { useActiveStoreCount } from "../../../Queries/manageCounts";

const StoreTiles = () => {
    const navigation = useNavigation();
    const storeCount = useActiveStoreCount();
    return (
        <MetricTile
            icon="storefront-outline"
            label="Stores"
            value={storeCount && formatNumber(storeCount)}
            onPress={() => navigation.navigate("StoreList")}
        />
    );
};

export default StoreTiles;
