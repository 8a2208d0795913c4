import { useEffect, useState } from "react";
import { Animated, Pressable, StyleSheet, Text, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import {
    MAX_BAR_FONT_SCALE,
    palette,
    radii,
    space,
    textStyles,
} from "../../Config/theme";
import FormScrollView from "../forms/FormScrollView";
import IconButton from "../IconButton";
import Overlay from "./Overlay";

const ENTRANCE_DURATION_MS = 180;

const SheetFrame = ({ title, onClose, isFullHeight, footer, children }) => {
    const insets = useSafeAreaInsets();
    const [progress] = useState(() => new Animated.Value(0));
    useEffect(() => {
        const animation = Animated.timing(progress, {
            toValue: 1,
            duration: ENTRANCE_DURATION_MS,
            useNativeDriver: true,
        });
        animation.start();
        return () => animation.stop();
    }, [progress]);

    const translateY = progress.interpolate({
        inputRange: [0, 1],
        outputRange: [160, 0],
    });
    return (
        <View style={[styles.container, { paddingTop: insets.top + space.xl }]}>
            <Animated.View
                aria-hidden
                style={[styles.scrim, { opacity: progress }]}
            >
                <Pressable
                    tabIndex={-1}
                    onPress={onClose}
                    style={styles.fill}
                />
            </Animated.View>
            <Animated.View
                role="dialog"
                aria-label={title}
                onAccessibilityEscape={onClose}
                style={[
                    styles.sheet,
                    isFullHeight && styles.fill,
                    {
                        paddingBottom: insets.bottom,
                        transform: [{ translateY }],
                    },
                ]}
            >
                <View style={styles.header}>
                    <Text
                        role="heading"
                        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                        style={styles.title}
                    >
                        {title}
                    </Text>
                    <IconButton
                        icon="close"
                        label="Close"
                        color={palette.secondaryText}
                        onPress={onClose}
                    />
                </View>
                {isFullHeight ? (
                    <View style={styles.fill}>{children}</View>
                ) : (
                    <FormScrollView contentContainerStyle={styles.content}>
                        {children}
                    </FormScrollView>
                )}
                {footer}
            </Animated.View>
        </View>
    );
};

/**
 * Is open while it is mounted. Its children scroll, unless `isFullHeight` gives them the whole
 * sheet for a list of their own. `footer` is a `ScreenFooter`.
 */
const BottomSheet = props => (
    <Overlay onClose={props.onClose}>
        <SheetFrame {...props} />
    </Overlay>
);

const styles = StyleSheet.create({
    container: { flex: 1, justifyContent: "flex-end", overflow: "hidden" },
    scrim: { position: "absolute", inset: 0, backgroundColor: palette.scrim },
    fill: { flex: 1 },
    sheet: {
        flexShrink: 1,
        borderTopLeftRadius: radii.sheet,
        borderTopRightRadius: radii.sheet,
        backgroundColor: palette.surface,
    },
    header: {
        flexDirection: "row",
        alignItems: "center",
        paddingTop: space.md,
        paddingLeft: space.lg,
        paddingRight: space.xs,
    },
    title: { ...textStyles.title, flex: 1 },
    content: { gap: space.lg, padding: space.lg, paddingTop: space.sm },
});

export default BottomSheet;
