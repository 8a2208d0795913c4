import { StyleSheet, Text, View } from "react-native";
import { space, textStyles } from "../../Config/theme";
import Button from "../Button";
import IconTile from "../IconTile";

/** Fills a screen or a card. `action` is the `Button` props of the next step. */
const EmptyState = ({ icon, tone, title, message, action }) => (
    <View style={styles.container}>
        <IconTile icon={icon} tone={tone} size={72} isRound />
        <Text role="heading" aria-level={2} style={styles.title}>
            {title}
        </Text>
        {Boolean(message) && <Text style={styles.message}>{message}</Text>}
        {action && (
            <Button variant="secondary" {...action} style={styles.action} />
        )}
    </View>
);

const styles = StyleSheet.create({
    container: {
        flexGrow: 1,
        alignItems: "center",
        justifyContent: "center",
        gap: space.xs,
        padding: space.lg,
    },
    title: { ...textStyles.heading, marginTop: space.md, textAlign: "center" },
    message: { ...textStyles.secondary, maxWidth: 300, textAlign: "center" },
    action: { marginTop: space.md, paddingHorizontal: space.xl },
});

export default EmptyState;
