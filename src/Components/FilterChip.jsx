import { useState } from "react";
import Chip from "./Chip";
import SelectSheet from "./overlays/SelectSheet";

/** A chip that opens a sheet of `options`. `allLabel` adds the option `null`, for no filter. */
const FilterChip = ({ label, allLabel, options, value, onChange }) => {
    const [isOpen, setIsOpen] = useState(false);
    const selectedOption = options.find(option => option.value === value);
    return (
        <>
            <Chip
                label={selectedOption?.label ?? label}
                aria-label={`${label}: ${selectedOption?.label ?? allLabel}`}
                trailingIcon="chevron-down"
                isSelected={Boolean(selectedOption)}
                onPress={() => setIsOpen(true)}
            />
            {isOpen && (
                <SelectSheet
                    title={label}
                    options={
                        allLabel
                            ? [{ value: null, label: allLabel }, ...options]
                            : options
                    }
                    value={value}
                    onSelect={onChange}
                    onClose={() => setIsOpen(false)}
                />
            )}
        </>
    );
};

export default FilterChip;
