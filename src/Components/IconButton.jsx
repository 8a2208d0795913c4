import { ActivityIndicator, StyleSheet, View } from "react-native";
import { MIN_TOUCH_SIZE, palette, radii } from "../Config/theme";
import Icon from "./Icon";
import Touchable from "./Touchable";
import { useGuardedPress } from "./useGuardedPress";

/** The default `color` suits the header. `label` must also state what `hasDot` signals. */
const IconButton = ({
    icon,
    label,
    onPress,
    color = palette.inverseText,
    hasDot = false,
    disabled = false,
}) => {
    const [handlePress, isPending] = useGuardedPress(onPress);
    return (
        <Touchable
            aria-label={label}
            aria-busy={isPending}
            disabled={disabled}
            onPress={handlePress}
            style={[styles.button, disabled && styles.disabled]}
        >
            {isPending ? (
                <ActivityIndicator color={color} aria-hidden />
            ) : (
                <Icon name={icon} size={24} color={color} />
            )}
            {hasDot && <View style={styles.dot} />}
        </Touchable>
    );
};

const styles = StyleSheet.create({
    button: {
        width: MIN_TOUCH_SIZE,
        height: MIN_TOUCH_SIZE,
        alignItems: "center",
        justifyContent: "center",
    },
    disabled: { opacity: 0.35 },
    dot: {
        position: "absolute",
        top: 10,
        right: 10,
        width: 12,
        height: 12,
        borderRadius: radii.round,
        borderWidth: 2,
        borderColor: palette.primary,
        backgroundColor: palette.accent,
    },
});

export default IconButton;
