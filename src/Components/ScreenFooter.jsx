import { StyleSheet, Text, View } from "react-native";
import { palette, space, textStyles } from "../Config/theme";
import Button from "./Button";

/** `primary` and `secondary` are `Button` props. `hint` says why an action is disabled. */
const ScreenFooter = ({ primary, secondary, hint }) => (
    <View style={styles.footer}>
        {Boolean(hint) && <Text style={styles.hint}>{hint}</Text>}
        <View style={styles.buttons}>
            {secondary && (
                <Button
                    variant="secondary"
                    style={styles.secondary}
                    {...secondary}
                />
            )}
            {primary && <Button style={styles.primary} {...primary} />}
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
    buttons: { flexDirection: "row", gap: space.md },
    secondary: { flexGrow: 1, flexShrink: 0.2 },
    primary: { flexGrow: 2, flexShrink: 1 },
});

export default ScreenFooter;
