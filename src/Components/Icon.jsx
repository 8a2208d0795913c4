import { MaterialDesignIcons } from "@react-native-vector-icons/material-design-icons/static";
import { palette } from "../Config/theme";

/** A decorative glyph. Its control or its adjacent text carries the accessible label. */
const Icon = ({ name, size = 22, color = palette.secondaryText }) => (
    <MaterialDesignIcons name={name} size={size} color={color} aria-hidden />
);

export default Icon;
