import { screen } from "@testing-library/react-native";
import { renderRegisteredApp } from "../testing/entryPoint";
import "../index";

it("defaults to the server on Metro's host", async () => {
    await renderRegisteredApp();

    expect(screen.getByText(/metro\.test:8000/)).toBeOnTheScreen();
});
