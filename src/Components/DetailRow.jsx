import { StyleSheet, Text, View } from "react-native";
import { space, textStyles } from "../Config/theme";
import Button from "./Button";

/** A label and its value. With `onPress` the value is a link. */
const DetailRow = ({ label, value, onPress }) => (
    <View style={styles.row}>
        <Text style={styles.label}>{label}</Text>
        {onPress ? (
            <Button
                variant="text"
                label={value}
                onPress={onPress}
                style={styles.link}
            />
        ) : (
            <Text style={styles.value}>{value}</Text>
        )}
    </View>
);

const styles = StyleSheet.create({
    row: {
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "space-between",
        gap: space.lg,
    },
    label: { ...textStyles.caption, maxWidth: "50%" },
    value: { ...textStyles.body, flex: 1, textAlign: "right" },
    link: { flexShrink: 1, marginVertical: -space.md },
});

export default DetailRow;
