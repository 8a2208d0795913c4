import { MAX_NAME_LENGTH } from "../../Config/limits";
import { MAX_BAR_FONT_SCALE, palette } from "../../Config/theme";
import IconButton from "../IconButton";
import TextField from "./TextField";

const SearchField = ({ value, onChange, ...textFieldProps }) => (
    <TextField
        isPill
        icon="magnify"
        role="searchbox"
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        maxLength={MAX_NAME_LENGTH}
        value={value}
        onChange={onChange}
        trailing={
            value !== "" && (
                <IconButton
                    icon="close"
                    label="Clear search"
                    color={palette.secondaryText}
                    onPress={() => onChange("")}
                />
            )
        }
        {...textFieldProps}
    />
);

export default SearchField;
