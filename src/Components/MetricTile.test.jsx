import { render, screen } from "@testing-library/react-native";
import MetricTile from "./MetricTile";

it.each([
    [1200, "1,200"],
    [0, "0"],
    ["87.5%", "87.5%"],
    [undefined, "–"],
])("shows the value %p as %s", (value, expectedText) => {
    render(<MetricTile label="Users" value={value} />);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
