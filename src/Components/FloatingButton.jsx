import { StyleSheet } from "react-native";
import { elevations, MAX_BAR_FONT_SCALE, radii, space } from "../Config/theme";
import Button from "./Button";

/** Floats over a `RecordList`, whose bottom padding keeps the last row clear of it. */
const FloatingButton = ({ label, icon = "plus", onPress }) => (
    <Button
        label={label}
        icon={icon}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        onPress={onPress}
        style={styles.button}
    />
);

const styles = StyleSheet.create({
    button: {
        ...elevations.floating,
        position: "absolute",
        right: space.lg,
        bottom: space.lg,
        minHeight: 56,
        maxWidth: "90%",
        paddingHorizontal: 20,
        borderRadius: radii.round,
    },
});

export default FloatingButton;
