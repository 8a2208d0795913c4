import { StyleSheet, View } from "react-native";
import { space } from "../../Config/theme";
import ListRow from "../ListRow";
import OptionIndicator from "./OptionIndicator";

/** A whole-row control. `role` is "radio", "checkbox" or "switch". */
const OptionRow = ({
    role = "radio",
    label,
    description,
    icon,
    tone,
    isChecked,
    disabled = false,
    onPress,
}) => (
    <View style={[styles.row, disabled && styles.disabled]}>
        <ListRow
            role={role}
            aria-checked={isChecked}
            disabled={disabled}
            icon={icon}
            tone={tone}
            title={label}
            subtitle={description}
            accessory={<OptionIndicator role={role} isChecked={isChecked} />}
            onPress={onPress}
        />
    </View>
);

const styles = StyleSheet.create({
    row: { paddingVertical: space.sm },
    disabled: { opacity: 0.6 },
});

export default OptionRow;
