import { StyleSheet, View } from "react-native";
import { space } from "../Config/theme";

/** Lays out badges, captions or buttons in a line that wraps. */
const Row = ({ justifyContent, style, children }) => (
    <View style={[styles.row, { justifyContent }, style]}>{children}</View>
);

const styles = StyleSheet.create({
    row: {
        flexDirection: "row",
        flexWrap: "wrap",
        flexShrink: 1,
        alignItems: "center",
        gap: space.sm,
    },
});

export default Row;
