import { ScrollView, StyleSheet } from "react-native";
import { space } from "../Config/theme";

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
    bar: { flexGrow: 0, flexShrink: 0 },
    content: {
        gap: space.sm,
        paddingHorizontal: space.lg,
        paddingTop: space.sm,
    },
});

export default FilterBar;
