import { StyleSheet } from "react-native";
import Svg, { Ellipse, G, Path, Rect } from "react-native-svg";

const COLORS = {
    land: "#F1EFE9",
    park: "#CFE8C8",
    water: "#B3DAF2",
    street: "#FFFFFF",
    highway: "#FFE7A3",
    highwayEdge: "#EBCB7A",
};

const STREET_OFFSETS = [
    -120, -60, -15, 45, 85, 150, 195, 260, 300, 365, 420, 470, 535, 580, 650,
    710,
];
const STREETS = STREET_OFFSETS.map(
    offset => `M${offset} -200V900M-200 ${offset}H700`,
).join("");
const RIVER = "M-20 210C70 215 110 300 200 320S330 350 420 440";
const HIGHWAYS =
    "M150 -20C170 140 235 220 215 360S150 560 170 720M-20 500C120 480 250 520 420 560M-20 110C120 130 280 150 420 80";

const StreetMapDrawing = () => (
    <Svg
        style={StyleSheet.absoluteFill}
        width="100%"
        height="100%"
        viewBox="0 0 400 700"
        preserveAspectRatio="xMidYMid slice"
    >
        <Rect width={400} height={700} fill={COLORS.land} />
        <G transform="rotate(-12 200 350)">
            <Rect x={300} y={195} width={65} height={65} fill={COLORS.park} />
            <Rect x={45} y={365} width={105} height={55} fill={COLORS.park} />
            <Rect x={195} y={580} width={105} height={70} fill={COLORS.park} />
            <Path d={STREETS} stroke={COLORS.street} strokeWidth={5} />
        </G>
        <Ellipse cx={52} cy={590} rx={46} ry={30} fill={COLORS.water} />
        <G fill="none">
            <Path d={RIVER} stroke={COLORS.water} strokeWidth={26} />
            <Path d={HIGHWAYS} stroke={COLORS.highwayEdge} strokeWidth={10} />
            <Path d={HIGHWAYS} stroke={COLORS.highway} strokeWidth={8} />
        </G>
    </Svg>
);

export default StreetMapDrawing;
