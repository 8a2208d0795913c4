import { palette } from "../../Config/theme";
import Icon from "../Icon";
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

export default OptionIndicator;
