import {
    Camera,
    MapView,
    PointAnnotation,
    setAccessToken,
    setTelemetryEnabled,
    StyleURL,
} from "@rnmapbox/maps";
import { useEffect, useState } from "react";
import { StyleSheet, Text, View } from "react-native";
import { palette, radii, textStyles } from "../Config/theme";

const PIN_SIZE = 36;

// About 300 m, so that a single pin is not shown at the maximum zoom level.
const BOUNDS_MARGIN_DEGREES = 0.003;

const CAMERA_PADDING = {
    paddingTop: PIN_SIZE,
    paddingRight: PIN_SIZE,
    paddingBottom: PIN_SIZE,
    paddingLeft: PIN_SIZE,
};

const calculateBounds = pins => {
    const longitudes = pins.map(pin => pin.lng);
    const latitudes = pins.map(pin => pin.lat);
    return {
        ne: [longitudes, latitudes].map(
            values => Math.max(...values) + BOUNDS_MARGIN_DEGREES,
        ),
        sw: [longitudes, latitudes].map(
            values => Math.min(...values) - BOUNDS_MARGIN_DEGREES,
        ),
    };
};

const StorePin = ({ pin, onPress }) => {
    const [pressCount, setPressCount] = useState(0);

    const handleSelected = () => {
        setPressCount(count => count + 1);
        onPress(pin.id);
    };

    // The key remounts the annotation. Mapbox draws its children to a bitmap
    // once, and reports a tap on a selected annotation as a deselection.
    return (
        <PointAnnotation
            key={`${pin.label}:${pin.color}:${pressCount}`}
            id={pin.id}
            title={pin.title}
            coordinate={[pin.lng, pin.lat]}
            onSelected={handleSelected}
        >
            <View style={[styles.pin, { backgroundColor: pin.color }]}>
                <Text allowFontScaling={false} style={styles.pinLabel}>
                    {pin.label}
                </Text>
            </View>
        </PointAnnotation>
    );
};

// On Android a MapView crashes without a token, and `setTelemetryEnabled` creates one.
const useMapboxSetup = accessToken => {
    const [isReady, setIsReady] = useState(false);

    useEffect(() => {
        setAccessToken(accessToken).then(() => {
            setTelemetryEnabled(false);
            setIsReady(true);
        });
    }, [accessToken]);

    return isReady;
};

export const createStoreMap = accessToken => {
    const StoreMap = ({ pins, onPinPress, onLoad, onLoadError }) => {
        const isReady = useMapboxSetup(accessToken);
        if (!isReady) {
            return null;
        }
        return (
            <MapView
                style={styles.map}
                styleURL={StyleURL.Street}
                // Mapbox's terms require both.
                attributionEnabled
                logoEnabled
                pitchEnabled={false}
                rotateEnabled={false}
                scaleBarEnabled={false}
                // Android cannot clip or animate a SurfaceView with its parent.
                surfaceView={false}
                onDidFinishLoadingMap={onLoad}
                onMapLoadingError={onLoadError}
            >
                {pins.length > 0 && (
                    <Camera
                        bounds={calculateBounds(pins)}
                        padding={CAMERA_PADDING}
                        animationMode="none"
                        animationDuration={0}
                    />
                )}
                {pins.map(pin => (
                    <StorePin key={pin.id} pin={pin} onPress={onPinPress} />
                ))}
            </MapView>
        );
    };
    return StoreMap;
};

const styles = StyleSheet.create({
    map: { flex: 1 },
    pin: {
        width: PIN_SIZE,
        height: PIN_SIZE,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: radii.round,
        borderWidth: 3,
        borderColor: palette.surface,
    },
    pinLabel: { ...textStyles.button, color: palette.inverseText },
});
