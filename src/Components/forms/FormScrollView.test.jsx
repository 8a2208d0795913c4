import { fireEvent, render, screen } from "@testing-library/react-native";
import { Keyboard, ScrollView, TextInput } from "react-native";
import FormScrollView from "./FormScrollView";

const { scrollTo } = ScrollView.prototype;

/** Shrinks a form to 300 dp, as the keyboard does, while an input at `top` has the focus. */
const renderFormWithKeyboard = ({ top, height = 50, scrollOffset = 0 }) => {
    jest.spyOn(Keyboard, "isVisible").mockReturnValue(true);
    jest.spyOn(TextInput.State, "currentlyFocusedInput").mockReturnValue({
        measureLayout: (ancestor, onSuccess) => onSuccess(0, top, 300, height),
    });
    render(<FormScrollView aria-label="Form" />);
    const form = screen.getByLabelText("Form");
    fireEvent.scroll(form, {
        nativeEvent: { contentOffset: { y: scrollOffset } },
    });
    fireEvent(form, "layout", { nativeEvent: { layout: { height: 300 } } });
};

afterEach(() => jest.clearAllMocks());

it("scrolls a covered input into view", () => {
    renderFormWithKeyboard({ top: 500 });

    expect(scrollTo).toHaveBeenCalledWith({ y: 282 });
});

it("stops at the label of an input that is taller than the view", () => {
    renderFormWithKeyboard({ top: 500, height: 400 });

    expect(scrollTo).toHaveBeenCalledWith({ y: 468 });
});

it("does not scroll for an input that is still visible", () => {
    renderFormWithKeyboard({ top: 500, scrollOffset: 400 });

    expect(scrollTo).not.toHaveBeenCalled();
});
