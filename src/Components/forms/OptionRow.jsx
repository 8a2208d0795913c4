import { StyleSheet, View } from "react-native";
import { palette, space } from "../../Config/theme";
import Icon from "../Icon";
import ListRow from "../ListRow";
import SwitchIndicator from "./SwitchIndicator";

const INDICATORS = {
    radio: { checkedIcon: "radiobox-marked", uncheckedIcon: "radiobox-blank" },
    checkbox: {
        checkedIcon: "checkbox-marked",
        uncheckedIcon: "checkbox-blank-outline",
    },
};

const OptionIndicator = ({ role, isChecked }) => {
    if (role === "switch") {
        return <SwitchIndicator isChecked={isChecked} />;
    }
    const { checkedIcon, uncheckedIcon } = INDICATORS[role];
    return (
        <Icon
            name={isChecked ? checkedIcon : uncheckedIcon}
            size={24}
            color={isChecked ? palette.primary : palette.placeholderText}
        />
    );
};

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
