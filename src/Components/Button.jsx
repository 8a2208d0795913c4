import { ActivityIndicator, StyleSheet, Text } from "react-native";
import {
    MIN_TOUCH_SIZE,
    palette,
    radii,
    space,
    textStyles,
    tones,
} from "../Config/theme";
import Icon from "./Icon";
import Touchable from "./Touchable";
import { useGuardedPress } from "./useGuardedPress";

const CONTENT_COLORS = {
    primary: palette.inverseText,
    secondary: palette.link,
    danger: palette.inverseText,
    dangerOutline: tones.error.color,
    text: palette.link,
    dangerText: tones.error.color,
};

/** `variant` is a key of `CONTENT_COLORS`. An asynchronous `onPress` shows progress and errors. */
const Button = ({
    label,
    onPress,
    variant = "primary",
    icon,
    trailingIcon,
    disabled = false,
    isBusy = false,
    maxFontSizeMultiplier,
    style,
    ...touchableProps
}) => {
    const [handlePress, isPressPending] = useGuardedPress(onPress);
    const isPending = isPressPending || isBusy;
    const isText = variant === "text" || variant === "dangerText";
    const color = disabled ? palette.secondaryText : CONTENT_COLORS[variant];
    return (
        <Touchable
            aria-label={label}
            aria-busy={isPending}
            {...touchableProps}
            disabled={disabled || isBusy}
            onPress={handlePress}
            style={[
                styles.button,
                isText
                    ? styles.text
                    : [styles[variant], disabled && styles.disabled],
                style,
            ]}
        >
            {isPending && (
                <ActivityIndicator size="small" color={color} aria-hidden />
            )}
            {icon && !isPending && <Icon name={icon} size={20} color={color} />}
            <Text
                maxFontSizeMultiplier={maxFontSizeMultiplier}
                style={[
                    isText ? textStyles.label : textStyles.button,
                    styles.label,
                    { color },
                ]}
            >
                {label}
            </Text>
            {trailingIcon && (
                <Icon name={trailingIcon} size={20} color={color} />
            )}
        </Touchable>
    );
};

const styles = StyleSheet.create({
    button: {
        minHeight: MIN_TOUCH_SIZE,
        minWidth: MIN_TOUCH_SIZE,
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "center",
        gap: space.sm,
        paddingHorizontal: space.lg,
        paddingVertical: space.sm,
        borderRadius: radii.button,
    },
    primary: { backgroundColor: palette.primary },
    secondary: {
        backgroundColor: palette.surface,
        borderWidth: 1,
        borderColor: palette.primaryOutline,
    },
    danger: { backgroundColor: tones.error.color },
    dangerOutline: {
        backgroundColor: palette.surface,
        borderWidth: 1,
        borderColor: palette.errorOutline,
    },
    text: { paddingHorizontal: 0, gap: 6 },
    disabled: {
        backgroundColor: palette.divider,
        borderColor: palette.divider,
    },
    label: { flexShrink: 1, textAlign: "center" },
});

export default Button;
