import { useEffect, useEffectEvent } from "react";
import { Pressable, StyleSheet, Text, View } from "react-native";
import {
    elevations,
    MIN_TOUCH_SIZE,
    palette,
    radii,
    textStyles,
} from "../../src/Config/theme";
import StreetMapDrawing from "./StreetMapDrawing";

const MARGIN_PERCENT = 14;

const calculatePercentOffset = (value, values) => {
    const minimum = Math.min(...values);
    const range = Math.max(...values) - minimum;
    const fraction = range === 0 ? 0.5 : (value - minimum) / range;
    return `${MARGIN_PERCENT + fraction * (100 - 2 * MARGIN_PERCENT)}%`;
};

const getPinOffsets = (pin, pins) => ({
    left: calculatePercentOffset(
        pin.lng,
        pins.map(({ lng }) => lng),
    ),
    bottom: calculatePercentOffset(
        pin.lat,
        pins.map(({ lat }) => lat),
    ),
});

/** Creates a `StoreMap` component. After `StoreMap.setLoadFailure(true)`, a new map fails to load. */
export const createFakeStoreMap = () => {
    let hasLoadFailure = false;

    const FakeStoreMap = ({ pins, onPinPress, onLoad, onLoadError }) => {
        const reportLoadResult = useEffectEvent(() =>
            hasLoadFailure ? onLoadError?.() : onLoad?.(),
        );
        useEffect(() => {
            reportLoadResult();
        }, []);

        return (
            <View style={styles.map}>
                {!hasLoadFailure && <StreetMapDrawing />}
                {pins.map(pin => (
                    <Pressable
                        key={pin.id}
                        role="button"
                        aria-label={pin.title}
                        onPress={() => onPinPress(pin.id)}
                        style={[styles.pinTarget, getPinOffsets(pin, pins)]}
                    >
                        <View
                            style={[styles.pin, { backgroundColor: pin.color }]}
                        >
                            <Text style={styles.pinLabel}>{pin.label}</Text>
                        </View>
                    </Pressable>
                ))}
            </View>
        );
    };

    return Object.assign(FakeStoreMap, {
        setLoadFailure: value => {
            hasLoadFailure = value;
        },
    });
};

const styles = StyleSheet.create({
    map: { flex: 1, overflow: "hidden", backgroundColor: palette.divider },
    pinTarget: {
        position: "absolute",
        width: MIN_TOUCH_SIZE,
        height: MIN_TOUCH_SIZE,
        marginLeft: -MIN_TOUCH_SIZE / 2,
        marginBottom: -MIN_TOUCH_SIZE / 2,
        alignItems: "center",
        justifyContent: "center",
    },
    pin: {
        ...elevations.floating,
        width: 36,
        height: 36,
        borderRadius: radii.round,
        borderWidth: 3,
        borderColor: palette.surface,
        alignItems: "center",
        justifyContent: "center",
    },
    pinLabel: { ...textStyles.button, color: palette.inverseText },
});
