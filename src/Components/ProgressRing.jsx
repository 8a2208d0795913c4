import { StyleSheet, Text, View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { fontFamilies, palette, tones } from "../Config/theme";

/** Draws `fraction`, from 0 to 1, around `label`. */
const ProgressRing = ({
    fraction,
    label,
    tone = "info",
    size = 56,
    fontSize = 14,
}) => {
    const strokeWidth = size / 10;
    const center = size / 2;
    const radius = center - strokeWidth / 2;
    const circumference = 2 * Math.PI * radius;
    const circleProps = {
        cx: center,
        cy: center,
        r: radius,
        strokeWidth,
        fill: "none",
    };
    return (
        <View style={{ width: size, height: size }}>
            <Svg aria-hidden width={size} height={size}>
                <Circle {...circleProps} stroke={palette.divider} />
                {fraction > 0 && (
                    <Circle
                        {...circleProps}
                        stroke={tones[tone].graphic}
                        strokeDasharray={`${fraction * circumference} ${circumference}`}
                        strokeLinecap="round"
                        transform={`rotate(-90 ${center} ${center})`}
                    />
                )}
            </Svg>
            <View style={styles.center}>
                <Text
                    maxFontSizeMultiplier={1.1}
                    style={[styles.label, { fontSize }]}
                >
                    {label}
                </Text>
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    center: {
        position: "absolute",
        inset: 0,
        alignItems: "center",
        justifyContent: "center",
    },
    label: {
        fontFamily: fontFamilies.semiBold,
        color: palette.text,
        includeFontPadding: false,
    },
});

export default ProgressRing;
