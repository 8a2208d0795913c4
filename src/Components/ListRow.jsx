import { StyleSheet, Text, View } from "react-native";
import { MIN_TOUCH_SIZE, palette, space, textStyles } from "../Config/theme";
import Icon from "./Icon";
import IconTile from "./IconTile";
import Touchable from "./Touchable";

/** A row in a card: `icon` or `leading`, the texts, then `trailing` (a chevron if it is pressable). */
const ListRow = ({
    icon,
    tone,
    leading,
    title,
    subtitle,
    trailing,
    titleLineCount,
    onPress,
    ...containerProps
}) => {
    const Container = onPress ? Touchable : View;
    return (
        <Container
            {...containerProps}
            onPress={onPress}
            style={[styles.row, onPress && styles.pressable]}
        >
            {icon ? <IconTile icon={icon} tone={tone} /> : leading}
            <View style={styles.texts}>
                <Text
                    numberOfLines={titleLineCount}
                    style={textStyles.rowTitle}
                >
                    {title}
                </Text>
                {Boolean(subtitle) && (
                    <Text style={textStyles.caption}>{subtitle}</Text>
                )}
            </View>
            {Boolean(trailing) && (
                <View style={styles.trailing}>{trailing}</View>
            )}
            {onPress && trailing === undefined && (
                <Icon name="chevron-right" color={palette.outlineStrong} />
            )}
        </Container>
    );
};

const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center", gap: space.md },
    // The touch target extends into the card's gaps, so pressable and plain rows align.
    pressable: {
        minHeight: MIN_TOUCH_SIZE,
        marginVertical: -space.xs,
        paddingVertical: space.xs,
    },
    texts: { flex: 1 },
    trailing: { maxWidth: "45%", alignItems: "flex-end", gap: space.xs },
});

export default ListRow;
