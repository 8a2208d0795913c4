import { useState } from "react";
import PickerField from "../../Components/forms/PickerField";
import { formatDate } from "../../Domain/dates";
import CalendarDatePicker from "./CalendarDatePicker";

/** A field whose value is a calendar date. */
const DateField = ({
    value,
    minimumDate,
    maximumDate,
    onChange,
    ...pickerProps
}) => {
    const [isOpen, setIsOpen] = useState(false);
    return (
        <>
            <PickerField
                {...pickerProps}
                icon="calendar-month-outline"
                valueLabel={
                    value ? formatDate(value, "EEE d MMM yyyy") : undefined
                }
                onPress={() => setIsOpen(true)}
            />
            {isOpen && (
                <CalendarDatePicker
                    value={value}
                    minimumDate={minimumDate}
                    maximumDate={maximumDate}
                    onSelect={onChange}
                    onClose={() => setIsOpen(false)}
                />
            )}
        </>
    );
};

export default DateField;
