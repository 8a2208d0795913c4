import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent } from "react";

// The library's component reopens the dialog whenever a callback's identity changes.
const DatePicker = ({
    value,
    minimumDate,
    maximumDate,
    onSelect,
    onDismiss,
}) => {
    const handleSelect = useEffectEvent(date => onSelect(date));
    const handleDismiss = useEffectEvent(() => onDismiss());
    const openDialog = useEffectEvent(() =>
        DateTimePickerAndroid.open({
            mode: "date",
            value,
            minimumDate,
            maximumDate,
            onValueChange: (_event, date) => handleSelect(date),
            onDismiss: () => handleDismiss(),
            onError: () => handleDismiss(),
        }),
    );

    useEffect(() => {
        openDialog();
        return () => {
            DateTimePickerAndroid.dismiss("date");
        };
    }, []);

    return null;
};

export default DatePicker;
