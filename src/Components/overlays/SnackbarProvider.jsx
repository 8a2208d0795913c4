import {
    createContext,
    useCallback,
    useContext,
    useEffect,
    useState,
} from "react";
import {
    AccessibilityInfo,
    KeyboardAvoidingView,
    StyleSheet,
    Text,
    View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SECOND_MS } from "../../Config/durations";
import {
    elevations,
    MAX_BAR_FONT_SCALE,
    palette,
    radii,
    space,
    textStyles,
    tones,
} from "../../Config/theme";
import { getErrorMessage } from "../../Domain/errorMessages";
import Icon from "../Icon";

const MESSAGE_DURATION_MS = 3 * SECOND_MS;
const ERROR_DURATION_MS = 6 * SECOND_MS;
// Clears a tab bar or a footer.
const BOTTOM_OFFSET = 88;

const SnackbarContext = createContext(null);

/** Provides `setHasOverlay(hasOverlay)`, by which `OverlayHost` keeps the snackbar off its sheets. */
export const SnackbarOverlayContext = createContext(null);

/** Returns `showSnackbar(message, { isError? })`. */
export const useSnackbar = () => useContext(SnackbarContext);

/** Returns `showError(error)`, which shows the message for `error.code`. */
export const useShowError = () => {
    const showSnackbar = useSnackbar();
    return useCallback(
        error => showSnackbar(getErrorMessage(error), { isError: true }),
        [showSnackbar],
    );
};

const SnackbarProvider = ({ children }) => {
    const insets = useSafeAreaInsets();
    const [snackbar, setSnackbar] = useState(null);
    const [hasOverlay, setHasOverlay] = useState(false);
    const showSnackbar = useCallback((message, { isError = false } = {}) => {
        AccessibilityInfo.announceForAccessibility(message);
        setSnackbar({ message, isError });
    }, []);

    useEffect(() => {
        if (!snackbar) {
            return undefined;
        }
        const timer = setTimeout(
            () => setSnackbar(null),
            snackbar.isError ? ERROR_DURATION_MS : MESSAGE_DURATION_MS,
        );
        return () => clearTimeout(timer);
    }, [snackbar]);

    return (
        <SnackbarContext value={showSnackbar}>
            <SnackbarOverlayContext value={setHasOverlay}>
                {children}
            </SnackbarOverlayContext>
            <KeyboardAvoidingView
                behavior="padding"
                style={[styles.layer, hasOverlay && styles.layerAboveOverlay]}
            >
                {snackbar && (
                    <View
                        role="status"
                        style={[
                            styles.snackbar,
                            snackbar.isError && styles.error,
                            {
                                marginTop: insets.top + space.xs,
                                marginBottom: insets.bottom + BOTTOM_OFFSET,
                            },
                        ]}
                    >
                        <Icon
                            name={
                                snackbar.isError
                                    ? "alert-circle-outline"
                                    : "check-circle-outline"
                            }
                            color={palette.inverseText}
                        />
                        <Text
                            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                            style={styles.message}
                        >
                            {snackbar.message}
                        </Text>
                    </View>
                )}
            </KeyboardAvoidingView>
        </SnackbarContext>
    );
};

const styles = StyleSheet.create({
    layer: {
        position: "absolute",
        inset: 0,
        justifyContent: "flex-end",
        pointerEvents: "none",
    },
    layerAboveOverlay: { justifyContent: "flex-start" },
    snackbar: {
        ...elevations.floating,
        flexDirection: "row",
        alignItems: "center",
        gap: space.md,
        marginHorizontal: space.lg,
        paddingHorizontal: space.lg,
        paddingVertical: space.md,
        borderRadius: radii.button,
        backgroundColor: palette.inverseSurface,
    },
    error: { backgroundColor: tones.error.color },
    message: { ...textStyles.body, flex: 1, color: palette.inverseText },
});

export default SnackbarProvider;
