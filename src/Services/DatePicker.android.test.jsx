import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { render, screen } from "@testing-library/react-native";
import DatePicker from "./DatePicker.android";

jest.mock("@react-native-community/datetimepicker", () => ({
    DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const value = new Date(2027, 0, 8);

const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

beforeEach(() => jest.clearAllMocks());

describe("DatePicker on Android", () => {
    it("does not reopen the dialog when a callback changes", () => {
        render(<DatePicker value={value} onSelect={jest.fn()} />);

        screen.rerender(<DatePicker value={value} onSelect={jest.fn()} />);

        expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
    });

    it("passes the selected date to the latest onSelect", () => {
        const onSelect = jest.fn();
        render(<DatePicker value={value} onSelect={jest.fn()} />);
        screen.rerender(<DatePicker value={value} onSelect={onSelect} />);

        getDialogOptions().onValueChange({}, new Date(2027, 0, 12));

        expect(onSelect).toHaveBeenCalledWith(new Date(2027, 0, 12));
    });

    it.each(["onDismiss", "onError"])("reports %s as a dismissal", name => {
        const onDismiss = jest.fn();
        render(<DatePicker value={value} onDismiss={onDismiss} />);

        getDialogOptions()[name]();

        expect(onDismiss).toHaveBeenCalledTimes(1);
    });

    it("closes the dialog on unmount", () => {
        render(<DatePicker value={value} />);

        screen.unmount();

        expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith("date");
    });
});
