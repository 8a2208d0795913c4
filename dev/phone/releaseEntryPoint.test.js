import { screen } from "@testing-library/react-native";
import { renderRegisteredApp } from "../testing/entryPoint";
import "../../index";

it("opens sign-in with the native adapters", async () => {
    await renderRegisteredApp();

    expect(screen.getByRole("button", { name: "Sign in" })).toBeOnTheScreen();
});
