import { useState } from "react";
import SelectSheet from "../overlays/SelectSheet";
import PickerField from "./PickerField";

/** A field whose value is one of `options`; see `SelectSheet`. */
const SelectField = ({ options, value, onChange, ...pickerProps }) => {
    const [isOpen, setIsOpen] = useState(false);
    return (
        <>
            <PickerField
                {...pickerProps}
                valueLabel={
                    options.find(option => option.value === value)?.label
                }
                onPress={() => setIsOpen(true)}
            />
            {isOpen && (
                <SelectSheet
                    title={pickerProps.label}
                    options={options}
                    value={value}
                    onSelect={onChange}
                    onClose={() => setIsOpen(false)}
                />
            )}
        </>
    );
};

export default SelectField;
