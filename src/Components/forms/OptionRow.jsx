import { StyleSheet, View } from "react-native";
import { palette, space } from "../../Config/theme";
import Icon from "../Icon";
import ListRow from "../ListRow";

const INDICATORS = {
    radio: {
        checkedIcon: "radiobox-marked",
        uncheckedIcon: "radiobox-blank",
        size: 24,
    },
    checkbox: {
        checkedIcon: "checkbox-marked",
        uncheckedIcon: "checkbox-blank-outline",
        size: 24,
    },
    switch: {
        checkedIcon: "toggle-switch",
        uncheckedIcon: "toggle-switch-off-outline",
        size: 48,
    },
};

/** A whole-row control. `role` is "radio", "checkbox" or "switch". */
const OptionRow = ({
    role = "radio",
    label,
    description,
    icon,
    isChecked,
    disabled = false,
    onPress,
}) => {
    const { checkedIcon, uncheckedIcon, size } = INDICATORS[role];
    return (
        <View style={[styles.row, disabled && styles.disabled]}>
            <ListRow
                role={role}
                aria-checked={isChecked}
                disabled={disabled}
                icon={icon}
                title={label}
                subtitle={description}
                accessory={
                    <View style={styles.indicator}>
                        <Icon
                            name={isChecked ? checkedIcon : uncheckedIcon}
                            size={size}
                            color={
                                isChecked
                                    ? palette.primary
                                    : palette.placeholderText
                            }
                        />
                    </View>
                }
                onPress={onPress}
            />
        </View>
    );
};

const styles = StyleSheet.create({
    row: { paddingVertical: space.sm },
    // The switch glyph's empty top and bottom must not add to the row's height.
    indicator: { marginVertical: -space.sm },
    disabled: { opacity: 0.6 },
});

export default OptionRow;
