import { StyleSheet, Text, View } from "react-native";
import { MIN_TOUCH_SIZE, palette, space, textStyles } from "../Config/theme";
import Icon from "./Icon";
import IconTile from "./IconTile";
import Touchable from "./Touchable";
import { useIsLargeText } from "./useIsLargeText";

/**
 * A row in a card: `icon` or `leading`, the texts, `trailing` (a badge or a figure), then `accessory`
 * (an icon) or a chevron. With large text, `leading` and `trailing` stack, and decoration is omitted.
 */
const ListRow = ({
    icon,
    tone,
    leading,
    title,
    subtitle,
    trailing,
    accessory,
    titleLineCount,
    onPress,
    hasChevron = Boolean(onPress) && trailing === undefined && !accessory,
    ...containerProps
}) => {
    const Container = onPress ? Touchable : View;
    const isLargeText = useIsLargeText();
    return (
        <Container
            {...containerProps}
            onPress={onPress}
            style={[styles.row, onPress && styles.pressable]}
        >
            {!isLargeText &&
                (icon ? <IconTile icon={icon} tone={tone} /> : leading)}
            <View style={styles.texts}>
                {isLargeText && leading && (
                    <View style={styles.stacked}>{leading}</View>
                )}
                <Text
                    numberOfLines={
                        titleLineCount && titleLineCount * (isLargeText ? 2 : 1)
                    }
                    style={textStyles.rowTitle}
                >
                    {title}
                </Text>
                {Boolean(subtitle) && (
                    <Text style={textStyles.caption}>{subtitle}</Text>
                )}
                {Boolean(trailing) && isLargeText && (
                    <View style={styles.stacked}>{trailing}</View>
                )}
            </View>
            {Boolean(trailing) && !isLargeText && (
                <View style={styles.trailing}>{trailing}</View>
            )}
            {accessory}
            {hasChevron && !isLargeText && (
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
    stacked: { alignItems: "flex-start", paddingVertical: space.xs },
    trailing: { maxWidth: "45%", alignItems: "flex-end", gap: space.xs },
});

export default ListRow;
