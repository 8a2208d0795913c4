import { StyleSheet, Text, View } from "react-native";
import Icon from "../../Components/Icon";
import { MINUTE_MS } from "../../Config/durations";
import {
    MAX_BAR_FONT_SCALE,
    palette,
    space,
    textStyles,
    tones,
} from "../../Config/theme";
import { useSyncStatus } from "../../Queries/sync";

const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;

const BannerLine = ({ icon, message, color, backgroundColor }) => (
    <View
        aria-live="polite"
        collapsable={false}
        style={[styles.banner, { backgroundColor }]}
    >
        <Icon name={icon} size={18} color={color} />
        <Text
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={[styles.message, { color }]}
        >
            {message}
        </Text>
    </View>
);

/** Appears below every screen's header while the phone is offline or its clock is wrong. */
const StatusBanner = () => {
    const isOffline = useSyncStatus(status => status.isOffline);
    const isClockWrong = useSyncStatus(
        status => Math.abs(status.clockSkewMs) > MAX_CLOCK_SKEW_MS,
    );
    return (
        <>
            {isOffline && (
                <BannerLine
                    icon="cloud-off-outline"
                    message="Offline. Your work is saved on this phone."
                    color={palette.inverseText}
                    backgroundColor={palette.inverseSurface}
                />
            )}
            {isClockWrong && (
                <BannerLine
                    icon="clock-alert-outline"
                    message="This phone's clock is wrong. Turn on automatic date and time in Settings."
                    color={tones.warning.color}
                    backgroundColor={tones.warning.tint}
                />
            )}
        </>
    );
};

const styles = StyleSheet.create({
    banner: {
        flexDirection: "row",
        alignItems: "center",
        gap: space.sm,
        paddingHorizontal: space.lg,
        paddingVertical: space.sm,
    },
    message: { ...textStyles.caption, flex: 1 },
});

export default StatusBanner;
