import { useState } from "react";
import { StyleSheet, Text, View } from "react-native";
import Svg, {
    Circle,
    G,
    Line,
    Polygon,
    Polyline,
    Text as SvgText,
} from "react-native-svg";
import { palette, textStyles, tones } from "../Config/theme";
import Row from "./Row";

const HEIGHT = 108;
const AXIS_WIDTH = 36;
// Keeps the marker and the outer tick labels inside the drawing.
const INSET = 9;
const MARKER_RADIUS = 5;

/**
 * Draws `points`, each `{ x, y }` in ascending `x`, between the first and last of `yTicks`.
 * `xLabels` are spread below it. The caller provides the accessible description.
 */
const LineChart = ({ points, yTicks, formatTick, xLabels }) => {
    const [width, setWidth] = useState(0);
    const xRange = points.at(-1).x - points[0].x;
    const yRange = yTicks.at(-1) - yTicks[0];
    const scaleX = x =>
        AXIS_WIDTH +
        INSET +
        (xRange === 0 ? 0.5 : (x - points[0].x) / xRange) *
            (width - AXIS_WIDTH - 2 * INSET);
    const scaleY = y =>
        INSET + ((yTicks.at(-1) - y) / yRange) * (HEIGHT - 2 * INSET);
    const vertices = points.map(({ x, y }) => [scaleX(x), scaleY(y)]);
    const [firstX] = vertices[0];
    const [lastX, lastY] = vertices.at(-1);
    const baselineY = scaleY(yTicks[0]);

    return (
        <View
            aria-hidden
            onLayout={event => setWidth(event.nativeEvent.layout.width)}
        >
            <Svg width={width} height={HEIGHT}>
                <Polygon
                    points={[
                        [firstX, baselineY],
                        ...vertices,
                        [lastX, baselineY],
                    ].join(" ")}
                    fill={tones.info.tint}
                />
                {yTicks.map(tick => (
                    <G key={tick}>
                        <SvgText
                            x={0}
                            y={scaleY(tick) + textStyles.caption.fontSize / 3}
                            fill={palette.secondaryText}
                            fontFamily={textStyles.caption.fontFamily}
                            fontSize={textStyles.caption.fontSize}
                        >
                            {formatTick(tick)}
                        </SvgText>
                        <Line
                            x1={AXIS_WIDTH}
                            x2={width}
                            y1={scaleY(tick)}
                            y2={scaleY(tick)}
                            stroke={palette.outline}
                            strokeOpacity={0.7}
                        />
                    </G>
                ))}
                <Polyline
                    points={vertices.join(" ")}
                    fill="none"
                    stroke={palette.primary}
                    strokeWidth={2.5}
                    strokeLinecap="round"
                    strokeLinejoin="round"
                />
                <Circle
                    cx={lastX}
                    cy={lastY}
                    r={MARKER_RADIUS}
                    fill={palette.primary}
                />
            </Svg>
            <Row
                justifyContent={
                    xLabels.length === 1 ? "center" : "space-between"
                }
                style={styles.xLabels}
            >
                {xLabels.map(label => (
                    <Text key={label} style={textStyles.caption}>
                        {label}
                    </Text>
                ))}
            </Row>
        </View>
    );
};

const styles = StyleSheet.create({
    xLabels: { paddingLeft: AXIS_WIDTH },
});

export default LineChart;
