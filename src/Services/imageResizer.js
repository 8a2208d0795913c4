import ImageResizer from "@bam.tech/react-native-image-resizer";

// The library applies the EXIF orientation itself.
const ROTATION_DEGREES = 0;
// null selects the cache directory; any other value differs between platforms.
const OUTPUT_PATH = null;
// Metadata can contain the GPS position of a gallery photo.
const KEEP_METADATA = false;

export const imageResizer = {
    async resizeImage({ uri, maxEdgePx, quality }) {
        const image = await ImageResizer.createResizedImage(
            uri,
            maxEdgePx,
            maxEdgePx,
            "JPEG",
            quality,
            ROTATION_DEGREES,
            OUTPUT_PATH,
            KEEP_METADATA,
            { mode: "contain", onlyScaleDown: true },
        );
        return {
            uri: image.uri,
            width: image.width,
            height: image.height,
            bytes: image.size,
        };
    },
};
