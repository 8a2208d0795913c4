import {
    createContext,
    useCallback,
    useContext,
    useEffect,
    useState,
} from "react";
import { StyleSheet, View } from "react-native";
import { SnackbarOverlayContext } from "./SnackbarProvider";

export const OverlayContext = createContext(null);

/**
 * Draws each `Overlay` above `children`. Native modals are not used, because iOS cannot present one
 * (or the camera) while another is visible or closing.
 */
const OverlayHost = ({ children }) => {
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
            {entries.map(([id, element], index) => (
                <View
                    key={id}
                    aria-hidden={index < entries.length - 1}
                    style={StyleSheet.absoluteFill}
                >
                    {element}
                </View>
            ))}
        </OverlayContext>
    );
};

const styles = StyleSheet.create({
    content: { flex: 1 },
});

export default OverlayHost;
