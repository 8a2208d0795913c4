import { useRef, useState } from "react";
import { Animated, StyleSheet, View } from "react-native";
import {
    GestureDetector,
    usePanGesture,
    usePinchGesture,
    useSimultaneousGestures,
    useTapGesture,
} from "react-native-gesture-handler";

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

const clampValue = (value, min, max) => Math.min(Math.max(value, min), max);

/** Fills its parent. Pinch or double-tap zooms, and dragging pans. */
const ZoomableImage = imageProps => {
    const [animatedScale] = useState(() => new Animated.Value(1));
    const [animatedOffset] = useState(() => new Animated.ValueXY());
    const transformRef = useRef({ scale: 1, x: 0, y: 0 });
    const [layout, setLayout] = useState({ width: 0, height: 0 });

    const updateTransform = ({ scaleChange = 1, changeX = 0, changeY = 0 }) => {
        const previous = transformRef.current;
        const scale = clampValue(previous.scale * scaleChange, 1, MAX_SCALE);
        const maxX = (layout.width * (scale - 1)) / 2;
        const maxY = (layout.height * (scale - 1)) / 2;
        const x = clampValue(previous.x + changeX, -maxX, maxX);
        const y = clampValue(previous.y + changeY, -maxY, maxY);
        transformRef.current = { scale, x, y };
        animatedScale.setValue(scale);
        animatedOffset.setValue({ x, y });
    };

    const toggleZoom = () =>
        updateTransform({
            scaleChange: transformRef.current.scale > 1 ? 0 : DOUBLE_TAP_SCALE,
        });

    const gesture = useSimultaneousGestures(
        usePinchGesture({ onUpdate: updateTransform }),
        usePanGesture({ onUpdate: updateTransform }),
        useTapGesture({ numberOfTaps: 2, onActivate: toggleZoom }),
    );
    const transform = [
        ...animatedOffset.getTranslateTransform(),
        { scale: animatedScale },
    ];
    return (
        <GestureDetector gesture={gesture}>
            <View
                onLayout={event => setLayout(event.nativeEvent.layout)}
                style={styles.viewport}
            >
                <Animated.Image
                    resizeMode="contain"
                    {...imageProps}
                    style={[styles.image, { transform }]}
                />
            </View>
        </GestureDetector>
    );
};

const styles = StyleSheet.create({
    viewport: { flex: 1, overflow: "hidden" },
    image: { width: "100%", height: "100%" },
});

export default ZoomableImage;
