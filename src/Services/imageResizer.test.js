import ImageResizer from "@bam.tech/react-native-image-resizer";
import { imageResizer } from "./imageResizer";

jest.mock("@bam.tech/react-native-image-resizer", () => ({
    createResizedImage: jest.fn(async () => ({
        path: "/output.jpg",
        uri: "file:///output.jpg",
        width: 1600,
        height: 1200,
        size: 300_000,
    })),
}));

const options = { uri: "file:///input.heic", maxEdgePx: 1600, quality: 70 };

describe("imageResizer", () => {
    it("requests a JPEG that is bounded, not enlarged and has no metadata", async () => {
        await imageResizer.resizeImage(options);

        expect(ImageResizer.createResizedImage).toHaveBeenCalledWith(
            "file:///input.heic",
            1600,
            1600,
            "JPEG",
            70,
            0,
            null,
            false,
            { mode: "contain", onlyScaleDown: true },
        );
    });

    it("resolves the dimensions and size of the output", async () => {
        expect(await imageResizer.resizeImage(options)).toEqual({
            uri: "file:///output.jpg",
            width: 1600,
            height: 1200,
            bytes: 300_000,
        });
    });
});
