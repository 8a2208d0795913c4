import { StyleSheet, Text, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import {
    MAX_BAR_FONT_SCALE,
    palette,
    space,
    textStyles,
} from "../Config/theme";
import IconButton from "./IconButton";

const ScreenHeader = ({ title, subtitle, actions, onBack, children }) => {
    const insets = useSafeAreaInsets();
    return (
        <View style={[styles.header, { paddingTop: insets.top }]}>
            <View style={[styles.bar, !onBack && styles.barWithoutBack]}>
                {onBack && (
                    <IconButton
                        icon="arrow-left"
                        label="Go back"
                        onPress={onBack}
                    />
                )}
                <View style={styles.texts}>
                    <Text
                        role="heading"
                        numberOfLines={2}
                        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                        style={styles.title}
                    >
                        {title}
                    </Text>
                    {Boolean(subtitle) && (
                        <Text
                            numberOfLines={1}
                            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                            style={styles.subtitle}
                        >
                            {subtitle}
                        </Text>
                    )}
                </View>
                {actions}
            </View>
            {Boolean(children) && (
                <View style={styles.content}>{children}</View>
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    header: { backgroundColor: palette.primary },
    bar: {
        minHeight: 60,
        flexDirection: "row",
        alignItems: "center",
        paddingHorizontal: space.xs,
        paddingVertical: 6,
    },
    barWithoutBack: { paddingLeft: space.lg },
    texts: { flex: 1, paddingRight: space.xs },
    title: { ...textStyles.title, color: palette.inverseText },
    subtitle: { ...textStyles.caption, color: palette.inverseText },
    content: { paddingHorizontal: space.lg, paddingBottom: space.md },
});

export default ScreenHeader;
