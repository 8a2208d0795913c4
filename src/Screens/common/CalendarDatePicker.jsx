import { getCalendarDate, parseDate } from "../../Domain/dates";
import { useServices } from "../../Services/ServicesContext";

/** The platform's date picker, open while it is mounted, with calendar dates such as "2027-01-08". */
const CalendarDatePicker = ({
    value,
    minimumDate,
    maximumDate,
    onSelect,
    onClose,
}) => {
    const { DatePicker } = useServices();
    return (
        <DatePicker
            value={parseDate(value ?? Date.now())}
            minimumDate={minimumDate && parseDate(minimumDate)}
            maximumDate={maximumDate && parseDate(maximumDate)}
            onSelect={date => {
                onClose();
                onSelect(getCalendarDate(date));
            }}
            onDismiss={onClose}
        />
    );
};

export default CalendarDatePicker;
