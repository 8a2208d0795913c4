import { useNavigation } from "@react-navigation/native";

/** Returns `openVisit(visit)`, which opens Store detail for that visit. */
export const useOpenVisit = () => {
    const navigation = useNavigation();
    return visit =>
        navigation.navigate("StoreDetail", {
            storeId: visit.storeId,
            visitId: visit.id,
        });
};
