import { StyleSheet, Text, View } from "react-native";
import { space, textStyles } from "../Config/theme";
import Button from "./Button";

/** A label and its value, which moves below the label when it is long. With `onPress` the value is a link. */
const DetailRow = ({ label, value, onPress }) => (
    <View style={styles.row}>
        <Text style={textStyles.caption}>{label}</Text>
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
        flexWrap: "wrap",
        alignItems: "center",
        justifyContent: "space-between",
        columnGap: space.lg,
    },

    value: { ...textStyles.body, maxWidth: "100%" },
    link: {
        maxWidth: "100%",
        marginVertical: -space.md,
        paddingVertical: space.md,
    },
});

export default DetailRow;
