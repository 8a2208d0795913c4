import { StyleSheet, Text, View } from "react-native";
import {
    MAX_BAR_FONT_SCALE,
    palette,
    space,
    textStyles,
} from "../Config/theme";
import Button from "./Button";

const FooterButton = ({ style, ...buttonProps }) => (
    <Button
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        {...buttonProps}
        style={[styles.button, style]}
    />
);

/** `primary`, `secondary` and the `link` above them are `Button` props. `hint` says why an action is disabled. */
const ScreenFooter = ({ primary, secondary, link, hint }) => (
    <View style={styles.footer}>
        {Boolean(hint) && (
            <Text
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                style={styles.hint}
            >
                {hint}
            </Text>
        )}
        {link && <FooterButton variant="text" style={styles.link} {...link} />}
        <View style={styles.buttons}>
            {secondary && (
                <FooterButton
                    variant="secondary"
                    style={styles.secondary}
                    {...secondary}
                />
            )}
            {primary && <FooterButton style={styles.primary} {...primary} />}
        </View>
    </View>
);

const styles = StyleSheet.create({
    footer: {
        gap: space.sm,
        paddingHorizontal: space.lg,
        paddingVertical: space.md,
        borderTopWidth: 1,
        borderTopColor: palette.divider,
    },
    hint: { ...textStyles.caption, textAlign: "center" },
    link: { marginTop: -space.md, marginBottom: -space.sm },
    // Buttons whose labels do not fit side by side are stacked.
    buttons: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
    button: { maxWidth: "100%", paddingHorizontal: space.sm },
    secondary: { flexGrow: 1 },
    primary: { flexGrow: 2 },
});

export default ScreenFooter;
