import { StyleSheet, Text, View } from "react-native";
import Svg, { Circle, Line } from "react-native-svg";
import Icon from "../../Components/Icon";
import { palette, radii, textStyles, tones } from "../../Config/theme";
import { formatMeters } from "../../Domain/visits/distanceDisplay";
import { isAccurateEnough } from "../../Domain/visits/geofence";

const WIDTH = 256;
const HEIGHT = 196;
const GEOFENCE_MARGIN = 8;
const GEOFENCE_RADIUS = 68;
const STORE_MARKER_SIZE = 44;
const LABEL_WIDTH = 80;
const BEARING_RADIANS = Math.PI / 6;
// The diagram is schematic: the user's marker stays clear of the store's marker and of the geofence.
const MIN_INSIDE_OFFSET = 38;
const MAX_INSIDE_OFFSET = 54;
const OUTSIDE_OFFSET = 172;

const calculateLayout = (radiusM, distanceM = 0) => {
    const isOutside = distanceM > radiusM;
    const centerX = isOutside ? GEOFENCE_RADIUS + GEOFENCE_MARGIN : WIDTH / 2;
    const centerY = isOutside
        ? HEIGHT - GEOFENCE_RADIUS - GEOFENCE_MARGIN
        : HEIGHT / 2;
    const offset = isOutside
        ? OUTSIDE_OFFSET
        : MIN_INSIDE_OFFSET +
          ((MAX_INSIDE_OFFSET - MIN_INSIDE_OFFSET) * distanceM) / radiusM;
    return {
        centerX,
        centerY,
        userX: centerX + offset * Math.cos(BEARING_RADIANS),
        userY: centerY - offset * Math.sin(BEARING_RADIANS),
    };
};

const DiagramLabel = ({ x, top, color, children }) => (
    <Text
        allowFontScaling={false}
        style={[styles.label, { left: x - LABEL_WIDTH / 2, top, color }]}
    >
        {children}
    </Text>
);

/** Illustrates the store area and, with `checkIn`, where the user is. The adjacent text says the same. */
const GeofenceDiagram = ({ radiusM, checkIn }) => {
    const { centerX, centerY, userX, userY } = calculateLayout(
        radiusM,
        checkIn?.distanceM,
    );
    const { color } = checkIn?.passed ? tones.success : tones.error;
    const accuracyRadius = checkIn && isAccurateEnough(checkIn) ? 16 : 30;

    return (
        <View aria-hidden style={styles.diagram}>
            <Svg width={WIDTH} height={HEIGHT}>
                <Circle
                    cx={centerX}
                    cy={centerY}
                    r={GEOFENCE_RADIUS}
                    fill={tones.info.tint}
                    stroke={palette.graphic}
                    strokeWidth={2}
                    strokeDasharray="6 5"
                />
                {checkIn && (
                    <>
                        <Line
                            x1={centerX}
                            y1={centerY}
                            x2={userX}
                            y2={userY}
                            stroke={palette.outlineStrong}
                            strokeWidth={1.5}
                            strokeDasharray="4 4"
                        />
                        <Circle
                            cx={userX}
                            cy={userY}
                            r={accuracyRadius}
                            fill={color}
                            fillOpacity={0.2}
                        />
                        <Circle
                            cx={userX}
                            cy={userY}
                            r={8}
                            fill={color}
                            stroke={palette.surface}
                            strokeWidth={3}
                        />
                    </>
                )}
            </Svg>
            <View
                style={[
                    styles.storeMarker,
                    {
                        left: centerX - STORE_MARKER_SIZE / 2,
                        top: centerY - STORE_MARKER_SIZE / 2,
                    },
                ]}
            >
                <Icon name="storefront-outline" color={palette.inverseText} />
            </View>
            <DiagramLabel x={centerX} top={centerY + 33} color={palette.link}>
                {formatMeters(radiusM)}
            </DiagramLabel>
            {checkIn && (
                <DiagramLabel
                    x={userX + 4}
                    top={userY + 18}
                    color={palette.text}
                >
                    You
                </DiagramLabel>
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    diagram: { width: WIDTH, height: HEIGHT, alignSelf: "center" },
    storeMarker: {
        position: "absolute",
        width: STORE_MARKER_SIZE,
        height: STORE_MARKER_SIZE,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: radii.round,
        backgroundColor: palette.primary,
    },
    label: {
        ...textStyles.caption,
        position: "absolute",
        width: LABEL_WIDTH,
        textAlign: "center",
    },
});

export default GeofenceDiagram;
