import { StyleSheet, Text, View } from "react-native";
import { elevations, palette, radii, space, textStyles } from "../Config/theme";
import Button from "./Button";
import Touchable from "./Touchable";
import { useIsLargeText } from "./useIsLargeText";

const CardHeader = ({ title, action }) => {
    const isLargeText = useIsLargeText();

    return (
        <View style={[styles.header, isLargeText && styles.wrappedHeader]}>
            <Text role="heading" aria-level={2} style={styles.title}>
                {title}
            </Text>
            {action && (
                <Button variant="text" {...action} style={styles.action} />
            )}
        </View>
    );
};

/** Spaces its children evenly. `action` is the `{ label, onPress }` of a link beside `title`. */
const Card = ({
    title,
    action,
    hasError = false,
    onPress,
    style,
    children,
    ...viewProps
}) => {
    const Container = onPress ? Touchable : View;
    return (
        <Container
            {...viewProps}
            onPress={onPress}
            style={[styles.card, hasError && styles.error, style]}
        >
            {Boolean(title) && <CardHeader title={title} action={action} />}
            {children}
        </Container>
    );
};

const styles = StyleSheet.create({
    card: {
        ...elevations.card,
        gap: space.md,
        padding: space.lg,
        borderRadius: radii.card,
        backgroundColor: palette.surface,
    },
    error: {
        padding: space.lg - 1,
        borderWidth: 1,
        borderColor: palette.errorOutline,
    },
    header: { flexDirection: "row", alignItems: "center", gap: space.md },
    wrappedHeader: { flexWrap: "wrap" },
    title: { ...textStyles.heading, flexGrow: 1, flexShrink: 1 },
    action: { justifyContent: "flex-end", marginVertical: -space.md },
});

export default Card;
