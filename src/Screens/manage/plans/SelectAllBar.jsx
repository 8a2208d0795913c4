import { StyleSheet, Text, View } from "react-native";
import Button from "../../../Components/Button";
import { space, textStyles } from "../../../Config/theme";

/** `selection` is from `useSelection`. */
const SelectAllBar = ({ label, selection }) => (
    <View style={styles.bar}>
        <Text style={styles.label}>{label}</Text>
        <Button
            variant="text"
            label={selection.areAllSelected ? "Clear selection" : "Select all"}
            onPress={selection.toggleAll}
        />
    </View>
);

const styles = StyleSheet.create({
    bar: {
        flexDirection: "row",
        alignItems: "center",
        paddingTop: space.sm,
        paddingHorizontal: space.lg,
    },
    label: { ...textStyles.label, flex: 1 },
});

export default SelectAllBar;
