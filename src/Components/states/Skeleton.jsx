import { StyleSheet, View } from "react-native";
import { palette, radii, space } from "../../Config/theme";
import Card from "../Card";

/** A placeholder for `rowCount` cards while they load, or for rows with `isInsideCard`. */
const Skeleton = ({ rowCount = 4, isInsideCard = false }) => {
    const RowContainer = isInsideCard ? View : Card;
    return (
        <View
            accessible
            role="progressbar"
            aria-label="Loading"
            style={styles.container}
        >
            {Array.from({ length: rowCount }, (_, index) => (
                <RowContainer key={index} style={styles.row}>
                    <View style={styles.tile} />
                    <View style={styles.lines}>
                        <View style={styles.line} />
                        <View style={[styles.line, styles.shortLine]} />
                    </View>
                </RowContainer>
            ))}
        </View>
    );
};

const styles = StyleSheet.create({
    container: { gap: space.md },
    row: { flexDirection: "row", alignItems: "center", gap: space.md },
    tile: {
        width: 40,
        height: 40,
        borderRadius: radii.button,
        backgroundColor: palette.divider,
    },
    lines: { flex: 1, gap: space.sm },
    line: {
        width: "70%",
        height: 12,
        borderRadius: radii.round,
        backgroundColor: palette.divider,
    },
    shortLine: { width: "45%" },
});

export default Skeleton;
