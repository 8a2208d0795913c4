import { fireEvent, render, screen } from "@testing-library/react-native";
import TextField from "./TextField";

it("removes NUL and unpaired surrogates from pasted text, and keeps emoji", async () => {
    const onChange = jest.fn();
    await render(<TextField label="Comment" value="" onChange={onChange} />);

    await fireEvent.changeText(
        screen.getByLabelText("Comment"),
        "\udc4dWet\0 floor 👍\ud83d",
    );

    expect(onChange).toHaveBeenCalledWith("Wet floor 👍");
});
