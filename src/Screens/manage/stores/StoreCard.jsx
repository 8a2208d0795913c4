import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Card from "../../../Components/Card";
import IconButton from "../../../Components/IconButton";
import ListRow from "../../../Components/ListRow";
import { palette, space } from "../../../Config/theme";
import { joinDetails } from "../../../Domain/text";

const StoreCard = ({ store }) => {
    const navigation = useNavigation();
    const details = joinDetails(
        !store.active && "Inactive",
        store.code,
        store.region,
    );
    return (
        <Card style={styles.card}>
            <View style={styles.summary}>
                <ListRow
                    icon={
                        store.active
                            ? "storefront-outline"
                            : "store-off-outline"
                    }
                    tone={store.active ? "info" : "neutral"}
                    title={store.name}
                    subtitle={`${details}\n${store.addressText}`.trim()}
                    trailing={null}
                    onPress={() =>
                        navigation.navigate("StoreDetail", {
                            storeId: store.id,
                        })
                    }
                />
            </View>
            <IconButton
                icon="pencil-outline"
                label={`Edit ${store.name}`}
                color={palette.link}
                onPress={() =>
                    navigation.navigate("StoreForm", { storeId: store.id })
                }
            />
        </Card>
    );
};

const styles = StyleSheet.create({
    card: {
        flexDirection: "row",
        alignItems: "center",
        gap: 0,
        paddingRight: space.xs,
    },
    summary: { flex: 1 },
});

export default memo(StoreCard);
