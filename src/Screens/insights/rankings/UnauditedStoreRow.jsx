import { useNavigation } from "@react-navigation/native";
import ListRow from "../../../Components/ListRow";
import { formatShortDate } from "../../../Domain/dates";
import { joinDetails } from "../../../Domain/text";

const UnauditedStoreRow = ({ item: store }) => {
    const navigation = useNavigation();

    return (
        <ListRow
            title={store.name}
            subtitle={joinDetails(
                store.code,
                store.lastAuditedAt
                    ? `Last audited ${formatShortDate(store.lastAuditedAt)}`
                    : "Not audited yet",
            )}
            onPress={() =>
                navigation.navigate("StoreDetail", { storeId: store.id })
            }
        />
    );
};

export default UnauditedStoreRow;
