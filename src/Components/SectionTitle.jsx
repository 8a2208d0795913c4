import { StyleSheet, Text } from "react-native";
import { palette, space, textStyles } from "../Config/theme";

/** The title of a group of cards. */
const SectionTitle = ({ children }) => (
    <Text role="heading" aria-level={2} style={styles.title}>
        {children}
    </Text>
);

const styles = StyleSheet.create({
    title: {
        ...textStyles.button,
        color: palette.secondaryText,
        paddingTop: space.xs,
        paddingHorizontal: space.xs,
    },
});

export default SectionTitle;
