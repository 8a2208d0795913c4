import { useIsFocused } from "@react-navigation/native";
import {
    useContext,
    useEffect,
    useEffectEvent,
    useId,
    useLayoutEffect,
} from "react";
import { BackHandler, Keyboard } from "react-native";
import { OverlayContext } from "./OverlayHost";

/**
 * Shows `children` over the whole app while its screen is focused; Android's back button calls
 * `onClose`. The children render in `OverlayHost`, so they do not receive the screen's contexts.
 * They also update one commit late, which makes a native input revert each keystroke: keep an
 * input's text in a child, or bind it with `ControlledField`.
 */
const Overlay = ({ onClose, children }) => {
    const setOverlay = useContext(OverlayContext);
    const id = useId();
    const isFocused = useIsFocused();
    const handleBackPress = useEffectEvent(() => {
        if (isFocused) {
            onClose();
        }
        return isFocused;
    });

    useLayoutEffect(() => {
        Keyboard.dismiss();
        return () => setOverlay(id, null);
    }, [id, setOverlay]);
    useLayoutEffect(
        () => setOverlay(id, isFocused && children),
        [id, isFocused, children, setOverlay],
    );
    useEffect(() => {
        const subscription = BackHandler.addEventListener(
            "hardwareBackPress",
            () => handleBackPress(),
        );
        return () => subscription.remove();
    }, []);

    return null;
};

export default Overlay;
