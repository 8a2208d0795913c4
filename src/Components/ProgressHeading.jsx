import { StyleSheet, Text, View } from "react-native";
import { space, textStyles } from "../Config/theme";
import Button from "./Button";
import ProgressRing from "./ProgressRing";
import { useIsLargeText } from "./useIsLargeText";

/** A card's heading beside a ring. `action` is the `{ label, onPress }` of a link. */
const ProgressHeading = ({ fraction, ringLabel, title, subtitle, action }) => {
    const isLargeText = useIsLargeText();

    return (
        <View style={isLargeText ? styles.stack : styles.row}>
            <ProgressRing
                size={54}
                fraction={fraction}
                label={ringLabel}
                tone={fraction === 1 ? "success" : "info"}
            />
            <View style={!isLargeText && styles.texts}>
                <Text role="heading" aria-level={2} style={textStyles.heading}>
                    {title}
                </Text>
                <Text style={textStyles.caption}>{subtitle}</Text>
            </View>
            {action && <Button variant="text" {...action} />}
        </View>
    );
};

const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center" },
    stack: { alignItems: "flex-start", gap: space.xs },
    texts: { flex: 1, paddingLeft: space.md },
});

export default ProgressHeading;
