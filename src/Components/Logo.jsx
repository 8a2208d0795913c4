import Svg, { Path, Rect } from "react-native-svg";
import { palette } from "../Config/theme";

// The same geometry as assets/images/logo.svg, the source of the launcher icons.
const AWNING_PATH =
    "M28 20h10l-2.5 17c-.7 4.8-4.2 8-9 8-6 0-10.2-5-7.8-10.5L24 22.5a4.4 4.4 0 0 1 4-2.5z" +
    "M41 20h14l2 15c.7 5.5-3.5 10-9 10s-9.7-4.5-9-10z" +
    "M68 20H58l2.5 17c.7 4.8 4.2 8 9 8 6 0 10.2-5 7.8-10.5L72 22.5a4.4 4.4 0 0 0-4-2.5z";
const CHECK_PATH = "M33 63l11 10 20-19";

const Logo = ({ size }) => (
    <Svg
        width={size}
        height={size}
        viewBox="0 0 96 96"
        role="img"
        aria-label="Aislemark logo"
    >
        <Rect width={96} height={96} rx={26} fill={palette.primary} />
        <Path d={AWNING_PATH} fill={palette.surface} />
        <Path
            d={CHECK_PATH}
            fill="none"
            stroke={palette.accent}
            strokeWidth={9}
            strokeLinecap="round"
            strokeLinejoin="round"
        />
    </Svg>
);

export default Logo;
