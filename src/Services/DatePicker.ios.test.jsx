import { fireEvent, render, screen } from "@testing-library/react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";
import DatePicker from "./DatePicker.ios";

jest.mock("@react-native-community/datetimepicker", () => "DateTimePicker");

const initialDate = new Date(2027, 0, 8);
const changedDate = new Date(2027, 0, 12);

const renderPicker = () => {
    const callbacks = { onSelect: jest.fn(), onDismiss: jest.fn() };
    render(
        <SafeAreaInsetsContext value={{ bottom: 34 }}>
            <DatePicker value={initialDate} {...callbacks} />
        </SafeAreaInsetsContext>,
    );
    return callbacks;
};

const changeDate = () =>
    fireEvent(
        screen.getByLabelText("Calendar"),
        "valueChange",
        {},
        changedDate,
    );

const pressButton = name =>
    fireEvent.press(screen.getByRole("button", { name }));

describe("DatePicker on iOS", () => {
    it("selects the changed date on Done", () => {
        const { onSelect } = renderPicker();

        changeDate();
        pressButton("Done");

        expect(onSelect.mock.calls).toEqual([[changedDate]]);
    });

    it("selects the initial date on Done without a change", () => {
        const { onSelect } = renderPicker();

        pressButton("Done");

        expect(onSelect).toHaveBeenCalledWith(initialDate);
    });

    it("discards the changed date on Cancel", () => {
        const { onSelect, onDismiss } = renderPicker();

        changeDate();
        pressButton("Cancel");

        expect(onDismiss).toHaveBeenCalledTimes(1);
        expect(onSelect).not.toHaveBeenCalled();
    });
});
