import { useNavigation } from "@react-navigation/native";
import MetricTile from "../../../Components/MetricTile";
import { useActiveUserCount } from "../../../Queries/manageCounts";

const UserTiles = () => {
    const navigation = useNavigation();
    return (
        <MetricTile
            icon="account-group-outline"
            tone="warning"
            label="Users"
            value={useActiveUserCount()}
            onPress={() => navigation.navigate("UserList")}
        />
    );
};

export default UserTiles;
