const CAMERA_ASPECT_RATIO = 4 / 3;

/**
 * Creates an `imageResizer` service that copies the file and reports the dimensions of a scaled
 * camera photo. It does no I/O, so it works with fake timers.
 */
export const createFakeImageResizer = ({ files }) => ({
    resizeImage: async ({ uri, maxEdgePx }) => {
        const content = files.readBytes(uri);
        return {
            uri: files.addTemporaryFile("resized.jpg", content),
            width: maxEdgePx,
            height: Math.round(maxEdgePx / CAMERA_ASPECT_RATIO),
            bytes: content.length,
        };
    },
});
