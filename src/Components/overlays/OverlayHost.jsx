import {
    createContext,
    useCallback,
    useContext,
    useEffect,
    useState,
} from "react";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SnackbarOverlayContext } from "./SnackbarProvider";

export const OverlayContext = createContext(null);

/**
 * Draws each `Overlay` above `children`. Native modals are not used, because iOS cannot present one
 * (or the camera) while another is visible or closing.
 */
const OverlayHost = ({ children }) => {
    const insets = useSafeAreaInsets();
    const [elementsById, setElementsById] = useState({});

    const setOverlay = useCallback((id, element) => {
        setElementsById(currentElements => {
            const { [id]: removedElement, ...otherElements } = currentElements;
            return element
                ? { ...currentElements, [id]: element }
                : otherElements;
        });
    }, []);

    const entries = Object.entries(elementsById);
    const hasOverlay = entries.length > 0;

    const setHasOverlay = useContext(SnackbarOverlayContext);
    useEffect(() => setHasOverlay(hasOverlay), [hasOverlay, setHasOverlay]);
    return (
        <OverlayContext value={setOverlay}>
            <View
                aria-hidden={hasOverlay}
                collapsable={false}
                style={styles.content}
            >
                {children}
            </View>
            {/* Always mounted: a new KeyboardAvoidingView ignores a keyboard that is already open. */}
            <KeyboardAvoidingView
                behavior="padding"
                keyboardVerticalOffset={-insets.bottom}
                style={styles.layer}
            >
                <View style={styles.overlays}>
                    {entries.map(([id, element], index) => (
                        <View
                            key={id}
                            aria-hidden={index < entries.length - 1}
                            collapsable={false}
                            style={StyleSheet.absoluteFill}
                        >
                            {element}
                        </View>
                    ))}
                </View>
            </KeyboardAvoidingView>
        </OverlayContext>
    );
};

const styles = StyleSheet.create({
    content: { flex: 1 },
    layer: { position: "absolute", inset: 0, pointerEvents: "box-none" },
    overlays: { flex: 1, pointerEvents: "box-none" },
});

export default OverlayHost;
