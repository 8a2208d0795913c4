import { StyleSheet, Text, View } from "react-native";
import IconTile from "../../Components/IconTile";
import { radii, textStyles, tones } from "../../Config/theme";
import { VISIT_STATUS_BADGES } from "../../Domain/visits/visitStatus";

const MARKER_SIZE = 32;

const StopMarker = ({ stopNumber, status }) => {
    const { tone } = VISIT_STATUS_BADGES[status];
    if (status === "audited") {
        return <IconTile icon="check" tone={tone} size={MARKER_SIZE} isRound />;
    }
    return (
        <View style={[styles.marker, { backgroundColor: tones[tone].tint }]}>
            <Text
                maxFontSizeMultiplier={1.3}
                style={[textStyles.button, { color: tones[tone].color }]}
            >
                {stopNumber}
            </Text>
        </View>
    );
};

const styles = StyleSheet.create({
    marker: {
        minWidth: MARKER_SIZE,
        minHeight: MARKER_SIZE,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: radii.round,
    },
});

export default StopMarker;
