import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import Notice from "../../../Components/Notice";
import { space } from "../../../Config/theme";
import { getErrorMessage } from "../../../Domain/errorMessages";
import { useCurrentUser } from "../../../Queries/session";
import { useOutboxEntries } from "../../../Queries/sync";
import { getCorrectionRoute } from "../../sync/correctionRoutes";

const SYNC_CENTER_ROUTE = { name: "SyncCenter" };

/** One notice for each refused outbox item, leading to its form. `entities` and `entityId` filter them. */
const RefusedEditList = ({ entities, entityId }) => {
    const navigation = useNavigation();
    const user = useCurrentUser();
    const { data: entries = [] } = useOutboxEntries();
    const refusedEntries = entries.filter(
        ({ item }) =>
            item.state === "failed" &&
            (!entities || entities.includes(item.entity)) &&
            (!entityId || entityId === item.entityId),
    );
    if (refusedEntries.length === 0) {
        return null;
    }

    const openCorrection = item => {
        const { name, params } =
            (!item.draftId && getCorrectionRoute(item, user)) ||
            SYNC_CENTER_ROUTE;
        navigation.navigate(name, params);
    };

    return (
        <View style={styles.list}>
            {refusedEntries.map(({ item, description }) => (
                <Notice
                    key={item.id}
                    tone="error"
                    title={`Not saved: ${description.title}`}
                    message={getErrorMessage(item.lastError)}
                    action={{
                        label: "Review",
                        onPress: () => openCorrection(item),
                    }}
                />
            ))}
        </View>
    );
};

const styles = StyleSheet.create({ list: { gap: space.sm } });

export default RefusedEditList;
