import { StyleSheet, View } from "react-native";
import { elevations, palette, space } from "../Config/theme";

/** A white bar that stays between the header and a scrolling list. */
const PinnedBar = ({ label, children }) => (
    <View role="group" aria-label={label} style={styles.bar}>
        {children}
    </View>
);

const styles = StyleSheet.create({
    bar: {
        ...elevations.card,
        zIndex: 1,
        gap: 7,
        paddingHorizontal: space.lg,
        paddingVertical: 11,
        backgroundColor: palette.surface,
    },
});

export default PinnedBar;
