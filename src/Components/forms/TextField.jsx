import { useState } from "react";
import { StyleSheet, TextInput, useWindowDimensions, View } from "react-native";
import {
    MIN_TOUCH_SIZE,
    palette,
    radii,
    space,
    textStyles,
} from "../../Config/theme";
import { removeUnsupportedCharacters } from "../../Domain/text";
import Icon from "../Icon";
import FieldFrame, { inputBoxStyles } from "./FieldFrame";

const MULTILINE_HEIGHT = 96;

/** `onChange` receives the text. With `isPill`, `label` is the placeholder. `trailing` is an `IconButton`. */
const TextField = ({
    label,
    hint,
    error,
    icon,
    trailing,
    isPill = false,
    style,
    onChange,
    onFocus,
    onBlur,
    ...inputProps
}) => {
    const [isFocused, setIsFocused] = useState(false);
    const { fontScale } = useWindowDimensions();
    return (
        <FieldFrame
            label={isPill ? undefined : label}
            hint={hint}
            error={error}
            style={style}
        >
            <View
                style={[
                    inputBoxStyles.box,
                    isPill && styles.pill,
                    isFocused && styles.focused,
                    Boolean(error) && inputBoxStyles.invalid,
                    inputProps.readOnly && inputBoxStyles.disabled,
                    Boolean(trailing) && styles.boxWithTrailing,
                ]}
            >
                {icon && <Icon name={icon} />}
                <TextInput
                    aria-label={label}
                    placeholder={isPill ? label : undefined}
                    placeholderTextColor={palette.placeholderText}
                    // On iOS, the form follows the caret only if the input itself cannot scroll.
                    scrollEnabled={Boolean(inputProps.numberOfLines)}
                    {...inputProps}
                    onChangeText={text =>
                        onChange(removeUnsupportedCharacters(text))
                    }
                    onFocus={() => {
                        setIsFocused(true);
                        onFocus?.();
                    }}
                    onBlur={() => {
                        setIsFocused(false);
                        onBlur?.();
                    }}
                    style={[
                        styles.input,
                        inputProps.multiline && [
                            styles.multiline,
                            { minHeight: MULTILINE_HEIGHT * fontScale },
                        ],
                    ]}
                />
                {trailing}
            </View>
        </FieldFrame>
    );
};

const styles = StyleSheet.create({
    pill: { paddingHorizontal: space.lg, borderRadius: radii.round },
    focused: { borderColor: palette.primary },
    boxWithTrailing: { paddingRight: space.xs },
    input: {
        ...textStyles.input,
        flex: 1,
        minWidth: 0,
        minHeight: MIN_TOUCH_SIZE,
        padding: 0,
        outlineWidth: 0,
        outlineStyle: "solid",
    },
    multiline: {
        paddingVertical: space.md,
        textAlignVertical: "top",
    },
});

export default TextField;
