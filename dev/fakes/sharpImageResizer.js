import sharp from "sharp";

/** Creates an `imageResizer` service with a real JPEG encoder, for tests that measure the file. */
export const createSharpImageResizer = ({ files }) => ({
    resizeImage: async ({ uri, maxEdgePx, quality }) => {
        const { data, info } = await sharp(files.readBytes(uri))
            .rotate()
            .resize(maxEdgePx, maxEdgePx, {
                fit: "inside",
                withoutEnlargement: true,
            })
            .jpeg({ quality })
            .toBuffer({ resolveWithObject: true });
        return {
            uri: files.addTemporaryFile("resized.jpg", data),
            width: info.width,
            height: info.height,
            bytes: info.size,
        };
    },
});
