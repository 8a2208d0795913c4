import { StyleSheet, View } from "react-native";
import { space } from "../Config/theme";
import Chip from "./Chip";

/** A single choice among a few `options`, each `{ value, label, icon? }`. */
const ChipGroup = ({ label, options, value, onChange }) => (
    <View role="radiogroup" aria-label={label} style={styles.group}>
        {options.map(option => (
            <Chip
                key={option.value}
                role="radio"
                aria-checked={option.value === value}
                isSelected={option.value === value}
                label={option.label}
                icon={option.icon}
                onPress={() => onChange(option.value)}
            />
        ))}
    </View>
);

const styles = StyleSheet.create({
    group: { flexDirection: "row", flexWrap: "wrap", columnGap: space.sm },
});

export default ChipGroup;
