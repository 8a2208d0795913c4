import { StyleSheet, View } from "react-native";
import { palette, radii } from "../../Config/theme";

/** Only draws the state. A native `Switch` would be a second control inside its pressable row. */
const SwitchIndicator = ({ isChecked }) => (
    <View style={[styles.track, isChecked && styles.checkedTrack]}>
        <View style={styles.thumb} />
    </View>
);

const styles = StyleSheet.create({
    track: {
        width: 44,
        padding: 3,
        borderRadius: radii.round,
        backgroundColor: palette.placeholderText,
    },
    checkedTrack: { alignItems: "flex-end", backgroundColor: palette.primary },
    thumb: {
        width: 20,
        height: 20,
        borderRadius: radii.round,
        backgroundColor: palette.surface,
    },
});

export default SwitchIndicator;
