import { setAccessToken, setTelemetryEnabled } from "@rnmapbox/maps";
import { fireEvent, renderAsync, screen } from "@testing-library/react-native";
import { createStoreMap } from "./createStoreMap";

jest.mock("@rnmapbox/maps", () => ({
    Camera: "Camera",
    MapView: "MapView",
    PointAnnotation: "PointAnnotation",
    StyleURL: { Street: "street" },
    setAccessToken: jest.fn(async token => token),
    setTelemetryEnabled: jest.fn(),
}));

const StoreMap = createStoreMap("pk.token");

const pins = [
    {
        id: "north",
        lat: 13.2,
        lng: 80.1,
        label: "1",
        title: "North",
        color: "blue",
    },
    {
        id: "south",
        lat: 12.9,
        lng: 80.3,
        label: "2",
        title: "South",
        color: "green",
    },
];

const getNativeProps = type =>
    screen.UNSAFE_getAllByType(type).map(element => element.props);

beforeEach(() => jest.clearAllMocks());

describe("StoreMap", () => {
    it("creates no native map until the access token is set", async () => {
        setAccessToken.mockReturnValueOnce(new Promise(() => {}));

        await renderAsync(<StoreMap pins={pins} />);

        expect(screen.toJSON()).toBeNull();
        expect(setTelemetryEnabled).not.toHaveBeenCalled();
    });

    it("disables telemetry", async () => {
        await renderAsync(<StoreMap pins={pins} />);

        expect(setTelemetryEnabled).toHaveBeenCalledWith(false);
    });

    it("renders one annotation per pin, longitude first", async () => {
        await renderAsync(<StoreMap pins={pins} />);

        expect(getNativeProps("PointAnnotation")).toMatchObject([
            { id: "north", coordinate: [80.1, 13.2] },
            { id: "south", coordinate: [80.3, 12.9] },
        ]);
    });

    it("fits the camera to the pins", async () => {
        await renderAsync(<StoreMap pins={pins} />);

        expect(getNativeProps("Camera")[0].bounds).toEqual({
            ne: [expect.closeTo(80.3), expect.closeTo(13.2)],
            sw: [expect.closeTo(80.1), expect.closeTo(12.9)],
        });
    });

    it("sets no camera bounds without pins", async () => {
        await renderAsync(<StoreMap pins={[]} />);

        expect(screen.UNSAFE_queryByType("Camera")).toBeNull();
    });

    it("reports the ID of a pressed pin", async () => {
        const onPinPress = jest.fn();
        await renderAsync(<StoreMap pins={pins} onPinPress={onPinPress} />);

        fireEvent(screen.getByText("2"), "selected");

        expect(onPinPress).toHaveBeenCalledWith("south");
    });

    it.each([
        ["didFinishLoadingMap", "onLoad"],
        ["mapLoadingError", "onLoadError"],
    ])("forwards %s to %s", async (eventName, propName) => {
        const props = { pins, [propName]: jest.fn() };
        await renderAsync(<StoreMap {...props} />);

        fireEvent(screen.root, eventName);

        expect(props[propName]).toHaveBeenCalledTimes(1);
    });
});
