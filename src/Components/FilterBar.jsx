import { ScrollView, StyleSheet } from "react-native";
import { palette, space } from "../Config/theme";

/** A horizontally scrolling row of chips, above a list. */
const FilterBar = ({ children }) => (
    <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.bar}
        contentContainerStyle={styles.content}
    >
        {children}
    </ScrollView>
);

const styles = StyleSheet.create({
    // Overlaps the list's top padding, since the chips' touch targets already separate the two.
    bar: {
        flexGrow: 0,
        flexShrink: 0,
        zIndex: 1,
        marginBottom: -space.sm,
        backgroundColor: palette.background,
    },
    content: {
        gap: space.sm,
        paddingHorizontal: space.lg,
        paddingTop: space.sm,
    },
});

export default FilterBar;
