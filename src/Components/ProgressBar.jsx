import Svg, { Rect } from "react-native-svg";
import { palette, tones } from "../Config/theme";

const HEIGHT = 8;

/** Draws `fraction`, from 0 to 1. Adjacent text must state the value. */
const ProgressBar = ({ fraction, tone = "info" }) => (
    <Svg aria-hidden width="100%" height={HEIGHT}>
        <Rect
            width="100%"
            height={HEIGHT}
            rx={HEIGHT / 2}
            fill={palette.divider}
        />
        <Rect
            width={`${(fraction * 100).toFixed(1)}%`}
            height={HEIGHT}
            rx={HEIGHT / 2}
            fill={tones[tone].graphic}
        />
    </Svg>
);

export default ProgressBar;
