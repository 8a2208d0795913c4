import { render, screen } from "@testing-library/react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";
import { pressButton } from "../../dev/testing/renderApp";
import Button from "./Button";
import SnackbarProvider from "./overlays/SnackbarProvider";

const error = Object.assign(new Error("The request failed."), {
    code: "network_error",
});

const throwError = () => {
    throw error;
};

const renderButton = onPress =>
    render(
        <SafeAreaInsetsContext value={{ top: 0, bottom: 0 }}>
            <SnackbarProvider>
                <Button label="Save" onPress={onPress} />
            </SnackbarProvider>
        </SafeAreaInsetsContext>,
    );

it.each([
    ["throws", throwError],
    ["rejects", () => Promise.reject(error)],
])("shows the error when onPress %s", async (_, onPress) => {
    renderButton(onPress);

    await pressButton("Save");

    expect(screen.getByText(/Can't reach the server/)).toBeOnTheScreen();
});

it("ignores a press while the promise of onPress is pending", async () => {
    const onPress = jest.fn(() => new Promise(() => {}));
    renderButton(onPress);

    await pressButton("Save");
    await pressButton("Save");

    expect(onPress).toHaveBeenCalledTimes(1);
});
