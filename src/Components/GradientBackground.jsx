import { useId } from "react";
import { StyleSheet } from "react-native";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";
import { palette } from "../Config/theme";

const GradientBackground = () => {
    const gradientId = useId();
    return (
        <Svg
            aria-hidden
            width="100%"
            height="100%"
            style={StyleSheet.absoluteFill}
        >
            <Defs>
                <LinearGradient id={gradientId} x1="0" y1="0" x2="0.3" y2="1">
                    <Stop offset="0" stopColor={palette.primary} />
                    <Stop offset="0.55" stopColor={palette.graphic} />
                    <Stop offset="1" stopColor={palette.graphicLight} />
                </LinearGradient>
            </Defs>
            <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        </Svg>
    );
};

export default GradientBackground;
