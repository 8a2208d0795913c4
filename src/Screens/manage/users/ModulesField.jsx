import { View } from "react-native";
import OptionRow from "../../../Components/forms/OptionRow";
import { toggleValue } from "../../../Domain/arrays";
import { MODULE_LABELS } from "../../../Domain/users/display";

/** A module outside `grantableModules` can be switched off, but not on. */
const ModulesField = ({ value, grantableModules, onChange }) => (
    <View>
        {Object.entries(MODULE_LABELS).map(([name, texts]) => (
            <OptionRow
                key={name}
                role="switch"
                {...texts}
                isChecked={value.includes(name)}
                disabled={
                    !value.includes(name) && !grantableModules.includes(name)
                }
                onPress={() => onChange(toggleValue(value, name))}
            />
        ))}
    </View>
);

export default ModulesField;
