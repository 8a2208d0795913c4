const MAX_EDGE_PX = 1024;
// The sum of the squared long edges: at 4 bytes per pixel, at most 64 MB of decoded photos.
const MAX_TOTAL_PIXEL_COUNT = 16_000_000;
const JPEG_QUALITY = 60;

/** Resolves a data URI of the image at `uri`, scaled for a report with `photoCount` photos. */
export const encodeReportPhoto = async (
    { imageResizer, files },
    uri,
    photoCount,
) => {
    const maxEdgePx = Math.min(
        MAX_EDGE_PX,
        Math.floor(Math.sqrt(MAX_TOTAL_PIXEL_COUNT / photoCount)),
    );
    const image = await imageResizer.resizeImage({
        uri,
        maxEdgePx,
        quality: JPEG_QUALITY,
    });
    try {
        return `data:image/jpeg;base64,${await files.readBase64(image.uri)}`;
    } finally {
        await files.removeTemporaryFile(image.uri);
    }
};
