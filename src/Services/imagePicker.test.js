import { launchCamera, launchImageLibrary } from "react-native-image-picker";
import { imagePicker } from "./imagePicker";

jest.mock("react-native-image-picker", () => ({
    launchCamera: jest.fn(),
    launchImageLibrary: jest.fn(),
}));

describe("imagePicker", () => {
    it("resolves the URI of a captured photo", async () => {
        launchCamera.mockResolvedValue({
            assets: [{ uri: "file:///1.jpg", width: 4000 }],
        });

        expect(await imagePicker.takePhoto()).toEqual([
            { uri: "file:///1.jpg" },
        ]);
    });

    it("resolves no photos after cancellation", async () => {
        launchCamera.mockResolvedValue({ didCancel: true });

        expect(await imagePicker.takePhoto()).toEqual([]);
    });

    it.each(["permission", "camera_unavailable", "others"])(
        "rejects with the code %s",
        async code => {
            launchCamera.mockResolvedValue({ errorCode: code });

            await expect(imagePicker.takePhoto()).rejects.toMatchObject({
                code,
            });
        },
    );

    it("resolves at most `limit` photos when the gallery returns more", async () => {
        launchImageLibrary.mockResolvedValue({
            assets: [{ uri: "file:///1.jpg" }, { uri: "file:///2.jpg" }],
        });

        expect(await imagePicker.pickPhotos({ limit: 1 })).toEqual([
            { uri: "file:///1.jpg" },
        ]);
    });
});
