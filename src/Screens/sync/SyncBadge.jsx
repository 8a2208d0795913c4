import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import Badge from "../../Components/Badge";
import IconButton from "../../Components/IconButton";
import Touchable from "../../Components/Touchable";
import { useIsLargeText } from "../../Components/useIsLargeText";
import { MIN_TOUCH_SIZE } from "../../Config/theme";
import { useUnsyncedCounts } from "../../Queries/sync";

const SyncBadge = () => {
    const navigation = useNavigation();
    const { data: counts } = useUnsyncedCounts();
    const isLargeText = useIsLargeText();
    const openSyncCenter = () => navigation.navigate("SyncCenter");
    if (!counts) {
        return null;
    }
    if (counts.itemCount === 0) {
        return (
            <IconButton
                icon="cloud-check-outline"
                label="Sync center: everything is sent"
                onPress={openSyncCenter}
            />
        );
    }
    const badge =
        counts.failedCount > 0
            ? {
                  label: `${counts.failedCount} failed`,
                  icon: "cloud-alert-outline",
                  tone: "error",
              }
            : {
                  label: `${counts.itemCount} to sync`,
                  icon: "cloud-upload-outline",
                  tone: "info",
              };
    const label = `Sync center: ${badge.label}`;

    return isLargeText ? (
        <IconButton
            icon={badge.icon}
            label={label}
            hasDot
            onPress={openSyncCenter}
        />
    ) : (
        <Touchable
            aria-label={label}
            onPress={openSyncCenter}
            style={styles.button}
        >
            <Badge {...badge} />
        </Touchable>
    );
};

const styles = StyleSheet.create({
    button: {
        minHeight: MIN_TOUCH_SIZE,
        maxWidth: "36%",
        justifyContent: "center",
    },
});

export default SyncBadge;
