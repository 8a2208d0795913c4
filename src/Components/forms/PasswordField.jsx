import { useState } from "react";
import { palette } from "../../Config/theme";
import IconButton from "../IconButton";
import TextField from "./TextField";

const PasswordField = textFieldProps => {
    const [isVisible, setIsVisible] = useState(false);
    return (
        <TextField
            autoCapitalize="none"
            autoCorrect={false}
            secureTextEntry={!isVisible}
            trailing={
                <IconButton
                    icon={isVisible ? "eye-off-outline" : "eye-outline"}
                    label={`${isVisible ? "Hide" : "Show"} ${textFieldProps.label.toLowerCase()}`}
                    color={palette.secondaryText}
                    onPress={() => setIsVisible(!isVisible)}
                />
            }
            {...textFieldProps}
        />
    );
};

export default PasswordField;
