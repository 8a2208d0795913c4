import { StyleSheet, Text } from "react-native";
import IconButton from "../../Components/IconButton";
import Screen from "../../Components/Screen";
import ScreenScroll from "../../Components/ScreenScroll";
import { fontFamilies, palette } from "../../Config/theme";
import { formatLongDate } from "../../Domain/dates";
import { useCurrentUser } from "../../Queries/session";
import { useRequestSync } from "../../Queries/sync";
import FirstSyncGate from "../common/FirstSyncGate";
import { useCurrentTime } from "../common/useCurrentTime";
import NotificationBell from "../notifications/NotificationBell";
import SyncBadge from "../sync/SyncBadge";
import { getHomeSections } from "./homeSections";

const HomeTabScreen = ({ navigation }) => {
    const user = useCurrentUser();
    const now = useCurrentTime();
    const requestSync = useRequestSync();
    const [firstName] = user.name.split(" ");
    return (
        <Screen
            title={
                <>
                    Hello, <Text style={styles.name}>{firstName}</Text>
                </>
            }
            subtitle={formatLongDate(now)}
            actions={
                <>
                    <SyncBadge />
                    <NotificationBell />
                    <IconButton
                        icon="account-circle-outline"
                        label="Account"
                        onPress={() => navigation.navigate("Account")}
                    />
                </>
            }
        >
            <FirstSyncGate>
                <ScreenScroll onRefresh={requestSync}>
                    {getHomeSections(user).map(({ key, Section }) => (
                        <Section key={key} />
                    ))}
                </ScreenScroll>
            </FirstSyncGate>
        </Screen>
    );
};

const styles = StyleSheet.create({
    // Bold at 19 is large text, for which this colour has enough contrast on the header.
    name: {
        fontFamily: fontFamilies.bold,
        fontSize: 19,
        color: palette.accentLight,
    },
});

export default HomeTabScreen;
