import { StyleSheet, Text } from "react-native";
import { palette, space, textStyles } from "../../Config/theme";
import Icon from "../Icon";
import Touchable from "../Touchable";
import FieldFrame, { inputBoxStyles } from "./FieldFrame";

/** Looks like an input, shows `valueLabel`, and opens a picker with `onPress`. */
const PickerField = ({
    label,
    hint,
    error,
    valueLabel,
    placeholder = "Choose",
    icon = "chevron-down",
    disabled = false,
    style,
    onPress,
}) => (
    <FieldFrame label={label} hint={hint} error={error} style={style}>
        <Touchable
            aria-label={`${label}: ${valueLabel ?? placeholder}`}
            disabled={disabled}
            onPress={onPress}
            style={[
                inputBoxStyles.box,
                Boolean(error) && inputBoxStyles.invalid,
                disabled && inputBoxStyles.disabled,
            ]}
        >
            <Text style={[styles.value, !valueLabel && styles.placeholder]}>
                {valueLabel ?? placeholder}
            </Text>
            {!disabled && <Icon name={icon} />}
        </Touchable>
    </FieldFrame>
);

const styles = StyleSheet.create({
    value: { ...textStyles.input, flex: 1, paddingVertical: space.sm },
    placeholder: { color: palette.placeholderText },
});

export default PickerField;
